import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { fonts, MAX_FONT_SCALE, sizes, spacing, useFontScale, useTheme } from '@/components/ui';

const LINE_HEIGHT = 20;

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Grows with its text up to about five lines. It has no `maxLength`, which would cut off a paste. */
export function MessageInput(props: MessageInputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      {...props}
      aria-label={t('chat.input')}
      placeholder={t('chat.input')}
      multiline
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        // A multiline input can keep its height when its text is cleared from code.
        !props.value && {
          height: sizes.touchTarget + LINE_HEIGHT * (fontScale - 1),
        },
        { color: colors.text, borderColor: isFocused ? colors.primary : colors.inputBorder },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
