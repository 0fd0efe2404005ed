import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { GuardedStack } from '@/components/shell/GuardedStack';
import { useSessionStore } from '@/store';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const isReady = useSessionStore((state) => state.status !== 'restoring');

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      <GuardedStack />
    </>
  );
}
