import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { Button } from '@/components/ui';
import { canHandOver } from '@/lib/handover';

import { HandoverSheet } from './HandoverSheet';

/** Opens the handover sheet. Empty unless the case can be handed over. */
export function HandoverButton({ caseView }: { caseView: CaseView }) {
  return canHandOver(caseView) ? <SheetButton caseView={caseView} /> : null;
}

function SheetButton({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t(caseView.handover ? 'handover.again' : 'handover.title')}
        onPress={() => setIsOpen(true)}
      />
      <HandoverSheet caseView={caseView} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
