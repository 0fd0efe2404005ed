import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { AnalysisGate } from '@/components/analysing/AnalysisGate';
import { CaseLoader } from '@/components/case/CaseLoader';
import { CaseMenu } from '@/components/case/CaseMenu';
import { CaseTabFrame } from '@/components/case/CaseTabFrame';
import { DeleteCaseDialog } from '@/components/case/DeleteCaseDialog';
import { type CaseTab, parseCaseTab } from '@/components/case/routes';
import { DocumentsTab } from '@/components/documents/DocumentsTab';
import { OwnerChatTab } from '@/components/handover/OwnerChatTab';
import { LawyerCase } from '@/components/lawyer/case/LawyerCase';
import { ResultTab } from '@/components/result/ResultTab';
import { useSessionStore } from '@/store';

export default function CaseScreen() {
  const { caseId, tab } = useLocalSearchParams<{ caseId: string; tab?: string }>();
  const isLawyer = useSessionStore((state) => state.account?.role === 'lawyer');
  if (isLawyer) return <LawyerCase caseId={caseId} tab={parseCaseTab(tab)} />;
  return (
    <AnalysisGate caseId={caseId}>
      <CaseLoader caseId={caseId}>
        {(caseView) => <CaseTabs caseView={caseView} tab={parseCaseTab(tab)} />}
      </CaseLoader>
    </AnalysisGate>
  );
}

function CaseTabs({ caseView, tab }: { caseView: CaseView; tab: CaseTab }) {
  const { t } = useTranslation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const openDeleteDialog = () => setIsDeleteOpen(true);

  return (
    <CaseTabFrame
      title={caseView.employerName ?? t('caseScreen.untitled')}
      menu={<CaseMenu caseView={caseView} onDelete={openDeleteDialog} />}
      resultLabel={t('caseScreen.tabs.result')}
      unreadCount={caseView.unreadCount}
      tab={tab}
    >
      {tab === 'result' && <ResultTab caseView={caseView} onDelete={openDeleteDialog} />}
      {tab === 'chat' && <OwnerChatTab caseView={caseView} />}
      {tab === 'documents' && <DocumentsTab caseView={caseView} />}
      <DeleteCaseDialog
        caseView={caseView}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
      />
    </CaseTabFrame>
  );
}
