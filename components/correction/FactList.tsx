import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseAnalysis } from '@/api/generated';
import { ListGroup, ListRow } from '@/components/ui';

import { isTopicCorrected } from './factCorrections';
import { FactRow } from './FactRow';
import { DISMISSAL_TOPICS, type FactTopic, FLAG_TOPICS, GENERAL_TOPICS } from './factTopics';

interface FactListProps {
  caseId: string;
  analysis: CaseAnalysis;
  canCorrect: boolean;
}

/** The facts of the letter. Circumstances that it does not mention are one tap away. */
export function FactList(props: FactListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { analysis } = props;
  const renderRow = (topic: FactTopic) => <FactRow key={topic.code} topic={topic} {...props} />;
  if (analysis.facts.documentKind !== 'dismissal') {
    return <ListGroup>{GENERAL_TOPICS.map(renderRow)}</ListGroup>;
  }

  const presentFlags = FLAG_TOPICS.filter(
    (topic) => topic.getChoiceCode(analysis.facts) === 'yes' || isTopicCorrected(topic, analysis),
  );
  const absentFlags = FLAG_TOPICS.filter((topic) => !presentFlags.includes(topic));
  return (
    <ListGroup>
      {[...GENERAL_TOPICS, ...DISMISSAL_TOPICS, ...presentFlags].map(renderRow)}
      {absentFlags.length > 0 && (
        <ListRow
          title={t('facts.absentFlags', { count: absentFlags.length })}
          titleColor="primary"
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && absentFlags.map(renderRow)}
    </ListGroup>
  );
}
