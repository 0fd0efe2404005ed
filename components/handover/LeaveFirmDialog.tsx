import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { ActionDialog, useToast } from '@/components/ui';
import { useHandoverStore } from '@/store';

interface LeaveFirmDialogProps {
  caseView: CaseView;
  isOpen: boolean;
  onClose: () => void;
}

export function LeaveFirmDialog({ caseView, isOpen, onClose }: LeaveFirmDialogProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const leaveFirm = useHandoverStore((state) => state.leaveFirm);

  async function confirmLeaving() {
    await leaveFirm(caseView.id);
    showToast(t('handover.leaving.done'));
  }

  return (
    <ActionDialog
      isOpen={isOpen}
      isDestructive
      title={t('handover.leaving.title')}
      message={t('handover.leaving.message', { firmName: caseView.handover?.firmName })}
      confirmLabel={t('handover.leaving.confirm')}
      onConfirm={confirmLeaving}
      onClose={onClose}
    />
  );
}
