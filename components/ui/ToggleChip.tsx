import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ToggleChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** A check mark replaces it while the chip is checked. */
  icon: IconName;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A checkbox in the shape of a pill. */
export function ToggleChip(props: ToggleChipProps) {
  const { label, accessibilityLabel = label, icon, isChecked, onChange } = props;
  const { colors } = useTheme();
  const textColor = isChecked ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.chip, { backgroundColor: isChecked ? colors.primary : colors.surfaceMuted }]}
    >
      <Icon name={isChecked ? 'check' : icon} size={16} color={textColor} />
      <Text variant="label" color={textColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.banner,
  },
  label: { flexShrink: 1 },
});
