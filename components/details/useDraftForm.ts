import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useAsyncAction } from '@/components/ui';
import { ANSWER_STEPS, type AnswerValues } from '@/lib/answers';
import { useDraftStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

import { useAnswersForm } from './useAnswersForm';

const FIELD_NAMES = ANSWER_STEPS.flat();

/** Returns the index of the first step with an error, or 0. */
function findInvalidStep(errorsByField: object): number {
  return Math.max(
    ANSWER_STEPS.findIndex((names) => names.some((name) => name in errorsByField)),
    0,
  );
}

/** The form's steps. Every change is saved to the draft, and the last step submits it. */
export function useDraftForm(draft: Draft, initialValues: AnswerValues, onSubmitted: () => void) {
  const saveValues = useDraftStore((state) => state.saveValues);
  const submitDraft = useDraftStore((state) => state.submitDraft);
  const { control, subscribe, trigger, getFieldState, setError, handleSubmit } =
    useAnswersForm(initialValues);
  const { errors } = useFormState({ control });
  const { id, status } = draft;
  const [stepIndex, setStepIndex] = useState(
    status.kind === 'refused' ? findInvalidStep(status.fieldErrors) : 0,
  );
  const [saveError, setSaveError] = useState<unknown>(null);
  const stepFieldNames: readonly (keyof AnswerValues)[] = ANSWER_STEPS[stepIndex] ?? [];
  const isLastStep = stepIndex === ANSWER_STEPS.length - 1;

  useEffect(() => {
    if (status.kind !== 'refused') return;
    for (const name of FIELD_NAMES) {
      const message = status.fieldErrors[name];
      if (message) setError(name, { message });
    }
  }, [status, setError]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type !== 'change') return;
          saveValues(id, { ...values }).then(() => setSaveError(null), setSaveError);
          // An error disappears as soon as it is fixed.
          const invalidNames = FIELD_NAMES.filter((name) => getFieldState(name).invalid);
          if (invalidNames.length > 0) void trigger(invalidNames);
        },
      }),
    [id, subscribe, saveValues, getFieldState, trigger],
  );

  const submitForm = handleSubmit(
    async (answers) => {
      await submitDraft(id, answers);
      onSubmitted();
    },
    (errorsByField) => setStepIndex(findInvalidStep(errorsByField)),
  );

  const advance = useAsyncAction(async () => {
    if (isLastStep) await submitForm();
    else if (await trigger(stepFieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  });

  return {
    control,
    stepIndex,
    isLastStep,
    firstInvalidName: stepFieldNames.find((name) => errors[name]),
    error: advance.error ?? saveError,
    showNextStep: advance.run,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
