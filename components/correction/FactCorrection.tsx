import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseAnalysis, CaseView } from '@/api/generated';
import { PassagePreview } from '@/components/evidence/PassagePreview';
import { listEvidence } from '@/components/result/findings';
import { Checkbox, DateField, ListGroup, Notice, spacing, Text } from '@/components/ui';
import { formatDateInput, parseDateInput } from '@/lib/dateInput';
import { translateError } from '@/locales/translateError';
import { useTodayStore } from '@/store';

import { CorrectionFrame } from './CorrectionFrame';
import {
  applyCorrection,
  getSelection,
  isSameSelection,
  isTopicCorrected,
  listFactNames,
  removeCorrection,
} from './factCorrections';
import type { FactTopic } from './factTopics';
import { useCorrectionSave } from './useCorrectionSave';
import { useSelectionFormatter } from './useSelectionFormatter';

interface FactCorrectionProps {
  caseView: CaseView;
  analysis: CaseAnalysis;
  topic: FactTopic;
}

export function FactCorrection({ caseView, analysis, topic }: FactCorrectionProps) {
  const { t } = useTranslation();
  const formatSelection = useSelectionFormatter();
  const today = useTodayStore((state) => state.today);
  const save = useCorrectionSave(caseView.id);
  const savedSelection = getSelection(topic, analysis.facts);
  const savedDateText = savedSelection.date ? formatDateInput(savedSelection.date) : '';
  const [choice, setChoice] = useState(savedSelection.choice);
  const [dateText, setDateText] = useState(savedDateText);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const parsedDate = choice.dateFactName ? parseDateInput(dateText, { today }) : undefined;
  const selection = { choice, date: parsedDate?.date ?? null };
  const isFixedTerm = choice.code === 'fixed_term_end';

  function submitSelection() {
    setIsSubmitted(true);
    if (parsedDate?.errorCode) return;
    void save.run({ factCorrections: applyCorrection(analysis, topic, selection) });
  }

  const dateField = (
    <View style={styles.dateField}>
      <DateField
        label={t(isFixedTerm ? 'facts.fixedTermEndLabel' : `facts.topics.${topic.code}.label`)}
        value={dateText}
        onChangeText={setDateText}
        hint={isFixedTerm ? t('facts.fixedTermHint') : undefined}
        error={
          isSubmitted && parsedDate?.errorCode ? translateError(t, parsedDate.errorCode) : undefined
        }
      />
    </View>
  );

  return (
    <CorrectionFrame
      caseView={caseView}
      question={t(`facts.topics.${topic.code}.question`)}
      save={save}
      error={save.error}
      isDirty={!isSameSelection(selection, savedSelection)}
      submitLabel={isFixedTerm ? t('facts.confirmFixedTerm') : undefined}
      onSubmit={submitSelection}
    >
      <PassagePreview
        caseView={caseView}
        subject={topic.code}
        evidence={listEvidence(analysis, listFactNames(topic))}
      />
      {isTopicCorrected(topic, analysis) && (
        <Notice
          icon="edit-3"
          message={t('facts.readAs', {
            value: formatSelection(getSelection(topic, analysis.readFacts)),
          })}
          action={{
            label: t('facts.reset'),
            onPress: () => save.run({ factCorrections: removeCorrection(analysis, topic) }),
          }}
        />
      )}
      <View role="radiogroup" aria-label={t(`facts.topics.${topic.code}.label`)}>
        <ListGroup>
          {topic.choices.map((option) => (
            <View key={option.code} style={styles.choice}>
              <Checkbox
                role="radio"
                label={t(`facts.choices.${option.code}`)}
                isChecked={option === choice}
                onChange={() => setChoice(option)}
              />
              {option === choice && option.dateFactName && dateField}
            </View>
          ))}
        </ListGroup>
      </View>
      <Text variant="small" color="textMuted">
        {t('facts.updatesAtOnce')}
      </Text>
    </CorrectionFrame>
  );
}

const styles = StyleSheet.create({
  choice: { paddingVertical: spacing.xs },
  dateField: { paddingBottom: spacing.md },
});
