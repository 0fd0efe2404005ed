import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useEmailChangeForm } from '@/components/settings/useEmailChangeForm';
import {
  Button,
  ErrorNotice,
  Footnote,
  FormTextField,
  Header,
  Heading,
  RichText,
  Screen,
} from '@/components/ui';
import { useSessionStore } from '@/store';

export default function EmailChangeScreen() {
  const { t } = useTranslation();
  const account = useSessionStore((state) => state.account);
  const { control, submitForm, isPending, error } = useEmailChangeForm((email) =>
    router.push({ pathname: '/settings/email-code', params: { email } }),
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={t('auth.sendCode')} isLoading={isPending} onPress={submitForm} />
      <Footnote>{t('settings.email.otherSessions')}</Footnote>
    </>
  );

  return (
    <Screen header={<Header title={t('settings.email.title')} />} footer={footer}>
      <Heading variant="title">{t('settings.email.heading')}</Heading>
      <RichText color="textMuted" strongColor="text">
        {t('settings.email.message', { email: account?.email })}
      </RichText>
      <FormTextField
        control={control}
        name="email"
        label={t('settings.email.label')}
        placeholder={t('auth.emailPlaceholder')}
        hint={account?.role === 'employee' ? t('auth.emailHint') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
