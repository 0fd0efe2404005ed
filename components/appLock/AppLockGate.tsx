import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui';
import { useAppLockStore, useConnectionStore } from '@/store';
import { selectIsLocked } from '@/store/appLock';

import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so typed text survives. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  const isLocked = useAppLockStore(selectIsLocked);
  const isForeground = useConnectionStore((state) => state.isForeground);
  // Covered in the background too, or the content would show for a moment before the lock.
  const isCovered = isLocked || (isEnabled && !isForeground);

  return (
    <View style={styles.fill}>
      {/* If it were flattened while uncovered, each change would detach every native screen. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {isLocked && <LockScreen />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
