import { useTranslation } from 'react-i18next';

import type { CaseStep } from '@/api/generated';
import { findFilingKind, openFiling } from '@/components/filing/routes';
import { Button, ErrorNotice, playHaptic, useAsyncAction } from '@/components/ui';
import { useCaseStore } from '@/store';

import { StepSheet } from './StepSheet';

interface CaseStepSheetProps {
  caseId: string;
  step: CaseStep;
  onClose: () => void;
}

/** A step of a stored case, with its done mark and its document. */
export function CaseStepSheet({ caseId, step, onClose }: CaseStepSheetProps) {
  const { t } = useTranslation();
  const setStepCompletion = useCaseStore((state) => state.setStepCompletion);
  const filingKind = findFilingKind(step.code);
  const toggle = useAsyncAction(async () => {
    await setStepCompletion(caseId, step.code, !step.isDone);
    playHaptic('success');
    onClose();
  });

  function openDocument() {
    onClose();
    openFiling(caseId, filingKind);
  }

  return (
    <StepSheet step={step} onClose={onClose}>
      <ErrorNotice error={toggle.error} />
      {filingKind && (
        <Button label={t('steps.openDocument')} icon="file-text" onPress={openDocument} />
      )}
      <Button
        label={t(step.isDone ? 'steps.markOpen' : 'steps.markDone')}
        icon={step.isDone ? 'rotate-ccw' : 'check'}
        variant={filingKind || step.isDone ? 'secondary' : 'primary'}
        isLoading={toggle.isPending}
        onPress={toggle.run}
      />
    </StepSheet>
  );
}
