import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import { ConfirmDialog, useAsyncAction, useToast } from '@/components/ui';
import { translateError } from '@/locales/translateError';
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

  const withdrawal = useAsyncAction(async () => {
    try {
      await withdrawHandover(caseId);
      showToast(t('handover.withdrawal.done'));
    } catch (error) {
      if (toApiError(error).code !== 'invalid_state') throw error;
      showToast(t('handover.withdrawal.tooLate'), 'info');
    }
    onClose();
  });

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('handover.withdrawal.title')}
      message={t('handover.withdrawal.message')}
      confirmLabel={t('handover.withdrawal.confirm')}
      isLoading={withdrawal.isPending}
      error={withdrawal.error ? translateError(t, withdrawal.error) : undefined}
      onConfirm={withdrawal.run}
      onCancel={() => {
        withdrawal.clearError();
        onClose();
      }}
    />
  );
}
