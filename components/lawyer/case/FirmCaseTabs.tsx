import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { CaseTabFrame } from '@/components/case/CaseTabFrame';
import type { CaseTab } from '@/components/case/routes';
import { ChatTab } from '@/components/chat/ChatTab';
import { DocumentsTab } from '@/components/documents/DocumentsTab';

import { ClosingNotice } from './ClosingNotice';
import { FileTab } from './FileTab';
import { FirmCaseMenu } from './FirmCaseMenu';

export function FirmCaseTabs({ caseView, tab }: { caseView: CaseView; tab: CaseTab }) {
  const { t } = useTranslation();
  return (
    <CaseTabFrame
      title={caseView.handover?.clientName ?? caseView.reference}
      menu={<FirmCaseMenu caseView={caseView} />}
      resultLabel={t('lawyer.tabs.file')}
      unreadCount={caseView.unreadCount}
      tab={tab}
    >
      {tab === 'result' && <FileTab caseView={caseView} />}
      {tab === 'chat' && (
        <ChatTab caseView={caseView} closedNotice={<ClosingNotice caseView={caseView} />} />
      )}
      {tab === 'documents' && <DocumentsTab caseView={caseView} />}
    </CaseTabFrame>
  );
}
