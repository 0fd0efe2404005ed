import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppLockGate } from '@/components/appLock/AppLockGate';
import { ReminderTapHandler } from '@/components/reminders/ReminderTapHandler';
import { GuardedStack } from '@/components/shell/GuardedStack';
import { NavigationTheme } from '@/components/shell/NavigationTheme';
import { fontAssets, UiProvider } from '@/components/ui';
import { useSessionStore } from '@/store';

export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useSessionStore((state) => state.status !== 'restoring');
  // After a font error, the system's font is better than no app.
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigationTheme>
      <AppLockGate>
        <UiProvider>
          <GuardedStack />
          <ReminderTapHandler />
        </UiProvider>
      </AppLockGate>
    </NavigationTheme>
  );
}
