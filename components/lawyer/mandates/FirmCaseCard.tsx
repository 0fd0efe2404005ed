import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FirmCase } from '@/api/generated';
import { openCase } from '@/components/case/routes';
import { describeOpponent } from '@/components/chat/parties';
import { Badge, type BadgeProps, Card, Icon, spacing, Text, Touchable } from '@/components/ui';
import { countDaysLeft, getDeadlineStatus } from '@/lib/deadline';
import { formatDate, formatDaysLeft } from '@/lib/format';
import type { Language } from '@/locales';
import { useLanguage } from '@/locales/useLanguage';
import { useFirmCaseStore, useTodayStore } from '@/store';

function getProgressBadge(
  t: TFunction,
  language: Language,
  { outcome, claimFiledDate, deadlineDate }: FirmCase,
  today: string,
): BadgeProps {
  if (outcome) return { icon: 'archive', label: t(`lawyer.outcomes.${outcome}.label`) };
  if (claimFiledDate) return { icon: 'check', tone: 'primary', label: t('deadline.claimFiled') };
  const daysLeft = countDaysLeft(deadlineDate, today);
  return {
    icon: 'clock',
    tone: getDeadlineStatus(daysLeft) === 'open' ? 'primary' : 'danger',
    label: `${formatDaysLeft(t, daysLeft)} · ${formatDate(deadlineDate, language, 'short')}`,
  };
}

export const FirmCaseCard = memo(function FirmCaseCard({ firmCase }: { firmCase: FirmCase }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTodayStore((state) => state.today);
  const storeFirmCase = useFirmCaseStore((state) => state.storeFirmCase);
  const { id, clientName, employerName, reference, acceptedByName, unreadCount } = firmCase;

  const opponent = describeOpponent(t, employerName);
  const badges = [getProgressBadge(t, language, firmCase, today)];
  if (firmCase.status === 'accepted' && !firmCase.conflictClearedAt) {
    badges.push({ icon: 'shield', tone: 'issue', label: t('mandates.conflictPending') });
  }
  if (unreadCount > 0) {
    const label = t('mandates.unreadCount', { count: unreadCount });
    badges.push({ icon: 'message-circle', tone: 'accent', label });
  }

  function handlePress() {
    storeFirmCase(firmCase);
    openCase(id, unreadCount > 0 ? 'chat' : 'result');
  }

  return (
    <Touchable
      aria-label={[clientName, opponent, ...badges.map(({ label }) => label)].join(', ')}
      onPress={handlePress}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="section" style={styles.name}>
              {clientName}
            </Text>
            <Text variant="small" color="textMuted">
              {opponent}
            </Text>
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </View>
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.icon} {...badge} />
          ))}
        </View>
        <Text variant="caption" color="textMuted">
          {[reference, acceptedByName].filter(Boolean).join(' · ')}
        </Text>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  name: { lineHeight: 26 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
