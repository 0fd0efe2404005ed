import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';

/** A label and its value on one line, or on two when they do not fit. Stack several in a `Card`. */
export function KeyValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1 },
});
