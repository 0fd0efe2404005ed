import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { Button, ErrorNotice, Footnote, Notice, Sheet } from '@/components/ui';

import { ConsentField, HandoverFields } from './HandoverFields';
import { useHandoverForm } from './useHandoverForm';
import { VisibilitySummary } from './VisibilitySummary';

interface HandoverSheetProps {
  caseView: CaseView;
  isOpen: boolean;
  onClose: () => void;
}

export function HandoverSheet({ isOpen, ...props }: HandoverSheetProps) {
  // Each opening starts a form from the saved texts, with the consent unticked.
  return isOpen ? <OpenHandoverSheet {...props} /> : null;
}

function OpenHandoverSheet({ caseView, onClose }: Omit<HandoverSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const { control, hasRescan, submitForm, isPending, error } = useHandoverForm(caseView, onClose);
  return (
    <Sheet isOpen onClose={onClose} title={t('handover.title')}>
      <VisibilitySummary caseView={caseView} />
      {hasRescan && <Notice tone="issue" message={t('drafts.rescan.beforeHandover')} />}
      <HandoverFields caseId={caseView.id} control={control} />
      <Notice title={t('handover.costsTitle')} message={t('handover.costs')} />
      <ConsentField control={control} />
      <ErrorNotice error={error} />
      <Button label={t('handover.submit')} isLoading={isPending} onPress={submitForm} />
      {!caseView.claimFiledDate && <Footnote icon="clock">{t('handover.deadlineRuns')}</Footnote>}
    </Sheet>
  );
}
