import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PendingVerification } from '@/components/lawyer/verification/PendingVerification';
import { SettingsButton } from '@/components/shell/SettingsButton';
import {
  Button,
  ErrorNotice,
  LogoHeader,
  Screen,
  StatusView,
  useAsyncAction,
} from '@/components/ui';
import { useSessionStore } from '@/store';

export default function VerificationScreen() {
  const { t } = useTranslation();
  const firm = useSessionStore((state) => state.account?.firm);
  const refresh = useAsyncAction(useSessionStore((state) => state.refreshAccount));
  const signOut = useAsyncAction(useSessionStore((state) => state.signOut));
  if (!firm) return null;

  return (
    <Screen header={<LogoHeader action={<SettingsButton />} />} onRefresh={refresh.run}>
      <ErrorNotice error={refresh.error ?? signOut.error} />
      {firm.verificationStatus === 'revoked' ? (
        <StatusView
          icon="slash"
          tone="neutral"
          title={t('lawyer.verification.revokedTitle')}
          message={t('lawyer.verification.revokedMessage', { firmName: firm.name })}
        >
          <Button
            label={t('lawyer.verification.contact')}
            variant="secondary"
            onPress={() => router.push('/legal/imprint')}
          />
        </StatusView>
      ) : (
        <PendingVerification firm={firm} />
      )}
      <Button
        label={t('lawyer.verification.signOut')}
        variant="text"
        isLoading={signOut.isPending}
        onPress={signOut.run}
      />
    </Screen>
  );
}
