import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import {
  type ColorName,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
} from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';

const VARIANTS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryMuted' },
  text: { foreground: 'primary' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerText: { foreground: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `compact` is 44 points high, for buttons inside cards. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  /** For a button whose width cannot grow. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  // With large text the icon gives way, so that the label stays centred when it wraps.
  const hasRoomForIcon = !useIsLargeText() && !isLoading;
  const isRegular = size === 'regular' && background !== undefined;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isRegular && styles.regular,
        background && { backgroundColor: colors[background], paddingHorizontal: spacing.lg },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {hasRoomForIcon && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={isRegular ? 'button' : 'strong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, size === 'compact' && styles.compactLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  regular: { minHeight: sizes.button, borderRadius: radius.button },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
});
