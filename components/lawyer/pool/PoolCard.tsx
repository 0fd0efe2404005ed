import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PoolCase, PoolSummary } from '@/api/generated';
import { VERDICT_STYLES } from '@/components/result/findings';
import {
  Badge,
  Button,
  Card,
  DayGrid,
  Heading,
  sizes,
  spacing,
  Text,
  useIsLargeText,
} from '@/components/ui';
import { countDaysLeft, getDeadlineStatus } from '@/lib/deadline';
import { formatDate, formatDaysLeft, formatMoneyRange } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useConnectionStore, useTodayStore } from '@/store';

interface PoolCardProps {
  poolCase: PoolCase;
  state: 'available' | 'accepting' | 'unavailable';
  onAccept: (caseId: string) => void;
}

export const PoolCard = memo(function PoolCard({ poolCase, state, onAccept }: PoolCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const { id, deadlineDate, region, summary } = poolCase;
  const daysLeft = useTodayStore(({ today }) => countDaysLeft(deadlineDate, today));
  const isUrgent = getDeadlineStatus(daysLeft) !== 'open';
  const date = formatDate(deadlineDate, language, 'shortWithWeekday');
  const activeTitleColor = isUrgent ? 'danger' : 'text';

  return (
    <Card testID={`pool-case-${id}`} style={state === 'unavailable' && styles.unavailableCard}>
      <View>
        <View style={styles.row}>
          <Heading
            variant="title"
            color={state === 'unavailable' ? 'textMuted' : activeTitleColor}
            style={styles.title}
          >
            {formatDaysLeft(t, daysLeft)}
          </Heading>
          {!isLargeText && daysLeft >= 0 && (
            <DayGrid
              daysLeft={daysLeft}
              size="card"
              tone={isUrgent ? 'surfaceUrgent' : 'surface'}
            />
          )}
        </View>
        <Text variant="small" color="textMuted">
          {t('pool.dateAndRegion', { date, region })}
        </Text>
      </View>
      <View style={styles.badges}>
        <FindingBadges summary={summary} />
      </View>
      <View style={[styles.row, styles.actionRow, isLargeText && styles.stack]}>
        <Estimate summary={summary} />
        {state === 'unavailable' ? (
          <View>
            <Badge icon="lock" label={t('pool.unavailable')} />
          </View>
        ) : (
          <Button
            // A recycled row then cancels a press that began on its previous case.
            key={id}
            label={t('pool.accept')}
            accessibilityLabel={t('pool.acceptCase', { date, region })}
            size="compact"
            isLoading={state === 'accepting'}
            isDisabled={!isOnline}
            onPress={() => onAccept(id)}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
});

function FindingBadges({ summary }: { summary: PoolSummary | null }) {
  const { t } = useTranslation();
  if (!summary) return <Badge icon="eye-off" label={t('pool.unreadable')} />;
  if (summary.checks.length === 0) return <Badge icon="file" label={t('pool.otherDocument')} />;

  const findings = (['issue', 'unclear'] as const).flatMap((verdict) =>
    summary.checks.filter((check) => check.verdict === verdict),
  );
  if (findings.length === 0) return <Badge {...VERDICT_STYLES.pass} label={t('pool.noFindings')} />;
  return findings.map(({ code, verdict }) => (
    <View
      key={code}
      accessible
      role="img"
      aria-label={`${t(`pool.checks.${code}`)}: ${t(`result.verdict.${verdict}`)}`}
    >
      <Badge {...VERDICT_STYLES[verdict]} label={t(`pool.checks.${code}`)} />
    </View>
  ));
}

function Estimate({ summary }: { summary: PoolSummary | null }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { successEstimate, severanceMin, severanceMax } = summary ?? {};
  const severance =
    severanceMin && severanceMax
      ? formatMoneyRange(severanceMin, severanceMax, language)
      : t('pool.noSeverance');
  return (
    <View style={styles.estimate}>
      <Text variant="label">{t(`pool.estimates.${successEstimate ?? 'none'}`)}</Text>
      <Text variant="small" color="textMuted">
        {successEstimate ? severance : t('pool.readAfterAccepting')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unavailableCard: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actionRow: { minHeight: sizes.touchTarget },
  stack: { flexDirection: 'column', alignItems: 'stretch' },
  title: { flex: 1 },
  estimate: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { minWidth: 96 },
});
