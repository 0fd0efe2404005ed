import type { TFunction } from 'i18next';

const LABEL_KEYS = {
  receivedDate: 'details.labels.receivedDate',
  employerName: 'details.labels.employerName',
  employmentStart: 'details.labels.employmentStart',
  employerSize: 'facts.answerLabels.employerSize',
  worksCouncil: 'facts.answerLabels.worksCouncil',
  signerIsPrincipal: 'facts.answerLabels.signerIsPrincipal',
  monthlyGross: 'details.labels.monthlyGross',
  age: 'details.labels.age',
  specialProtections: 'details.labels.specialProtections',
  hasLegalInsurance: 'facts.answerLabels.hasLegalInsurance',
} as const;

export type AnswerName = keyof typeof LABEL_KEYS;

/** In the form's order. */
export const ANSWER_NAMES = Object.keys(LABEL_KEYS) as AnswerName[];

export function getAnswerLabel(t: TFunction, name: AnswerName): string {
  return t(LABEL_KEYS[name]);
}
