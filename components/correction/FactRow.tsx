import { useTranslation } from 'react-i18next';

import type { CaseAnalysis } from '@/api/generated';
import { openCorrection, openEvidence } from '@/components/case/routes';
import { listEvidence } from '@/components/result/findings';
import { ListRow } from '@/components/ui';

import { getSelection, isSameSelection, isTopicCorrected, listFactNames } from './factCorrections';
import type { FactTopic } from './factTopics';
import { useSelectionFormatter } from './useSelectionFormatter';

interface FactRowProps {
  caseId: string;
  analysis: CaseAnalysis;
  topic: FactTopic;
  canCorrect: boolean;
}

/** Opens the correction or, if the case is read-only, the passage where there is one. */
export function FactRow({ caseId, analysis, topic, canCorrect }: FactRowProps) {
  const { t } = useTranslation();
  const formatSelection = useSelectionFormatter();
  const selection = getSelection(topic, analysis.facts);
  const readSelection = getSelection(topic, analysis.readFacts);
  const isChanged = !isSameSelection(selection, readSelection);
  const hasEvidence = listEvidence(analysis, listFactNames(topic)).length > 0;
  const openTopic = canCorrect ? openCorrection : openEvidence;

  const lines = [formatSelection(selection)];
  if (isChanged) lines.push(t('facts.readAs', { value: formatSelection(readSelection) }));

  return (
    <ListRow
      title={t(`facts.topics.${topic.code}.label`)}
      subtitle={lines.join('\n')}
      badge={
        isTopicCorrected(topic, analysis)
          ? { label: t(isChanged ? 'facts.corrected' : 'facts.confirmed'), tone: 'unclear' }
          : undefined
      }
      isBadgeBesideTitle
      onPress={canCorrect || hasEvidence ? () => openTopic(caseId, topic.code) : undefined}
    />
  );
}
