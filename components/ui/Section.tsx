import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from './Text';
import { spacing } from './theme';

/** A heading and its content, as one child of a screen. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, marginTop: spacing.xs } });
