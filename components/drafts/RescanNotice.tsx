import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { Notice } from '@/components/ui';
import type { Draft } from '@/store/drafts/draft';

import { describeRefusal } from './describeRefusal';
import { useEditDraft } from './useEditDraft';

function getTopic({ status, handover }: CaseView, draft: Draft) {
  const isSubmitted = draft.status.kind === 'submitted';
  if (status === 'closed') return 'closed';
  if (handover) return isSubmitted ? 'attaching' : 'unattached';
  return isSubmitted ? 'waiting' : 'unsent';
}

/** Tells a stored case's owner about changed pages that are still on the phone. */
export function RescanNotice({ caseView, draft }: { caseView: CaseView; draft: Draft }) {
  const { t } = useTranslation();
  const editDraft = useEditDraft(draft);
  const topic = getTopic(caseView, draft);
  const refusal = topic === 'closed' ? null : describeRefusal(t, draft);
  return (
    <Notice
      tone={refusal ? 'danger' : 'unclear'}
      icon={refusal ? undefined : 'upload-cloud'}
      message={refusal ?? t(`drafts.rescan.${topic}`)}
      action={{ label: t('drafts.rescan.open'), onPress: editDraft }}
    />
  );
}
