import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/generated';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormTextField,
  Header,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  useAsyncAction,
  useToast,
} from '@/components/ui';
import { employeeProfileSchema, lawyerProfileSchema, type ProfileValues } from '@/lib/profile';
import { useSessionStore } from '@/store';

export function ProfileForm({ account }: { account: Account }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateAccount = useSessionStore((state) => state.updateAccount);
  const [isSaved, setIsSaved] = useState(false);
  const isLawyer = account.role === 'lawyer';
  const { control, handleSubmit, formState } = useForm<ProfileValues>({
    resolver: zodResolver(isLawyer ? lawyerProfileSchema : employeeProfileSchema),
    defaultValues: { displayName: account.displayName ?? '', postcode: account.postcode ?? '' },
  });

  const save = useAsyncAction(async ({ displayName, postcode }: ProfileValues) => {
    await updateAccount({ displayName: displayName || null, postcode: postcode || null });
    showToast(t('settings.profile.saved'));
    setIsSaved(true);
  });
  const submitForm = () => void handleSubmit((values) => save.run(values))();

  // `DiscardGuard` must render with `isSaved` first, or it would block the navigation.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button label={t('common.save')} isLoading={save.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<Header title={t('settings.profile.title')} />} footer={footer}>
      <ListGroup>
        <ListRow
          icon="mail"
          tone="primary"
          title={t('settings.email.title')}
          subtitle={account.email}
          isSubtitleTruncated
          onPress={() => router.push('/settings/email')}
        />
        {account.firm && (
          <ListRow
            icon="briefcase"
            title={t('settings.profile.firm')}
            subtitle={account.firm.name}
          />
        )}
      </ListGroup>
      <FormTextField
        control={control}
        name="displayName"
        label={t('settings.profile.name')}
        isOptional={!isLawyer}
        hint={isLawyer ? t('settings.profile.lawyerHint') : undefined}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!isLawyer && (
        <FormTextField
          control={control}
          name="postcode"
          label={t('settings.profile.postcode')}
          isOptional
          hint={t('settings.profile.employeeHint')}
          autoComplete="postal-code"
          inputMode="numeric"
        />
      )}
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
    </Screen>
  );
}
