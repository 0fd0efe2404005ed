import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { AnalysisGate } from '@/components/analysing/AnalysisGate';
import { CaseLoader } from '@/components/case/CaseLoader';
import { CaseMenu } from '@/components/case/CaseMenu';
import { DeleteCaseDialog } from '@/components/case/DeleteCaseDialog';
import type { CaseTab } from '@/components/case/routes';
import { ChatTab } from '@/components/chat/ChatTab';
import { DocumentsTab } from '@/components/documents/DocumentsTab';
import { ResultTab } from '@/components/result/ResultTab';
import { Header, ScreenFrame, SegmentedControl, type SegmentOption } from '@/components/ui';

export default function CaseScreen() {
  const { caseId, tab } = useLocalSearchParams<{ caseId: string; tab?: string }>();
  return (
    <AnalysisGate caseId={caseId}>
      <CaseLoader caseId={caseId}>
        {(caseView) => <CaseTabs caseView={caseView} requestedTab={tab} />}
      </CaseLoader>
    </AnalysisGate>
  );
}

function CaseTabs({ caseView, requestedTab }: { caseView: CaseView; requestedTab?: string }) {
  const { t } = useTranslation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const openDeleteDialog = () => setIsDeleteOpen(true);

  const tabs: SegmentOption<CaseTab>[] = [
    { value: 'result', label: t('caseScreen.tabs.result') },
    { value: 'chat', label: t('caseScreen.tabs.chat'), count: caseView.unreadCount },
    { value: 'documents', label: t('caseScreen.tabs.documents') },
  ];
  const tab = tabs.find(({ value }) => value === requestedTab)?.value ?? 'result';

  const header = (
    <Header
      title={caseView.employerName ?? t('caseScreen.untitled')}
      action={<CaseMenu caseView={caseView} onDelete={openDeleteDialog} />}
    >
      <SegmentedControl
        kind="tabs"
        label={t('caseScreen.tabs.label')}
        options={tabs}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
    </Header>
  );

  return (
    <ScreenFrame header={header}>
      {tab === 'result' && <ResultTab caseView={caseView} onDelete={openDeleteDialog} />}
      {tab === 'chat' && caseView.handover?.acceptedAt && <ChatTab caseView={caseView} />}
      {tab === 'documents' && <DocumentsTab caseView={caseView} />}
      <DeleteCaseDialog
        caseView={caseView}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
      />
    </ScreenFrame>
  );
}
