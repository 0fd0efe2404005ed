import { StyleSheet, View } from 'react-native';

import { Heading, type IconName, IconTile, spacing, Text, type Tone } from '@/components/ui';

interface StatusSummaryProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Says where a case without a result stands, above its deadline. */
export function StatusSummary({ icon, tone, title, message }: StatusSummaryProps) {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} size="medium" />
      <Heading variant="title" align="center">
        {title}
      </Heading>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
});
