import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletionWarnings } from '@/components/settings/DeletionWarnings';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Header,
  Heading,
  Screen,
  Text,
  TextLink,
  useAsyncAction,
  useToast,
} from '@/components/ui';
import { isConfirmationWord } from '@/lib/profile';
import { useSessionStore } from '@/store';

export default function AccountDeletionScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isLawyer = useSessionStore((state) => state.account?.role === 'lawyer');
  const deleteAccount = useSessionStore((state) => state.deleteAccount);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { confirmation: '' } });
  const word = t('settings.deletion.word');

  const deletion = useAsyncAction(async () => {
    await deleteAccount();
    showToast(t('settings.deletion.deleted'));
  });

  const submitForm = handleSubmit(({ confirmation }) =>
    isConfirmationWord(confirmation, word)
      ? deletion.run()
      : setError('confirmation', { message: 'confirmation_mismatch' }, { shouldFocus: true }),
  );

  const footer = (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        label={t('settings.deletion.confirm')}
        variant="danger"
        isLoading={deletion.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('settings.deletion.title')} />} footer={footer}>
      <Heading variant="title">{t('settings.deletion.heading')}</Heading>
      <Text color="textMuted">
        {t(isLawyer ? 'settings.deletion.lawyerLosses' : 'settings.deletion.employeeLosses')}
      </Text>
      {!isLawyer && <DeletionWarnings />}
      <TextLink
        icon="download"
        label={t('settings.deletion.exportFirst')}
        onPress={() => router.push('/settings/export')}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label={t('settings.deletion.label', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
