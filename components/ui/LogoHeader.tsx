import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from './Logo';
import { spacing } from './theme';

/** The header of a start screen: the logo, and one control at the end. */
export function LogoHeader({ action }: { action?: ReactNode }) {
  return (
    <View style={styles.header}>
      <Logo />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 60,
    paddingHorizontal: spacing.screen,
  },
});
