import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { requestEmailChange } from '@/api/generated';
import { CodeEntry } from '@/components/auth/CodeEntry';
import { useToast } from '@/components/ui';
import { useApi, useSessionStore } from '@/store';

export default function EmailCodeScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { client } = useApi();
  const { email } = useLocalSearchParams<{ email?: string }>();
  const confirmEmailChange = useSessionStore((state) => state.confirmEmailChange);
  if (!email) return <Redirect href="/settings/email" />;

  return (
    <CodeEntry
      email={email}
      submitLabel={t('settings.email.confirm')}
      onResend={() => requestEmailChange({ client, body: { email } })}
      onVerify={async (code) => {
        await confirmEmailChange(email, code);
        showToast(t('settings.email.changed'));
        router.dismissTo('/settings/profile');
      }}
    />
  );
}
