import { useTranslation } from 'react-i18next';

import { ListRow, useAsyncAction, useToast } from '@/components/ui';
import { useAdapters } from '@/lib/adapters/context';
import { trackSystemActivity } from '@/lib/systemActivity';
import { translateError } from '@/locales/translateError';

/** The entry names neither the person nor the employer, since a calendar may be shared. */
export function CalendarRow({ deadlineDate }: { deadlineDate: string }) {
  const { t } = useTranslation();
  const { calendar } = useAdapters();
  const showToast = useToast();

  const addEvent = useAsyncAction(async () => {
    const event = {
      title: t('steps.calendar.eventTitle'),
      notes: t('steps.calendar.eventNotes'),
      date: deadlineDate,
    };
    try {
      const isAllowed = await trackSystemActivity(calendar.openEventDialog(event));
      if (!isAllowed) showToast(t('steps.calendar.denied'), 'error');
    } catch (error) {
      showToast(translateError(t, error), 'error');
    }
  });

  return (
    <ListRow
      icon="calendar"
      title={t('steps.calendar.title')}
      subtitle={t('steps.calendar.subtitle')}
      onPress={addEvent.run}
    />
  );
}
