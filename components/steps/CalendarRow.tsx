import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

import { useAddCalendarEntry } from './useAddCalendarEntry';

export function CalendarRow({ caseId, deadlineDate }: { caseId: string; deadlineDate: string }) {
  const { t } = useTranslation();
  const addEntry = useAddCalendarEntry(caseId, deadlineDate);
  return (
    <ListRow
      icon="calendar"
      title={t('steps.calendar.title')}
      subtitle={t('steps.calendar.subtitle')}
      onPress={addEntry.run}
    />
  );
}
