import { differenceInCalendarDays, isSameYear, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, spacing } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useTodayStore } from '@/store';

export function DaySeparator({ timestamp }: { timestamp: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = parseISO(useTodayStore((state) => state.deviceToday));
  const relativeNames = [t('common.today'), t('common.yesterday')];
  const label =
    relativeNames[differenceInCalendarDays(today, timestamp)] ??
    formatDate(timestamp, language, isSameYear(today, timestamp) ? 'shortWithWeekday' : 'long');
  return (
    <View style={styles.separator}>
      <Badge label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.md },
});
