import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A small action that lines up with the text above it. */
export function TextLink({ label, icon, onPress }: TextLinkProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Icon name={icon} size={16} color="primary" />
      <Text variant="label" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    marginVertical: -spacing.sm,
  },
  label: { flexShrink: 1 },
});
