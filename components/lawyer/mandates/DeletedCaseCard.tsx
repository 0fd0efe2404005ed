import { useTranslation } from 'react-i18next';

import type { DeletedCase } from '@/api/generated';
import { Card, Heading, KeyValueRow } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

interface DeletedCaseCardProps {
  deletedCase: DeletedCase;
  title?: string;
}

/** All that the firm keeps of a deleted case. */
export function DeletedCaseCard({ deletedCase, title }: DeletedCaseCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { reference, acceptedAt, deadlineDate, deletedAt } = deletedCase;
  return (
    <Card>
      {title ? <Heading variant="strong">{title}</Heading> : null}
      <KeyValueRow label={t('lawyer.labels.reference')} value={reference} />
      <KeyValueRow
        label={t('lawyer.labels.deadline')}
        value={formatDate(deadlineDate, language, 'longWithWeekday')}
      />
      <KeyValueRow label={t('lawyer.labels.acceptedOn')} value={formatDate(acceptedAt, language)} />
      <KeyValueRow label={t('lawyer.labels.deletedOn')} value={formatDate(deletedAt, language)} />
    </Card>
  );
}
