import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { ListGroup, ListRow } from '@/components/ui';

/** Lists what the region's firms see, and what the accepting firm sees. */
export function VisibilitySummary({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { analysis, pages, specialProtections, handover } = caseView;
  const hasChecks = analysis !== null && analysis.checks.length > 0;
  const protections = specialProtections.map((item) => t(`details.protections.${item}.label`));

  const poolItems = [
    t('handover.pool.deadline'),
    t('handover.pool.region'),
    hasChecks ? t('handover.pool.checks') : t('handover.pool.noChecks'),
    analysis?.severanceMin && t('handover.pool.severance'),
  ];
  const firmItems = [
    t('handover.firm.contact'),
    t('handover.firm.pages', { count: pages.length }),
    // A second handover copies no chat and no attachment.
    !handover && t('handover.firm.attachments'),
    t('handover.firm.answers'),
    protections.length > 0 &&
      t('handover.firm.protections', { protections: protections.join(', ') }),
    analysis && t('handover.firm.analysis'),
    t('handover.firm.note'),
  ];
  const joinItems = (items: unknown[]) => `${items.filter(Boolean).join(', ')}.`;

  return (
    <ListGroup>
      <ListRow
        icon="eye"
        title={t('handover.pool.title')}
        subtitle={`${joinItems(poolItems)} ${t('handover.pool.anonymous')}`}
      />
      <ListRow
        icon="unlock"
        tone="primary"
        title={t('handover.firm.title')}
        subtitle={[joinItems(firmItems), handover && t('handover.firm.noEarlierChat')]
          .filter(Boolean)
          .join(' ')}
      />
    </ListGroup>
  );
}
