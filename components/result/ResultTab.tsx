import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { AnalysisStatus } from '@/components/analysing/AnalysisStatus';
import { openCorrection, openFacts } from '@/components/case/routes';
import { UnreadFactsNotice } from '@/components/correction/UnreadFactsNotice';
import { useCanCorrect } from '@/components/correction/useCanCorrect';
import { SelfFilingOffer } from '@/components/filing/SelfFilingOffer';
import { HandoverButton } from '@/components/handover/HandoverButton';
import { HandoverStatusCard } from '@/components/handover/HandoverStatusCard';
import { CaseReminderPrompt } from '@/components/reminders/CaseReminderPrompt';
import { NextSteps } from '@/components/steps/NextSteps';
import { CaseCalendarNotice } from '@/components/steps/OutdatedCalendarNotice';
import { Button, ErrorNotice, Footnote, Notice, ScreenBody } from '@/components/ui';
import { isCaseFinished } from '@/lib/cases';
import { useCaseStore, useConnectionStore } from '@/store';

import { EstimateCard } from './EstimateCard';
import { AttackPointSection, CheckSection } from './FindingSections';
import { OtherDocumentCard } from './OtherDocumentCard';
import { ReceivedDateQuestion } from './ReceivedDateQuestion';
import { ResultDeadline } from './ResultDeadline';
import { ResultDetails } from './ResultDetails';

interface ResultTabProps {
  caseView: CaseView;
  onDelete: () => void;
}

export function ResultTab({ caseView, onDelete }: ResultTabProps) {
  const { t } = useTranslation();
  const loadCase = useCaseStore((state) => state.loadCase);
  const { id, analysis, omittedPageCount } = caseView;
  const isOnline = useConnectionStore((state) => state.isOnline);
  const loadError = useCaseStore((state) => state.errorsByCaseId[id]);
  const canAddSalary = useCanCorrect(caseView) && caseView.monthlyGross === null;
  const isFinished = isCaseFinished(caseView);

  const footer = (
    <>
      <HandoverButton caseView={caseView} />
      <Footnote>{t('result.shortDisclaimer')}</Footnote>
    </>
  );

  return (
    <ScreenBody footer={footer} isFooterRaised onRefresh={() => loadCase(id)}>
      {isOnline && <ErrorNotice error={loadError} onRetry={() => loadCase(id)} />}
      <AnalysisStatus caseView={caseView} />
      <OtherDocumentCard caseView={caseView} />
      {isFinished && <HandoverStatusCard caseView={caseView} />}
      <ResultDeadline caseView={caseView} />
      <ReceivedDateQuestion caseView={caseView} />
      <SelfFilingOffer caseView={caseView} />
      <CaseCalendarNotice caseView={caseView} />
      {!isFinished && <HandoverStatusCard caseView={caseView} />}
      {omittedPageCount > 0 && (
        <Notice tone="unclear" message={t('result.omittedPages', { count: omittedPageCount })} />
      )}
      {analysis ? (
        <>
          {caseView.status !== 'closed' && (
            <UnreadFactsNotice analysis={analysis} onReview={() => openFacts(id)} />
          )}
          <EstimateCard
            analysis={analysis}
            onAddSalary={canAddSalary ? () => openCorrection(id, 'workplace') : undefined}
          />
          <AttackPointSection caseId={id} analysis={analysis} title={t('result.attackPoints')} />
        </>
      ) : (
        caseView.handover && (
          <Notice title={t('result.noAnalysisTitle')} message={t('result.noAnalysisMessage')} />
        )
      )}
      <CaseReminderPrompt caseView={caseView} />
      <NextSteps caseView={caseView} isCompact />
      {analysis && <CheckSection caseId={id} analysis={analysis} />}
      <ResultDetails caseView={caseView} />
      {analysis && <Footnote>{analysis.disclaimer}</Footnote>}
      <Button
        label={t('caseScreen.delete')}
        icon="trash-2"
        variant="dangerText"
        onPress={onDelete}
      />
    </ScreenBody>
  );
}
