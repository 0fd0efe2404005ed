import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import {
  Badge,
  IconTile,
  spacing,
  Text,
  useIsLargeText,
  useIsShortScreen,
  useTheme,
} from '@/components/ui';
import { countDaysLeft, getDeadlineStatus } from '@/lib/deadline';
import { formatDate, formatDaysLeft } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useTodayStore } from '@/store';

import { getAuthorName, useOwnRole } from './parties';

/** Names the other party, beside the filing deadline. */
export function ChatHeader({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isClient = useOwnRole() === 'employee';
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const isOpen = caseView.status === 'accepted';
  return (
    <View style={[styles.header, { borderBottomColor: colors.border }]}>
      {!isShortScreen && !isLargeText && (
        <IconTile icon={isClient ? 'briefcase' : 'user'} tone="primary" />
      )}
      <View style={styles.content}>
        <Text variant="strong" numberOfLines={1}>
          {getAuthorName(t, caseView, isClient ? 'lawyer' : 'employee', null)}
        </Text>
        <View style={styles.details}>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {isClient ? t(isOpen ? 'chat.verifiedFirm' : 'chat.firm') : t('chat.client')}
          </Text>
          {isOpen && <CountdownChip caseView={caseView} />}
        </View>
      </View>
    </View>
  );
}

function CountdownChip({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { deadlineDate, claimFiledDate } = caseView;
  const daysLeft = useTodayStore(({ today }) => countDaysLeft(deadlineDate, today));
  if (claimFiledDate) return <Badge tone="primary" icon="check" label={t('chat.claimFiled')} />;

  const remaining =
    daysLeft > 0 ? t('deadline.dayCount', { count: daysLeft }) : formatDaysLeft(t, daysLeft);
  const label = `${formatDate(deadlineDate, language, 'short')} · ${remaining}`;
  return getDeadlineStatus(daysLeft) === 'open' ? (
    <Badge label={label} />
  ) : (
    <Badge label={label} tone="danger" icon="clock" />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
  content: { flex: 1 },
  details: {
    justifyContent: 'space-between',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
