import type { ReactNode } from 'react';

import { DraftScreen } from '@/components/drafts/DraftScreen';
import { useDraftPhase } from '@/components/drafts/useDraftPhase';
import { useCaseStore, useDraftStore } from '@/store';
import { useDraft, useNewCaseDrafts } from '@/store/drafts/hooks';

import { AnalysisProgress } from './AnalysisProgress';
import { useAnalysisPolling } from './useAnalysisPolling';

/** Shows a case's unsent draft, upload or running analysis, and otherwise `children`. */
export function AnalysisGate({ caseId, children }: { caseId: string; children: ReactNode }) {
  const caseView = useCaseStore((state) => state.casesById[caseId]);
  const draft = useDraft(caseId);
  const phase = useDraftPhase(draft);
  const uploadProgress = useDraftStore((state) => state.uploadsById[caseId]?.progress);
  const isNewCase = useNewCaseDrafts().includes(draft);
  const isAnalysing = useAnalysisPolling(caseId);

  if (caseView?.handover) return children;
  if (phase === 'uploading') {
    return (
      <AnalysisProgress
        stage="uploading"
        uploadProgress={uploadProgress}
        pageCount={draft.pages.length}
        deadlineDate={draft.deadlineDate ?? caseView?.deadlineDate}
      />
    );
  }
  if (isNewCase) return <DraftScreen draft={draft} phase={phase} />;
  if (caseView && isAnalysing) {
    return (
      <AnalysisProgress
        stage={caseView.analysisStage ?? 'queued'}
        pageCount={caseView.pages.length}
        deadlineDate={caseView.deadlineDate}
      />
    );
  }
  return children;
}
