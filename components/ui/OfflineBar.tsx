import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, useTheme } from './theme';

export function OfflineBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name="wifi-off" size={16} />
      <Text variant="label">{t('common.offline')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
});
