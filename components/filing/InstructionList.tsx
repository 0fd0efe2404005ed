import { StyleSheet, View } from 'react-native';

import type { InstructionItem } from '@/api/generated';
import { ListGroup, radius, spacing, Text, useTheme } from '@/components/ui';
import { addBreakHints } from '@/lib/lineBreaks';

export function InstructionList({ steps }: { steps: InstructionItem[] }) {
  const { colors } = useTheme();
  return (
    <ListGroup>
      {steps.map(({ title, text }, index) => (
        <View key={title} accessible style={styles.row}>
          <View style={[styles.number, { backgroundColor: colors.primaryMuted }]}>
            <Text variant="label" color="primary">
              {index + 1}
            </Text>
          </View>
          <View style={styles.texts}>
            <Text variant="strong">{addBreakHints(title)}</Text>
            <Text variant="small" color="textMuted">
              {addBreakHints(text)}
            </Text>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 14 },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  texts: { flex: 1, gap: spacing.xs, paddingTop: 3 },
});
