import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import { ActionDialog, useToast } from '@/components/ui';
import { useHandoverStore } from '@/store';

interface WithdrawDialogProps {
  caseId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function WithdrawDialog({ caseId, isOpen, onClose }: WithdrawDialogProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const withdrawHandover = useHandoverStore((state) => state.withdrawHandover);

  async function confirmWithdrawal() {
    try {
      await withdrawHandover(caseId);
      showToast(t('handover.withdrawal.done'));
    } catch (error) {
      if (toApiError(error).code !== 'invalid_state') throw error;
      showToast(t('handover.withdrawal.tooLate'), 'info');
    }
  }

  return (
    <ActionDialog
      isOpen={isOpen}
      title={t('handover.withdrawal.title')}
      message={t('handover.withdrawal.message')}
      confirmLabel={t('handover.withdrawal.confirm')}
      onConfirm={confirmWithdrawal}
      onClose={onClose}
    />
  );
}
