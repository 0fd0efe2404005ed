import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  fonts,
  Icon,
  IconButton,
  type IconName,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import { useFirmCaseStore } from '@/store';

const MAX_SEARCH_LENGTH = 100;

/** The search field and the toggles. */
export function MandateFilter() {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const search = useFirmCaseStore((state) => state.filter.search);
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
          value={search}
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
        {search !== '' && (
          <IconButton
            icon="x"
            label={t('mandates.clearSearch')}
            onPress={() => changeFilter({ search: '' })}
          />
        )}
      </View>
      <View style={styles.toggles}>
        <FilterToggle name="unread" icon="message-circle" />
        <FilterToggle name="mine" icon="user" />
      </View>
    </View>
  );
}

function FilterToggle({ name, icon }: { name: 'unread' | 'mine'; icon: IconName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isChecked = useFirmCaseStore((state) => state.filter[name]);
  const changeFilter = useFirmCaseStore((state) => state.changeFilter);
  const textColor = isChecked ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={t(`mandates.${name}Label`)}
      aria-checked={isChecked}
      onPress={() => changeFilter({ [name]: !isChecked })}
      style={[styles.toggle, { backgroundColor: isChecked ? colors.primary : colors.surfaceMuted }]}
    >
      <Icon name={isChecked ? 'check' : icon} size={16} color={textColor} />
      <Text variant="label" color={textColor} maxFontSizeMultiplier={1.4}>
        {t(`mandates.${name}`)}
      </Text>
    </Touchable>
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
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
