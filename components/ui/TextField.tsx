import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAdapters } from '@/lib/adapters/context';

import { CharacterCounter } from './CharacterCounter';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';
import { fonts, MAX_FONT_SCALE, radius, sizes, spacing, useTheme } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isOptional?: boolean;
  hint?: string;
  /** A translated sentence. */
  error?: string;
  /** A unit such as `€`, or an element, at the end of the field. */
  suffix?: ReactNode;
  /** Shows a counter. Unlike `maxLength` it cuts off no pasted text, so the form must validate it. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  suffix,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useAdapters();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = error ? colors.danger : colors.primary;

  return (
    <View style={styles.field}>
      <FieldLabel label={label} isOptional={isOptional} />
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors.inputBorder },
          (isFocused || Boolean(error)) && [styles.activeBox, { borderColor: activeColor }],
        ]}
      >
        <View style={styles.row}>
          <Input
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
              { color: colors.text },
              style,
            ]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {suffix ? (
            <View style={styles.suffix}>
              {typeof suffix === 'string' ? <Text color="textMuted">{suffix}</Text> : suffix}
            </View>
          ) : null}
        </View>
        {characterLimit !== undefined && (
          <View style={styles.counter}>
            <CharacterCounter text={inputProps.value} limit={characterLimit} />
          </View>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // The padding gives way to the thicker border, so that focus moves nothing.
  box: { borderRadius: radius.input, borderWidth: 1, padding: 1 },
  activeBox: { borderWidth: 2, padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 4,
    paddingHorizontal: 15,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 72, maxHeight: 180, textAlignVertical: 'top' },
  suffix: { paddingRight: 15 },
  counter: { alignSelf: 'flex-end', paddingHorizontal: 15, paddingBottom: spacing.sm },
});
