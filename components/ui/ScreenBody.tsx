import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, spacing, useIsLargeText, useTheme } from './theme';
import { useRefreshControl } from './useRefreshControl';

// Keeps the line under a focused field, which holds its error, above the footer.
const FOCUSED_FIELD_MARGIN = 56;

export interface ScreenBodyProps {
  children: ReactNode;
  /** The main actions, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Sets the footer off on a surface with a border, for content that scrolls under it. */
  isFooterRaised?: boolean;
  /** Pass false for content that scrolls itself, such as a list. It then gets no padding. */
  isScrollable?: boolean;
  /** Pass false above a tab bar, which already clears the home bar. */
  hasBottomInset?: boolean;
  /** Enables pull to refresh. It reports its own failure and must not reject. */
  onRefresh?: () => Promise<unknown>;
  background?: ColorName;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The content and footer of a screen. It must be a direct child of a `ScreenFrame`. */
export function ScreenBody({
  children,
  footer,
  isFooterRaised = false,
  isScrollable = true,
  hasBottomInset = true,
  onRefresh,
  background = 'background',
  contentStyle,
}: ScreenBodyProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isLargeText = useIsLargeText();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasBottomInset ? insets.bottom : 0;

  const pinnedFooter = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
      style={[
        styles.footer,
        { paddingBottom: bottomInset + spacing.md, backgroundColor: colors[background] },
        isFooterRaised && {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          borderTopWidth: 1,
        },
      ]}
    >
      {footer}
    </View>
  ) : null;

  if (!isScrollable) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }, contentStyle]}>
          {children}
        </View>
        {pinnedFooter}
      </KeyboardAvoidingView>
    );
  }

  // With large text a pinned footer would leave little room, so it scrolls with the content.
  const isFooterPinned = Boolean(footer) && !isLargeText;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(isFooterPinned ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: (isFooterPinned ? 0 : bottomInset) + spacing.lg },
          contentStyle,
        ]}
      >
        {children}
        {footer && !isFooterPinned ? <View style={styles.inlineFooter}>{footer}</View> : null}
      </KeyboardAwareScrollView>
      {isFooterPinned && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>{pinnedFooter}</KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto' },
});
