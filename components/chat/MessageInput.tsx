import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { fonts, sizes, spacing, useTheme } from '@/components/ui';

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Grows with its text up to about five lines. It has no `maxLength`, which would cut off a paste. */
export function MessageInput(props: MessageInputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      {...props}
      aria-label={t('chat.input')}
      placeholder={t('chat.input')}
      multiline
      maxFontSizeMultiplier={2}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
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
