import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radius, sizes, type Tone, tones, useTheme } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What screen readers say in place of the icon. */
  label: string;
  onPress: () => void;
  /** Draws a circle in this tone behind the icon. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        tone && { backgroundColor: colors[tones[tone].background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={tone ? 20 : 24} color={tone ? tones[tone].foreground : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
