import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { isTopicCorrected } from '@/components/correction/factCorrections';
import { FactRow } from '@/components/correction/FactRow';
import { FACT_TOPICS } from '@/components/correction/factTopics';
import { ListGroup, Notice, Section, Text } from '@/components/ui';
import { formatDate, formatTime } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

/** Says when the client last changed an answer or a fact after the firm had accepted. */
export function CorrectionNotice({ correctedAt }: { correctedAt: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const time = { date: formatDate(correctedAt, language), time: formatTime(correctedAt) };
  return (
    <Notice
      tone="issue"
      icon="edit-3"
      title={t('lawyer.file.correctedOn', time)}
      message={t('lawyer.file.correctedMessage')}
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
