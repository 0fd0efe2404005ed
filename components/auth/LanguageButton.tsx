import { StyleSheet } from 'react-native';

import { Icon, radius, spacing, Text, Touchable, useTheme } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/locales';
import { useSettingsStore } from '@/store';

/** Offers the other language by its own name, for someone who cannot read the current one. */
export function LanguageButton() {
  const { colors } = useTheme();
  const otherLanguage = useSettingsStore((state) => (state.language === 'de' ? 'en' : 'de'));
  const setLanguage = useSettingsStore((state) => state.setLanguage);
  return (
    <Touchable
      aria-label={LANGUAGE_NAMES[otherLanguage]}
      accessibilityLanguage={otherLanguage}
      onPress={() => setLanguage(otherLanguage)}
      style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name="globe" size={16} color="textMuted" />
      <Text variant="label" maxFontSizeMultiplier={1.1}>
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
