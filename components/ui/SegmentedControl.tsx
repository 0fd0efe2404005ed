import { StyleSheet, View, type ViewStyle } from 'react-native';

import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { playHaptic } from './haptics';
import { Text } from './Text';
import { fonts, MAX_FONT_SCALE, radius, shadows, spacing, useIsLargeText, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  /** An unread count, shown when it is above zero. */
  count?: number;
}

interface SegmentedControlProps<Value extends string> {
  /** Shown above a radio group; only spoken for tabs. */
  label: string;
  options: readonly SegmentOption<Value>[];
  /** `null` or `undefined` selects nothing. */
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  kind?: 'radio' | 'tabs';
  /** Only speaks the label, where the screen's heading already asks the question. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = 'radio',
  isLabelHidden,
  isOptional,
  hint,
  error,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const isTabs = kind === 'tabs';
  const isStacked = useIsLargeText() && !isTabs;
  const isUnanswered = !options.some((option) => option.value === value);
  const separatorStyle = isStacked ? styles.topSeparator : styles.leftSeparator;
  return (
    <View style={styles.field}>
      {!isTabs && !isLabelHidden && <FieldLabel label={label} isOptional={isOptional} />}
      <View
        role={isTabs ? 'tablist' : 'radiogroup'}
        aria-label={label}
        style={[
          styles.track,
          !isStacked && styles.row,
          {
            backgroundColor: colors.surfaceMuted,
            borderColor: error ? colors.danger : colors.surfaceMuted,
          },
        ]}
      >
        {options.map((option, index) => (
          <Segment
            key={option.value}
            option={option}
            isTab={isTabs}
            minWidth={`${85 / options.length}%`}
            isSelected={option.value === value}
            separatorStyle={index > 0 && isUnanswered ? separatorStyle : undefined}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {/* The hint stays beside an error, since it says how to answer. */}
      <FieldMessage error={error} />
      <FieldMessage hint={hint} />
    </View>
  );
}

interface SegmentProps {
  option: SegmentOption<string>;
  isTab: boolean;
  /** Keeps the segments near equal, while a long label can take room from the others. */
  minWidth: `${number}%`;
  isSelected: boolean;
  /** Marks the segments as separate choices while no thumb does. */
  separatorStyle?: ViewStyle;
  onPress: () => void;
}

function Segment({ option, isTab, minWidth, isSelected, separatorStyle, onPress }: SegmentProps) {
  const { colors } = useTheme();
  const { label, count = 0 } = option;
  return (
    <Touchable
      role={isTab ? 'tab' : 'radio'}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      {...(isTab ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={onPress}
      style={[styles.segment, { minWidth }]}
    >
      {separatorStyle && (
        <View style={[styles.separator, separatorStyle, { backgroundColor: colors.inputBorder }]} />
      )}
      <View
        style={[
          styles.thumb,
          isSelected && { backgroundColor: colors.surfaceSelected, boxShadow: shadows.control },
        ]}
      >
        <Text
          variant="label"
          color={isSelected || !isTab ? 'text' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={isTab ? 1.3 : MAX_FONT_SCALE}
          style={[styles.label, !isSelected && styles.unselectedLabel]}
        >
          {label}
        </Text>
        {count > 0 && (
          <View style={[styles.count, { backgroundColor: colors.accent }]}>
            <Text variant="caption" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  track: { borderRadius: radius.input, borderWidth: 1 },
  row: { flexDirection: 'row' },
  segment: { flexGrow: 1, flexShrink: 1, padding: 2 },
  separator: { position: 'absolute', opacity: 0.4 },
  leftSeparator: { top: 12, bottom: 12, left: 0, width: 1 },
  topSeparator: { left: 12, right: 12, top: 0, height: 1 },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: 11,
  },
  label: { flexShrink: 1, fontSize: 15 },
  unselectedLabel: { fontFamily: fonts.medium },
  count: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 2, borderRadius: radius.pill },
});
