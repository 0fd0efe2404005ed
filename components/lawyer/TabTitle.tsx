import { StyleSheet, View } from 'react-native';

import { Heading, spacing, Text } from '@/components/ui';

/** The large title of a screen in the lawyer's tab bar. */
export function TabTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View style={styles.title}>
      <Heading variant="display">{title}</Heading>
      {subtitle ? (
        <Text variant="small" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2, paddingTop: spacing.sm },
});
