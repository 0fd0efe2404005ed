import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LanguageButton } from '@/components/auth/LanguageButton';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { useCodeRequestForm } from '@/components/auth/useCodeRequestForm';
import { WelcomeIntro } from '@/components/auth/WelcomeIntro';
import {
  Button,
  ErrorNotice,
  Footnote,
  FormTextField,
  LogoHeader,
  Notice,
  Screen,
} from '@/components/ui';
import { useSessionStore } from '@/store';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const { control, hasInviteCode, toggleInviteCode, submitForm, isPending, error } =
    useCodeRequestForm(() => router.navigate('/code'));

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(error ? 'common.retry' : 'auth.sendCode')}
        isLoading={isPending}
        onPress={submitForm}
      />
      <Button
        label={t(hasInviteCode ? 'auth.hideInviteCode' : 'auth.showInviteCode')}
        variant="text"
        onPress={toggleInviteCode}
      />
      <Footnote icon="lock">{t('auth.privacyPromise')}</Footnote>
    </>
  );

  return (
    <Screen header={<LogoHeader action={<LanguageButton />} />} footer={footer}>
      {isSessionExpired && <Notice tone="unclear" message={t('errors.unauthorized')} />}
      <WelcomeIntro isCompact={hasInviteCode || isSessionExpired} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        hint={hasInviteCode ? undefined : t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {hasInviteCode && (
        <FormTextField
          control={control}
          name="inviteCode"
          label={t('auth.inviteCode')}
          placeholder="XXXX-XXXX-XXXX-XXXX"
          hint={t('auth.inviteCodeHint')}
          autoFocus
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      )}
      <LegalLinks />
    </Screen>
  );
}
