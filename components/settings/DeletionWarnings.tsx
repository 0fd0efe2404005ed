import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { isDeadlineRunning } from '@/lib/cases';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useCaseStore, useDraftStore, useTodayStore } from '@/store';
import { listDraftDeadlines } from '@/store/drafts/selectors';

/** Tells an employee what goes on after the account is deleted: a deadline, or a firm's work. */
export function DeletionWarnings() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTodayStore((state) => state.today);
  const cases = Object.values(useCaseStore((state) => state.casesById));
  const draftsById = useDraftStore((state) => state.draftsById);

  const runningCases = cases.filter((item) => isDeadlineRunning(item, today));
  const [nextDeadlineDate] = [...runningCases, ...listDraftDeadlines(draftsById)]
    .map((item) => item.deadlineDate)
    .filter((deadlineDate) => deadlineDate >= today)
    .sort();

  return (
    <>
      {nextDeadlineDate && (
        <Notice
          tone="issue"
          icon="clock"
          title={t('settings.deletion.deadlineTitle')}
          message={t('settings.deletion.deadlineMessage', {
            date: formatDate(nextDeadlineDate, language),
          })}
        />
      )}
      {cases.some((item) => item.status === 'accepted') && (
        <Notice
          tone="unclear"
          icon="briefcase"
          title={t('settings.deletion.firmTitle')}
          message={t('settings.deletion.firmMessage')}
        />
      )}
    </>
  );
}
