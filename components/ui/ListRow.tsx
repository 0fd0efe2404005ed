import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { type ColorName, spacing, type Tone, useIsLargeText } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  /** Shortens the title to one line in its middle, so that a file name keeps its extension. */
  isTitleTruncated?: boolean;
  subtitle?: string;
  /** Shortens the subtitle to one line, for text without spaces such as an e-mail address. */
  isSubtitleTruncated?: boolean;
  icon?: IconName;
  /** The tone of the icon tile. */
  tone?: Tone;
  titleColor?: ColorName;
  badge?: BadgeProps;
  /** Sets the badge on the title's line, which leaves a long subtitle the full width. */
  isBadgeBesideTitle?: boolean;
  /** Shown at the end of the row. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  /** For a row that expands: turns the chevron up or down. */
  isExpanded?: boolean;
  /** Shows a spinner in the icon tile and ignores presses. */
  isLoading?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, badge, onPress, isExpanded, isLoading } = props;
  if (!onPress) return <ListRowContent {...props} />;
  return (
    <Touchable
      aria-label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
    >
      <ListRowContent hasChevron {...props} />
    </Touchable>
  );
}

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-right';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

function ListRowContent(props: ListRowProps) {
  const { title, subtitle, icon, tone, titleColor, badge, trailing } = props;
  const isLargeText = useIsLargeText();
  // With large text the tile gives way, so that a long German word fits on one line.
  const hasTile = icon && (!isLargeText || props.isLoading);
  return (
    <View style={styles.row}>
      {hasTile && <IconTile icon={icon} tone={tone} isLoading={props.isLoading} />}
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
        <View style={isLargeText ? styles.stackedTexts : styles.inlineTexts}>
          <View style={styles.titleLine}>
            <Text
              variant="strong"
              color={titleColor}
              numberOfLines={props.isTitleTruncated ? 1 : undefined}
              ellipsizeMode="middle"
              style={styles.title}
            >
              {title}
            </Text>
            {badge && props.isBadgeBesideTitle && <Badge {...badge} />}
          </View>
          {subtitle ? (
            <Text
              variant="small"
              color="textMuted"
              numberOfLines={props.isSubtitleTruncated ? 1 : undefined}
              ellipsizeMode="middle"
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {badge && !props.isBadgeBesideTitle && <Badge {...badge} />}
      </View>
      {trailing}
      {props.hasChevron && (
        <View style={badge && props.isBadgeBesideTitle && styles.titleChevron}>
          <Icon name={getChevronIcon(props.isExpanded)} color="textMuted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 13 },
  content: { flex: 1, alignItems: 'flex-start', columnGap: spacing.sm, rowGap: spacing.xs },
  // The badge wraps below the texts when they would get less than `flexBasis`.
  inlineContent: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  titleChevron: { alignSelf: 'flex-start', marginTop: 3 },
  stackedTexts: { alignSelf: 'stretch' },
  inlineTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
