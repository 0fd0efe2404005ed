import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, spacing, Text, useTheme } from '@/components/ui';

export const BUBBLE_WIDTH = '88%';

interface BubbleProps {
  isOwn: boolean;
  /** Draws an own message on a surface, as a received one is, for content with its own colours. */
  isCard?: boolean;
  /** The time and state, under the content. */
  caption?: string;
  body?: string;
  children?: ReactNode;
}

export function Bubble({ isOwn, isCard = false, caption, body, children }: BubbleProps) {
  const { colors } = useTheme();
  const isFilled = isOwn && !isCard;
  const textColor: ColorName = isFilled ? 'onBanner' : 'text';
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        isCard && styles.card,
        isFilled
          ? { backgroundColor: colors.banner, borderColor: colors.banner }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
      {body ? (
        <Text selectable color={textColor} style={styles.body}>
          {body}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="caption" color={isFilled ? 'onBannerMuted' : 'textMuted'} align="right">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: BUBBLE_WIDTH,
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  card: { width: BUBBLE_WIDTH },
  body: { lineHeight: 22 },
});
