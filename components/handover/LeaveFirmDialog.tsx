import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { ConfirmDialog, useAsyncAction, useToast } from '@/components/ui';
import { translateError } from '@/locales/translateError';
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
  const leaving = useAsyncAction(async () => {
    await leaveFirm(caseView.id);
    onClose();
    showToast(t('handover.leaving.done'));
  });

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      title={t('handover.leaving.title')}
      message={t('handover.leaving.message', { firmName: caseView.handover?.firmName })}
      confirmLabel={t('handover.leaving.confirm')}
      isLoading={leaving.isPending}
      error={leaving.error ? translateError(t, leaving.error) : undefined}
      onConfirm={leaving.run}
      onCancel={() => {
        leaving.clearError();
        onClose();
      }}
    />
  );
}
