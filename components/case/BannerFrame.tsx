import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, radius, spacing, useTheme } from '@/components/ui';

export interface BannerSlots {
  /** Content at the top, in the `onBanner` colour. */
  header?: ReactNode;
  /** Content under a divider, in the `onBanner` colour. */
  footer?: ReactNode;
}

interface BannerFrameProps extends BannerSlots {
  tone: 'banner' | 'bannerUrgent';
  children: ReactNode;
}

export function BannerFrame({ tone, header, footer, children }: BannerFrameProps) {
  const { colors } = useTheme();
  return (
    <View testID="deadline-banner" style={[styles.banner, { backgroundColor: colors[tone] }]}>
      {header}
      {children}
      {footer ? (
        <View style={styles.footer}>
          <Divider color="bannerOverlay" />
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 18,
    borderRadius: radius.banner,
  },
  footer: { gap: 14, marginTop: 6 },
});
