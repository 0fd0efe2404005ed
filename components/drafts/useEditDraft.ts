import { useTranslation } from 'react-i18next';

import { continueDraft } from '@/components/scan/routes';
import { useToast } from '@/components/ui';
import { translateError } from '@/locales/translateError';
import { useDraftStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

/** Returns the action that takes the draft out of the upload queue and opens it for editing. */
export function useEditDraft(draft: Draft): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const reopenDraft = useDraftStore((state) => state.reopenDraft);
  return () => {
    reopenDraft(draft.id).catch((error) => showToast(translateError(t, error), 'error'));
    continueDraft(draft);
  };
}
