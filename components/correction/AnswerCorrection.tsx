import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import type { CaseChanges, CaseView } from '@/api/generated';
import { ProtectionFields } from '@/components/details/ProtectionFields';
import { ReceivedDateFields } from '@/components/details/ReceivedDateFields';
import { useAnswersForm } from '@/components/details/useAnswersForm';
import { WorkplaceFields } from '@/components/details/WorkplaceFields';
import { type Answers, type AnswerValues, toAnswerValues } from '@/lib/answers';
import { useLanguage } from '@/locales/useLanguage';

import { ANSWER_TOPICS, type AnswerTopic } from './answerTopics';
import { CorrectionFrame } from './CorrectionFrame';
import { useCorrectionSave } from './useCorrectionSave';

export function AnswerCorrection({ caseView, topic }: { caseView: CaseView; topic: AnswerTopic }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useAnswersForm(toAnswerValues(caseView, language), caseView.receivedDate);
  const { control, formState } = form;
  const { dirtyFields, isDirty } = formState;
  const save = useCorrectionSave(caseView.id);
  const [invalidCode, setInvalidCode] = useState<string>();

  function saveAnswers(answers: Answers): Promise<void> {
    setInvalidCode(undefined);
    // An untouched employer name may come from the letter, and must not become an answer.
    const changedNames = ANSWER_TOPICS[topic].filter((name) => dirtyFields[name]);
    const changes: CaseChanges = Object.fromEntries(
      changedNames.map((name) => [name, answers[name]]),
    );
    return save.run({
      ...changes,
      hasSpecialProtectionConsent: answers.hasSpecialProtectionConsent,
    });
  }

  /** A new received date can invalidate the start date, which is not on this screen. */
  function showHiddenError(errors: FieldErrors<AnswerValues>): void {
    const hasVisibleError = ANSWER_TOPICS[topic].some((name) => errors[name]);
    setInvalidCode(hasVisibleError ? undefined : Object.values(errors)[0]?.message);
  }

  const serverFieldCode = save.error
    ? Object.values(toApiError(save.error).fieldErrors)[0]
    : undefined;

  return (
    <CorrectionFrame
      caseView={caseView}
      question={t(`details.${topic}.title`)}
      save={save}
      error={invalidCode ?? serverFieldCode ?? save.error}
      isDirty={isDirty}
      onSubmit={form.handleSubmit(saveAnswers, showHiddenError)}
    >
      {topic === 'received' && (
        <ReceivedDateFields control={control} savedReceivedDate={caseView.receivedDate} />
      )}
      {topic === 'workplace' && <WorkplaceFields control={control} />}
      {topic === 'protection' && <ProtectionFields control={control} />}
    </CorrectionFrame>
  );
}
