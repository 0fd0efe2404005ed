import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { toApiError } from '@/api/errors';
import { playHaptic, useAsyncAction } from '@/components/ui';
import { createFilingSchema, type FilingForm, type FilingValues } from '@/lib/filingForm';
import { useLanguage } from '@/locales/useLanguage';
import { useAccountStores, useTodayStore } from '@/store';

import type { FilingScreenProps } from './FilingLoader';
import { FORM_STEPS, STEP_FIELDS } from './formSteps';
import { getInitialValues } from './initialValues';

export type FilingControl = Control<FilingValues, unknown, FilingForm>;

/** Walks through the steps of one document, keeps each change on the phone, and shares the PDF. */
export function useFilingForm({ caseView, overview, instructions }: FilingScreenProps) {
  const { id: caseId, receivedDate } = caseView;
  const { defaults } = overview;
  const { officialConsentMentioned } = defaults;
  const language = useLanguage();
  const today = useTodayStore((state) => state.today);
  const { filing, filingOverviews } = useAccountStores();
  const { saveEdits, shareDocument } = filing.getState();
  const [stepIndex, setStepIndex] = useState(0);
  const [isShared, setIsShared] = useState(false);

  const context = { today, receivedDate, officialConsentMentioned };
  const form = useForm({
    resolver: zodResolver(createFilingSchema(instructions.kind, context)),
    defaultValues: getInitialValues(defaults, filing.getState().editsByCaseId[caseId], language),
    // Errors appear on "Continue" only, never while a value is half typed.
    reValidateMode: 'onSubmit',
  });

  const { control, subscribe, reset, trigger, clearErrors, setError, handleSubmit } = form;

  // The form opens on the cached defaults, which a correction of the case can replace.
  useEffect(
    () =>
      filingOverviews.subscribe(({ overviewsByCaseId }, previous) => {
        const current = overviewsByCaseId[caseId]?.defaults;
        const former = previous.overviewsByCaseId[caseId]?.defaults;
        if (current && JSON.stringify(current) !== JSON.stringify(former)) {
          reset(getInitialValues(current, filing.getState().editsByCaseId[caseId], language));
        }
      }),
    [filing, filingOverviews, reset, caseId, language],
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          if (type !== 'change' || !name) return;
          const fieldName = name as keyof FilingValues;
          saveEdits(caseId, { [fieldName]: values[fieldName] });
          clearErrors(fieldName);
        },
      }),
    [subscribe, saveEdits, clearErrors, caseId],
  );

  const steps = FORM_STEPS[instructions.kind];
  const step = steps[stepIndex] ?? 'employee';
  const isLastStep = stepIndex === steps.length - 1;

  /** Returns false if no step has one of the fields that are keys of `errors`. */
  function showFirstInvalidStep(errors: object): boolean {
    const index = steps.findIndex((item) => STEP_FIELDS[item].some((name) => name in errors));
    if (index >= 0) setStepIndex(index);
    return index >= 0;
  }

  async function shareForm(body: FilingForm): Promise<void> {
    Keyboard.dismiss();
    try {
      await shareDocument(caseId, body);
      playHaptic('success');
      setIsShared(true);
    } catch (error) {
      const { fieldErrors } = toApiError(error);
      for (const name of steps.flatMap((item) => STEP_FIELDS[item])) {
        if (name in fieldErrors) setError(name, { message: fieldErrors[name] });
      }
      if (!showFirstInvalidStep(fieldErrors)) throw error;
      setIsShared(false);
    }
  }

  const submit = useAsyncAction(() => handleSubmit(shareForm, showFirstInvalidStep)());

  async function showNextStep(): Promise<void> {
    if (isLastStep) return submit.run();
    if (await trigger(STEP_FIELDS[step], { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  function showPreviousStep(): void {
    submit.clearError();
    if (isShared) setIsShared(false);
    else setStepIndex(stepIndex - 1);
  }

  return {
    control,
    step,
    stepIndex,
    stepCount: steps.length,
    isLastStep,
    isShared,
    firstInvalidName: STEP_FIELDS[step].find((name) => form.formState.errors[name]),
    submit,
    showNextStep,
    showPreviousStep,
  };
}
