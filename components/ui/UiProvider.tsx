import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetProvider } from './SheetProvider';
import { ToastProvider } from './Toast';

/** Hosts gestures, keyboard tracking, toasts and sheets. Sheets see only the contexts above it. */
export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ToastProvider>
          <SheetProvider>{children}</SheetProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
