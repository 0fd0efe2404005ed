import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorState, Screen, UiProvider } from '@/components/ui';

/** Replaces the whole app after a render error. Stores and drafts are unaffected by it. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <UiProvider>
      <Screen>
        <ErrorState error="unknown" onRetry={retry} />
      </Screen>
    </UiProvider>
  );
}
