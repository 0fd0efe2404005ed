import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  LogoHeader,
  Screen,
  StatusView,
  UiProvider,
  useAsyncAction,
} from '@/components/ui';
import { useCaseStore, useSessionStore } from '@/store';

/** Replaces the whole app after a render error. Stores and drafts are unaffected by it. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const isEmployee = useSessionStore((state) => state.account?.role === 'employee');
  const { casesById, loadCase, loadCases } = useCaseStore((state) => state);
  const restart = useAsyncAction(async () => {
    // A cached case that caused the error would cause it again before its screen could reload it.
    await (isEmployee ? loadCases() : Promise.all(Object.keys(casesById).map(loadCase)));
    await retry();
  });

  useEffect(() => SplashScreen.hide(), []);

  const footer = (
    <Button label={t('common.retry')} isLoading={restart.isPending} onPress={restart.run} />
  );
  return (
    <UiProvider>
      <Screen header={<LogoHeader />} footer={footer}>
        <StatusView
          icon="life-buoy"
          title={t('common.recoveryTitle')}
          message={t('common.recoveryMessage')}
        />
      </Screen>
    </UiProvider>
  );
}
