import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { Notice } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

/** The outcome of a closed case, for the firm. Empty for an open case. */
export function ClosingNotice({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { outcome, closedAt } = caseView.handover ?? {};
  if (!outcome || !closedAt) return null;
  return (
    <Notice
      icon="archive"
      title={t(`lawyer.outcomes.${outcome}.label`)}
      message={t('lawyer.file.closedOn', {
        date: formatDate(closedAt, language),
        deadline: formatDate(caseView.deadlineDate, language),
      })}
    />
  );
}
