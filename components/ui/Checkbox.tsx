import { StyleSheet, View } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, typography, useFontScale, useTheme } from './theme';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  /** A second line under the label, which is then set in bold. */
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** `radio` draws a circle, for one of several long options inside a `radiogroup` view. */
  role?: 'checkbox' | 'radio';
  error?: string;
}

export function Checkbox(props: CheckboxProps) {
  const { label, description, isChecked, onChange, role = 'checkbox', error } = props;
  const { colors } = useTheme();
  // Keeps the box centred on the first line as that grows.
  const boxOffset = (typography.small.lineHeight * (useFontScale() - 1)) / 2;
  const uncheckedColor = error ? colors.danger : colors.inputBorder;
  return (
    <View>
      <Touchable
        role={role}
        aria-label={description ? `${label}, ${description}` : label}
        aria-checked={isChecked}
        onPress={() => {
          playHaptic('selection');
          onChange(role === 'radio' || !isChecked);
        }}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            { marginTop: boxOffset },
            role === 'radio' && styles.circle,
            isChecked
              ? { backgroundColor: colors.primary, borderColor: colors.primary }
              : { backgroundColor: colors.surface, borderColor: uncheckedColor },
          ]}
        >
          {isChecked && <Icon name="check" size={16} color="onPrimary" />}
        </View>
        <View style={styles.texts}>
          <Text variant={description ? 'strong' : 'small'}>{label}</Text>
          {description ? (
            <Text variant="small" color="textMuted">
              {description}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
  },
  circle: { borderRadius: radius.pill },
  texts: { flex: 1, paddingTop: 2 },
});
