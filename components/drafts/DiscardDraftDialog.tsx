import { useTranslation } from 'react-i18next';

import { ActionDialog } from '@/components/ui';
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

  return (
    <ActionDialog
      isOpen={isOpen}
      title={t(`drafts.${topic}.title`)}
      message={t(`drafts.${topic}.message`)}
      confirmLabel={t('drafts.confirmDiscard')}
      isDestructive
      onConfirm={() => discardDraft(draft.id).then(onDiscarded)}
      onClose={onClose}
    />
  );
}
