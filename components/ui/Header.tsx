import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Heading } from './Text';
import { sizes, spacing, useIsLargeText } from './theme';

interface HeaderProps {
  title?: string;
  /** The control at the start. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  /** An `IconButton` at the end. */
  action?: ReactNode;
  /** Tabs or a step progress bar under the title. */
  children?: ReactNode;
}

/** Goes back, or to the start screen if a link or notification opened the current screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header(props: HeaderProps) {
  const { title, leading = 'back', onLeadingPress = navigateBack, action, children } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.side}>
          {leading !== 'none' && (
            <IconButton
              icon={leading === 'back' ? 'chevron-left' : 'x'}
              label={t(`common.${leading}`)}
              onPress={onLeadingPress}
            />
          )}
        </View>
        {title ? (
          <Heading
            variant="button"
            align="center"
            numberOfLines={isLargeText ? 2 : 1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Heading>
        ) : null}
        <View style={styles.side}>{action}</View>
      </View>
      {children ? <View style={styles.accessory}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  title: { flex: 1, paddingVertical: spacing.xs },
  accessory: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
