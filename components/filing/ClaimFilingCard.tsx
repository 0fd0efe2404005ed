import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { ListGroup, ListRow } from '@/components/ui';

import { ClaimFilingSheet } from './ClaimFilingSheet';

/** Lets the owner, or the firm that holds the case, record the claim's arrival at the court. */
export function ClaimFilingCard({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const state = caseView.claimFiledDate ? 'recorded' : 'open';
  return (
    <>
      <ListGroup>
        <ListRow
          icon={caseView.claimFiledDate ? 'edit-3' : 'check-square'}
          title={t(`filing.record.${state}.title`)}
          subtitle={t(`filing.record.${state}.subtitle`)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <ClaimFilingSheet caseView={caseView} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
