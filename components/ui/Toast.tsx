import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { omitKey } from '@/lib/records';

import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { MOTION_DURATION_MS, radius, shadows, spacing, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 5000;
const ICONS = { success: 'check-circle', error: 'alert-circle', info: 'info' } as const;

type ToastKind = keyof typeof ICONS;
type ShowToast = (message: string, kind?: ToastKind) => void;
type HeaderHeights = Record<string, number>;

interface ToastProps {
  message: string;
  kind: ToastKind;
}

const ToastContext = createContext<ShowToast | null>(null);
const HeaderHeightsContext = createContext<Dispatch<SetStateAction<HeaderHeights>> | null>(null);

/** Returns `showToast(message, kind = 'success')`. A toast outlives the screen that showed it. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a UiProvider');
  return showToast;
}

/** Returns the `onLayout` handler of a screen's header, which keeps toasts below that header. */
export function useHeaderLayoutHandler(): (event: LayoutChangeEvent) => void {
  const headerId = useId();
  const setHeights = use(HeaderHeightsContext);
  useEffect(
    () => () => setHeights?.((heights) => omitKey(heights, headerId)),
    [headerId, setHeights],
  );
  return ({ nativeEvent: { layout } }) =>
    setHeights?.((heights) => ({ ...heights, [headerId]: layout.height }));
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [headerHeights, setHeaderHeights] = useState<HeaderHeights>({});
  // A toast often accompanies a navigation, so it clears the header of every mounted screen.
  const top = insets.top + Math.max(0, ...Object.values(headerHeights)) + spacing.sm;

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
      <HeaderHeightsContext value={setHeaderHeights}>{children}</HeaderHeightsContext>
      <View testID="toast-overlay" style={[styles.overlay, { top }]}>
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
