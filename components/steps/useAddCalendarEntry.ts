import { useTranslation } from 'react-i18next';

import { useAsyncAction, useToast } from '@/components/ui';
import { useAdapters } from '@/lib/adapters/context';
import { trackSystemActivity } from '@/lib/systemActivity';
import { translateError } from '@/locales/translateError';
import { useCalendarEntryStore } from '@/store';

/** The entry names neither the person nor the employer, since a calendar may be shared. */
export function useAddCalendarEntry(caseId: string, deadlineDate: string) {
  const { t } = useTranslation();
  const { calendar } = useAdapters();
  const showToast = useToast();
  const recordEntry = useCalendarEntryStore((state) => state.recordEntry);

  return useAsyncAction(async () => {
    const event = {
      title: t('steps.calendar.eventTitle'),
      notes: t('steps.calendar.eventNotes'),
      date: deadlineDate,
    };
    try {
      const result = await trackSystemActivity(calendar.openEventDialog(event));
      if (result === 'denied') showToast(t('steps.calendar.denied'), 'error');
      if (result === 'possiblySaved') await recordEntry(caseId, deadlineDate);
    } catch (error) {
      showToast(translateError(t, error), 'error');
    }
  });
}
