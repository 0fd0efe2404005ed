import { useTranslation } from 'react-i18next';

import type { CaseAnalysis, ComparisonRow } from '@/api/generated';
import {
  findFactTopic,
  getSelection,
  isSameSelection,
  listFactNames,
} from '@/components/correction/factCorrections';
import { FACT_TOPICS, type FactTopic } from '@/components/correction/factTopics';
import { useSelectionFormatter } from '@/components/correction/useSelectionFormatter';
import { type Finding, getVerdict, VERDICT_STYLES } from '@/components/result/findings';
import type { IconName, Tone } from '@/components/ui';

export interface EvidenceSubject {
  title: string;
  headline: string;
  caption: string;
  icon: IconName;
  tone: Tone;
  factNames: string[];
  comparison: ComparisonRow[];
  /** Set for a finding. `correctionTopic` is missing if more than one topic may be the misread one. */
  finding?: { correctionTopic?: FactTopic };
}

function listTopics({ code, factNames }: Finding): FactTopic[] {
  // This check highlights the signature only to show who signed.
  const names = code === 'authority' ? ['powerOfAttorney', 'signerHasKnownRole'] : factNames;
  return FACT_TOPICS.filter((topic) => names.some((name) => name in topic.defaults));
}

/** Describes the check, attack point or fact topic whose code is `code`. */
export function useEvidenceSubject(
  analysis: CaseAnalysis | null,
  code: string,
): EvidenceSubject | undefined {
  const { t } = useTranslation();
  const formatSelection = useSelectionFormatter();
  if (!analysis) return undefined;
  const { facts, readFacts } = analysis;

  function listTopicRows(topic: FactTopic): ComparisonRow[] {
    return [
      {
        label: t(`facts.topics.${topic.code}.label`),
        value: formatSelection(getSelection(topic, facts)),
      },
    ];
  }

  /** The highlight stays where the letter was read, so a correction is shown beside it. */
  function listReadRows(topic: FactTopic): ComparisonRow[] {
    const readSelection = getSelection(topic, readFacts);
    if (isSameSelection(readSelection, getSelection(topic, facts))) return [];
    return [{ label: t('evidence.beforeCorrection'), value: formatSelection(readSelection) }];
  }

  const finding = [...analysis.checks, ...analysis.attackPoints].find((item) => item.code === code);
  if (finding) {
    const topics = listTopics(finding);
    const comparison = 'comparison' in finding ? finding.comparison : [];
    return {
      ...VERDICT_STYLES[getVerdict(finding)],
      title: finding.title,
      headline: finding.summary,
      caption: finding.legalReference,
      factNames: finding.factNames,
      comparison: [
        ...(comparison.length > 0 ? comparison : topics.flatMap(listTopicRows)),
        ...topics.flatMap(listReadRows),
      ],
      finding: { correctionTopic: topics.length === 1 ? topics[0] : undefined },
    };
  }

  const topic = findFactTopic(code);
  if (!topic) return undefined;
  const label = t(`facts.topics.${topic.code}.label`);
  return {
    icon: 'file-text',
    tone: 'neutral',
    title: label,
    headline: formatSelection(getSelection(topic, facts)),
    caption: label,
    factNames: listFactNames(topic),
    comparison: listReadRows(topic),
  };
}
