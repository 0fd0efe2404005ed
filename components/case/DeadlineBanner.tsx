import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayGrid, RichText, spacing, Text, typography, useIsLargeText } from '@/components/ui';
import { countDaysLeft, type DeadlineStatus, getDeadlineStatus } from '@/lib/deadline';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useTodayStore } from '@/store';

import { BannerFrame, type BannerSlots } from './BannerFrame';

const DATE_LINE_KEYS = {
  open: 'deadline.endsOn',
  urgent: 'deadline.endsOn',
  last_day: 'deadline.endsToday',
  passed: 'deadline.endedOn',
} as const;

interface DeadlineBannerProps extends BannerSlots {
  /** `yyyy-MM-dd` */
  deadlineDate: string;
  /** The deadline applies only if the letter turns out to be a dismissal. */
  isConditional?: boolean;
}

export function DeadlineBanner({ deadlineDate, isConditional, ...slots }: DeadlineBannerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTodayStore((state) => state.today);
  const daysLeft = countDaysLeft(deadlineDate, today);
  const status = getDeadlineStatus(daysLeft);
  const tone = status === 'open' ? 'banner' : 'bannerUrgent';
  const mutedColor = status === 'open' ? 'onBannerMuted' : 'onBannerUrgentMuted';
  // The date wraps as a whole, unless large text could make it wider than the banner.
  const space = useIsLargeText() ? ' ' : '\u00A0';
  const date = formatDate(deadlineDate, language, 'longWithWeekday').replaceAll(' ', space);

  return (
    <BannerFrame tone={tone} {...slots}>
      {isConditional && (
        <Text variant="label" color={mutedColor}>
          {t('deadline.ifDismissal')}
        </Text>
      )}
      <View style={styles.countdown}>
        <Countdown daysLeft={daysLeft} status={status} />
        {status !== 'passed' && <DayGrid daysLeft={daysLeft} size="banner" tone={tone} />}
      </View>
      <RichText variant="small" color={mutedColor} strongColor="onBanner">
        {t(DATE_LINE_KEYS[status], { date })}
      </RichText>
      {status === 'passed' && (
        <Text variant="small" color="onBanner">
          {t('deadline.lateAdmission')}
        </Text>
      )}
    </BannerFrame>
  );
}

function Countdown({ daysLeft, status }: { daysLeft: number; status: DeadlineStatus }) {
  const { t } = useTranslation();
  if (status === 'passed') {
    return (
      <Text variant="title" color="onBanner" style={styles.passed}>
        {t('deadline.passed')}
      </Text>
    );
  }
  if (status === 'last_day') {
    return (
      <Text variant="title" color="onBanner" maxFontSizeMultiplier={1.2} style={styles.statusText}>
        {t('deadline.lastDay')}
      </Text>
    );
  }
  return (
    <Text variant="numeral" color="onBanner" style={styles.numeral}>
      {daysLeft}
      <Text variant="strong" color="onBanner" maxFontSizeMultiplier={1.2} style={styles.unit}>
        {` ${t('deadline.dayUnit', { count: daysLeft })}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginRight: -spacing.xs,
  },
  passed: { flex: 1 },
  // The grid gives way on a narrow screen, so that the texts do not wrap.
  numeral: { flexShrink: 0 },
  statusText: { flexShrink: 0, maxWidth: 156 },
  // A smaller nested line height would apply to the whole line on a phone.
  unit: { lineHeight: typography.numeral.lineHeight },
});
