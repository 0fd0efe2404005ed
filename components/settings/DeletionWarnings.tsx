import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useCaseStore } from '@/store';

import { useNextDeadlineDate } from './useNextDeadlineDate';

/** Tells an employee what goes on after the account is deleted: a deadline, or a firm's work. */
export function DeletionWarnings() {
  const { t } = useTranslation();
  const language = useLanguage();
  const nextDeadlineDate = useNextDeadlineDate();
  const cases = Object.values(useCaseStore((state) => state.casesById));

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
