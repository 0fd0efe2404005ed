import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  fonts,
  Icon,
  IconButton,
  radius,
  sizes,
  spacing,
  ToggleChip,
  useTheme,
} from '@/components/ui';
import { useFirmCaseStore } from '@/store';

const MAX_SEARCH_LENGTH = 100;
const TOGGLES = [
  { name: 'unread', icon: 'message-circle' },
  { name: 'mine', icon: 'user' },
] as const;

/** The search field and the toggles. */
export function MandateFilter() {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const filter = useFirmCaseStore((state) => state.filter);
  const changeFilter = useFirmCaseStore((state) => state.changeFilter);
  const outline = { backgroundColor: colors.surface, borderColor: colors.inputBorder };

  return (
    <View style={styles.filter}>
      <View style={[styles.searchBox, outline]}>
        <Icon name="search" size={18} color="textMuted" />
        <TextInput
          role="searchbox"
          aria-label={t('mandates.searchLabel')}
          placeholder={t('mandates.searchPlaceholder')}
          value={filter.search}
          onChangeText={(text) => changeFilter({ search: text })}
          maxLength={MAX_SEARCH_LENGTH}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          maxFontSizeMultiplier={1.6}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[styles.input, { color: colors.text }]}
        />
        {filter.search !== '' && (
          <IconButton
            icon="x"
            label={t('mandates.clearSearch')}
            onPress={() => changeFilter({ search: '' })}
          />
        )}
      </View>
      <View style={styles.toggles}>
        {TOGGLES.map(({ name, icon }) => (
          <ToggleChip
            key={name}
            icon={icon}
            label={t(`mandates.${name}`)}
            accessibilityLabel={t(`mandates.${name}Label`)}
            isChecked={filter[name]}
            onChange={(isChecked) => changeFilter({ [name]: isChecked })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: spacing.sm },
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
