import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useAsyncAction } from '@/components/ui';
import { translateError } from '@/locales/translateError';
import { useDraftStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

interface DiscardDraftDialogProps {
  draft: Draft;
  isOpen: boolean;
  onClose: () => void;
  onDiscarded: () => void;
}

export function DiscardDraftDialog({
  draft,
  isOpen,
  onClose,
  onDiscarded,
}: DiscardDraftDialogProps) {
  const { t } = useTranslation();
  const discardDraft = useDraftStore((state) => state.discardDraft);
  const topic = draft.values ? 'discard' : 'discardRescan';

  const { run, isPending, error, clearError } = useAsyncAction(async () => {
    await discardDraft(draft.id);
    onClose();
    onDiscarded();
  });

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t(`drafts.${topic}.title`)}
      message={t(`drafts.${topic}.message`)}
      confirmLabel={t('drafts.confirmDiscard')}
      isDestructive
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
