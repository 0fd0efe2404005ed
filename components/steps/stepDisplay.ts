import type { TFunction } from 'i18next';

import type { CaseStep } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';
import { formatDate } from '@/lib/format';
import type { Language } from '@/locales';

/** Omits `isPassed`, which is stale in a cached case. */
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

/** Returns the due date in a form that fits one line of a row. */
export function getShortStepDateText(
  t: TFunction,
  step: StepContent,
  today: string,
  language: Language,
): string {
  if (step.isDone || !step.date || step.date < today) return getStepDateText(t, step, today);
  const date = formatDate(step.date, language, 'short');
  if (step.code === 'job_seeker_registration') return t('steps.dueToday', { date });
  return t(step.code === 'authority_rejection' ? 'steps.dueImmediately' : 'steps.dueBy', { date });
}

export function getStepTile(
  step: StepContent,
  isPressing: boolean,
): { icon: IconName; tone: Tone } {
  if (step.isDone) return { icon: 'check', tone: 'primary' };
  return { icon: STEP_ICONS[step.code], tone: isPressing ? 'issue' : 'neutral' };
}
