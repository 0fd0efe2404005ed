import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, spacing, Text, type Tone, useIsLargeText } from '@/components/ui';

interface CardHeaderProps {
  title: string;
  status: string;
  tone?: Tone;
}

export function CardHeader({ title, status, tone = 'onBanner' }: CardHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Text
        variant="strong"
        color="onBanner"
        numberOfLines={2}
        style={[styles.title, isLargeText && styles.fullWidth]}
      >
        {title}
      </Text>
      <Badge label={status} tone={tone} />
    </View>
  );
}

export function CardFooter({ label, children }: { label: string; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text variant="label" color="onBanner" style={styles.action}>
        {label}
      </Text>
      {children}
      <Icon name="arrow-right" color="onBanner" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  fullWidth: { flexBasis: '100%' },
  action: { flexGrow: 1 },
});
