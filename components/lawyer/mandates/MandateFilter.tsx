import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  fonts,
  Icon,
  IconButton,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import { useFirmCaseStore } from '@/store';

const MAX_SEARCH_LENGTH = 100;

/** The search field and the "mine" toggle. */
export function MandateFilter() {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { search, mine } = useFirmCaseStore((state) => state.filter);
  const changeFilter = useFirmCaseStore((state) => state.changeFilter);
  const outline = { backgroundColor: colors.surface, borderColor: colors.inputBorder };

  return (
    <View style={styles.row}>
      <View style={[styles.control, styles.searchBox, outline]}>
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
      <Touchable
        role="checkbox"
        aria-label={t('mandates.mineLabel')}
        aria-checked={mine}
        onPress={() => changeFilter({ mine: !mine })}
        style={[
          styles.control,
          styles.toggle,
          mine ? { backgroundColor: colors.primary, borderColor: colors.primary } : outline,
        ]}
      >
        <Icon name={mine ? 'check' : 'user'} size={16} color={mine ? 'onPrimary' : 'textMuted'} />
        <Text variant="label" color={mine ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
          {t('mandates.mine')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
  },
  searchBox: { flex: 1, paddingLeft: spacing.md },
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
  toggle: { gap: 6, paddingHorizontal: spacing.md },
});
