import { useTranslation } from 'react-i18next';

import { translateError } from '@/locales/translateError';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { useAsyncAction } from './useAsyncAction';

interface ActionDialogProps extends Omit<
  ConfirmDialogProps,
  'onConfirm' | 'onCancel' | 'isLoading' | 'error'
> {
  onConfirm: () => Promise<unknown>;
  /** Called on cancellation, and once `onConfirm` has succeeded. */
  onClose: () => void;
}

/** A `ConfirmDialog` that stays open while its action runs, and shows the action's failure. */
export function ActionDialog({ onConfirm, onClose, ...dialogProps }: ActionDialogProps) {
  const { t } = useTranslation();
  const { run, isPending, error, clearError } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isPending}
      error={error ? translateError(t, error) : undefined}
      onConfirm={run}
      onCancel={() => {
        clearError();
        onClose();
      }}
    />
  );
}
