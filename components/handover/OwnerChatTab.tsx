import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openCase } from '@/components/case/routes';
import { ChatTab } from '@/components/chat/ChatTab';
import { Notice } from '@/components/ui';

import { HandoverButton } from './HandoverButton';
import { InvitationTab } from './InvitationTab';
import { WaitingTab } from './WaitingTab';

/** The owner's chat tab in each state of the handover. */
export function OwnerChatTab({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { handover } = caseView;
  if (!handover) return <InvitationTab caseView={caseView} />;
  if (!handover.acceptedAt) return <WaitingTab caseView={caseView} />;

  const { outcome, successorCaseId } = handover;
  const successorAction = successorCaseId
    ? { label: t('result.openSuccessor'), onPress: () => openCase(successorCaseId, 'chat') }
    : undefined;
  const closedNotice = outcome && (
    <>
      <Notice
        icon="lock"
        title={t(`handover.outcomes.${outcome}.title`)}
        message={t('handover.chatEnded')}
        action={successorAction}
      />
      <HandoverButton caseView={caseView} />
    </>
  );
  return <ChatTab caseView={caseView} closedNotice={closedNotice} />;
}
