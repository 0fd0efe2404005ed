import { Redirect, useLocalSearchParams } from 'expo-router';

import type { CaseView } from '@/api/generated';
import { CaseLoader } from '@/components/case/CaseLoader';
import { AnswerCorrection } from '@/components/correction/AnswerCorrection';
import { isAnswerTopic } from '@/components/correction/answerTopics';
import { FactCorrection } from '@/components/correction/FactCorrection';
import { findFactTopic } from '@/components/correction/factCorrections';
import { useCanCorrect } from '@/components/correction/useCanCorrect';

export default function CorrectionScreen() {
  const { caseId, topic } = useLocalSearchParams<{ caseId: string; topic: string }>();
  return (
    <CaseLoader caseId={caseId}>
      {(caseView) => <Correction caseView={caseView} topicCode={topic} />}
    </CaseLoader>
  );
}

function Correction({ caseView, topicCode }: { caseView: CaseView; topicCode: string }) {
  const canCorrect = useCanCorrect(caseView);
  const factTopic = findFactTopic(topicCode);
  const { id, analysis } = caseView;

  if (canCorrect && isAnswerTopic(topicCode))
    return <AnswerCorrection caseView={caseView} topic={topicCode} />;
  if (canCorrect && analysis && factTopic)
    return <FactCorrection caseView={caseView} analysis={analysis} topic={factTopic} />;
  return <Redirect href={{ pathname: '/cases/[caseId]/facts', params: { caseId: id } }} />;
}
