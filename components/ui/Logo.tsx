import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayGrid } from './DayGrid';
import { Text } from './Text';
import { spacing } from './theme';

export function Logo() {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <DayGrid daysLeft={14} size="logo" tone="surface" />
      <Text variant="section" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
