import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { WarningCard } from '@/components/ui';
import { isDeadlineRunning } from '@/lib/cases';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useCalendarEntryStore, useTodayStore } from '@/store';
import { type Draft, getRunningDeadlineDate } from '@/store/drafts/draft';

import { useAddCalendarEntry } from './useAddCalendarEntry';

export function CaseCalendarNotice({ caseView }: { caseView: CaseView }) {
  const today = useTodayStore((state) => state.today);
  if (!isDeadlineRunning(caseView, today)) return null;
  return <OutdatedCalendarNotice caseId={caseView.id} deadlineDate={caseView.deadlineDate} />;
}

export function DraftCalendarNotice({ draft }: { draft: Draft }) {
  const today = useTodayStore((state) => state.today);
  const deadlineDate = getRunningDeadlineDate(draft, today);
  if (deadlineDate === null) return null;
  return <OutdatedCalendarNotice caseId={draft.id} deadlineDate={deadlineDate} />;
}

interface OutdatedCalendarNoticeProps {
  caseId: string;
  deadlineDate: string;
}

/**
 * Warns that the calendar may hold the deadline as it was before a correction. Adding the new entry does
 * not hide it: the owner still has to delete the old one, and Android does not report a cancellation.
 */
function OutdatedCalendarNotice({ caseId, deadlineDate }: OutdatedCalendarNoticeProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const addEntry = useAddCalendarEntry(caseId, deadlineDate);
  const dismissEntries = useCalendarEntryStore((state) => state.dismissOutdatedEntries);
  const entryDates = useCalendarEntryStore((state) => state.datesByCaseId[caseId]) ?? [];
  const outdatedDates = entryDates.filter((date) => date !== deadlineDate);
  if (outdatedDates.length === 0) return null;

  const message = t('steps.calendar.outdated.message', {
    oldDates: outdatedDates
      .map((date) => formatDate(date, language))
      .join(t('steps.calendar.outdated.dateSeparator')),
    date: formatDate(deadlineDate, language),
  });
  return (
    <WarningCard
      title={t('steps.calendar.outdated.title')}
      message={message}
      action={{ label: t('steps.calendar.outdated.add'), onPress: addEntry.run }}
      dismissAction={{
        label: t('steps.calendar.outdated.dismiss'),
        onPress: () => void dismissEntries(caseId, deadlineDate),
      }}
    />
  );
}
