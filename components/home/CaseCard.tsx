import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import { CaseBanner } from '@/components/case/CaseBanner';
import { openCase } from '@/components/case/routes';
import { Badge, Icon, spacing, Text, Touchable } from '@/components/ui';
import { countDaysLeft } from '@/lib/deadline';
import { formatDaysLeft } from '@/lib/format';
import { useTodayStore } from '@/store';

export function CaseCard({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const { id, status, unreadCount } = caseView;
  const title = caseView.employerName ?? t('caseScreen.untitled');
  const statusLabel = t(`home.status.${status}`);
  const unreadLabel = unreadCount > 0 ? t('home.unreadCount', { count: unreadCount }) : null;
  const deadlineLabel = caseView.claimFiledDate
    ? t('deadline.claimFiled')
    : formatDaysLeft(t, countDaysLeft(caseView.deadlineDate, today));

  const header = (
    <View style={styles.row}>
      <Text variant="strong" color="onBanner" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Badge label={statusLabel} tone="onBanner" />
    </View>
  );
  const footer = (
    <View style={styles.row}>
      <Text variant="label" color="onBanner" style={styles.action}>
        {unreadLabel ? t('home.openChat') : t(`home.action.${status}`)}
      </Text>
      {unreadLabel && <Badge label={unreadLabel} tone="accent" icon="message-circle" />}
      <Icon name="arrow-right" color="onBanner" />
    </View>
  );

  return (
    <Touchable
      aria-label={[title, deadlineLabel, statusLabel, unreadLabel].filter(Boolean).join(', ')}
      onPress={() => openCase(id, unreadLabel ? 'chat' : 'result')}
    >
      <CaseBanner caseView={caseView} header={header} footer={footer} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  action: { flexGrow: 1 },
});
