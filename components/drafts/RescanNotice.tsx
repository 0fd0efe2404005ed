import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Draft } from '@/store/drafts/draft';

import { describeRefusal } from './describeRefusal';
import { useEditDraft } from './useEditDraft';

/** Tells a stored case's owner about changed pages that are still on the phone. */
export function RescanNotice({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const editDraft = useEditDraft(draft);
  const refusal = describeRefusal(t, draft);
  const isSubmitted = draft.status.kind === 'submitted';
  return (
    <Notice
      tone={refusal ? 'danger' : 'unclear'}
      icon={refusal ? undefined : 'upload-cloud'}
      message={refusal ?? t(isSubmitted ? 'drafts.rescan.waiting' : 'drafts.rescan.unsent')}
      action={{ label: t('drafts.rescan.open'), onPress: editDraft }}
    />
  );
}
