import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { RescanNotice } from '@/components/drafts/RescanNotice';
import { useConnectionStore, useDraftStore, useSessionStore } from '@/store';

import { RescanPrompt } from './RescanPrompt';
import { StatusSummary } from './StatusSummary';
import { UnreadablePages } from './UnreadablePages';

/** What keeps the owner's case from a complete result, and what to do about it. */
export function AnalysisStatus({ caseView }: { caseView: CaseView }) {
  const draft = useDraftStore((state) => state.draftsById[caseView.id]);
  const { status } = caseView;
  const needsAnalysis = status === 'draft' || status === 'analysis_failed';
  return (
    <>
      {status === 'analysing' && <DelayedSummary />}
      {needsAnalysis && <MissingAnalysisSummary caseView={caseView} />}
      {draft && <RescanNotice caseView={caseView} draft={draft} />}
      {!draft && needsAnalysis && <RescanPrompt caseView={caseView} />}
      {!draft && status === 'analysed' && <UnreadablePages caseView={caseView} />}
    </>
  );
}

function DelayedSummary() {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isEmailOn = useSessionStore((state) => state.account?.hasEmailNotifications);
  const topic = isEmailOn ? 'delayed' : 'delayedWithoutEmail';
  return (
    <StatusSummary
      icon="clock"
      tone="unclear"
      title={t(`analysing.${topic}.title`)}
      message={t(isOnline ? `analysing.${topic}.message` : 'analysing.offline')}
    />
  );
}

function MissingAnalysisSummary({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const isUnfinished = caseView.status === 'draft';
  const failure = caseView.pages.some(({ problem }) => problem) ? 'unreadable' : 'failed';
  const topic = isUnfinished ? 'unfinished' : failure;
  return (
    <StatusSummary
      icon={isUnfinished ? 'upload-cloud' : 'alert-triangle'}
      tone={isUnfinished ? 'primary' : 'issue'}
      title={t(`analysing.${topic}.title`)}
      message={t(`analysing.${topic}.message`)}
    />
  );
}
