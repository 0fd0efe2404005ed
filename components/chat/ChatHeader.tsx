import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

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
import { canHandOver } from '@/lib/handover';
import { useLanguage } from '@/locales/useLanguage';
import { useTodayStore } from '@/store';

import { describeOpponent, getAuthorName, useOwnRole } from './parties';

/** Names the firm to the client and the matter to the firm, beside the filing deadline. */
export function ChatHeader({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isClient = useOwnRole() === 'employee';
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const isCompact = isLargeText || isShortScreen;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // With the keyboard too, the header would leave no room for a message.
  if (isCompact && isKeyboardVisible) return null;

  const { status, employerName, reference } = caseView;
  const isOpen = status === 'accepted';
  const [title, subtitle] = isClient
    ? [getAuthorName(t, caseView, 'lawyer', null), t(isOpen ? 'chat.verifiedFirm' : 'chat.firm')]
    : [describeOpponent(t, employerName), t('caseScreen.menuTitle', { reference })];
  return (
    <View style={[styles.header, { borderBottomColor: colors.border }]}>
      {!isCompact && <IconTile icon="briefcase" tone="primary" />}
      <View style={styles.content}>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <View style={styles.details}>
          {!isLargeText && (
            <Text variant="small" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          {(isOpen || (isClient && canHandOver(caseView))) && <CountdownChip caseView={caseView} />}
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
  content: { flex: 1, gap: 2 },
  details: {
    justifyContent: 'space-between',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
