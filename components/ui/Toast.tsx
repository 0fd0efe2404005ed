import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { MOTION_DURATION_MS, radius, shadows, spacing, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 5000;
const ICONS = { success: 'check-circle', error: 'alert-circle', info: 'info' } as const;

type ToastKind = keyof typeof ICONS;
type ShowToast = (message: string, kind?: ToastKind) => void;

interface ToastProps {
  message: string;
  kind: ToastKind;
}

const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast(message, kind = 'success')`. A toast outlives the screen that showed it. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a UiProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    if (kind !== 'info') playHaptic(kind);
    setToast({ message, kind });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
        {toast && <Toast {...toast} />}
      </View>
    </ToastContext>
  );
}

function Toast({ message, kind }: ToastProps) {
  const { colors } = useTheme();
  const foreground = kind === 'error' ? 'onDanger' : 'background';
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { backgroundColor: kind === 'error' ? colors.danger : colors.text }]}
    >
      <Icon name={ICONS[kind]} color={foreground} />
      <Text role="alert" variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
