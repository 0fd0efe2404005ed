import type { TFunction } from 'i18next';

import type { CaseStep } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';

/** A step without the marks that only a stored case has. */
export type StepContent = Omit<CaseStep, 'isPassed'>;

const STEP_ICONS: Record<CaseStep['code'], IconName> = {
  job_seeker_registration: 'search',
  unemployment_registration: 'user-check',
  authority_rejection: 'corner-up-left',
  pregnancy_notice: 'mail',
  disability_notice: 'mail',
  altered_terms_reservation: 'git-branch',
  sign_nothing: 'edit-3',
};

/** Compares with `today`, because a cached `dateText` can be days old. */
export function getStepDateText(t: TFunction, step: StepContent, today: string): string {
  if (step.isDone) return t('steps.done');
  return step.date && step.date < today ? t('steps.passed') : step.dateText;
}

export function getStepTile(
  step: StepContent,
  isPressing: boolean,
): { icon: IconName; tone: Tone } {
  if (step.isDone) return { icon: 'check', tone: 'primary' };
  return { icon: STEP_ICONS[step.code], tone: isPressing ? 'issue' : 'neutral' };
}
