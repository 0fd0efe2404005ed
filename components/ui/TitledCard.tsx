import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Heading } from './Text';
import { spacing, type Tone } from './theme';

interface TitledCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  children: ReactNode;
}

/** A card under an icon and a heading, for a text that is too long for a `Notice`. */
export function TitledCard({ icon, tone, title, children }: TitledCardProps) {
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tone={tone} />
        <Heading style={styles.title}>{title}</Heading>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, lineHeight: 26 },
});
