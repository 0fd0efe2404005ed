import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { ANSWER_NAMES, getAnswerLabel } from '@/components/correction/answerLabels';
import { isTopicCorrected } from '@/components/correction/factCorrections';
import { FactRow } from '@/components/correction/FactRow';
import { FACT_TOPICS } from '@/components/correction/factTopics';
import { ListGroup, Notice, Section, Text } from '@/components/ui';
import { formatDate, formatTime } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

/** Says when the client last changed anything after the firm had accepted, and which answers. */
export function CorrectionNotice({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { analysis, correctedAt, correctedAnswerNames } = caseView;
  if (!correctedAt) return null;

  const time = { date: formatDate(correctedAt, language), time: formatTime(correctedAt) };
  const labels = ANSWER_NAMES.filter((name) => correctedAnswerNames.includes(name)).map((name) =>
    t('lawyer.file.quotedAnswer', { label: getAnswerLabel(t, name) }),
  );
  const hasCorrectedFacts = Boolean(analysis?.correctedFactNames.length);
  const sentences = [
    labels.length > 0 && t('lawyer.file.correctedAnswers', { answers: labels.join(', ') }),
    hasCorrectedFacts && t('lawyer.file.correctedFacts'),
    t('lawyer.file.correctedMessage'),
  ];
  return (
    <Notice
      tone="issue"
      icon="edit-3"
      title={t('lawyer.file.correctedOn', time)}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

/** The facts that the client has set, beside what was read in the letter. */
export function CorrectionSection({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { id, analysis, correctedAt } = caseView;
  if (!analysis) return null;
  const topics = FACT_TOPICS.filter((topic) => isTopicCorrected(topic, analysis));
  if (topics.length === 0) return null;

  return (
    <Section title={t('lawyer.file.corrections')}>
      {!correctedAt && (
        <Text variant="small" color="textMuted">
          {t('lawyer.file.correctedBeforeAcceptance')}
        </Text>
      )}
      <ListGroup>
        {topics.map((topic) => (
          <FactRow
            key={topic.code}
            caseId={id}
            analysis={analysis}
            topic={topic}
            canCorrect={false}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
