import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldLabel, FieldMessage, fonts, radius, spacing, Text, useTheme } from '@/components/ui';
import { parseCodeInput, SIGN_IN_CODE_LENGTH } from '@/lib/signIn';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  /** Called when typing, pasting or autofill completes the code. */
  onComplete: (code: string) => void;
  error?: string;
}

/** One cell per digit, under one invisible input that takes typing, pasting and autofill. */
export function CodeField({ code, onChange, onComplete, error }: CodeFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function changeCode(text: string) {
    const nextCode = parseCodeInput(text, code);
    if (nextCode === code) return;
    onChange(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) onComplete(nextCode);
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={t('auth.code')} />
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surface, borderColor: colors.inputBorder },
                isFocused &&
                  index === code.length && { borderWidth: 2, borderColor: colors.primary },
                Boolean(error) && { borderColor: colors.danger },
              ]}
            >
              <Text variant="title" style={styles.digit}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code')}
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} hint={t('auth.codeHint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
  },
  digit: { fontFamily: fonts.semiBold },
  // iOS sends no touches to a view whose opacity is below 0.01, which would hide the paste menu.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
