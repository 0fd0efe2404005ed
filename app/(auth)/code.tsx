import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { useSessionStore } from '@/store';

export default function CodeScreen() {
  const { t } = useTranslation();
  const pendingSignIn = useSessionStore((state) => state.pendingSignIn);
  const requestCode = useSessionStore((state) => state.requestCode);
  const verifyCode = useSessionStore((state) => state.verifyCode);

  if (!pendingSignIn) return <Redirect href="/" />;
  return (
    <CodeEntry
      email={pendingSignIn.email}
      submitLabel={t('auth.signIn')}
      onVerify={verifyCode}
      onResend={() => requestCode(pendingSignIn.email, pendingSignIn.inviteCode)}
    />
  );
}
