import { z } from 'zod';

import type { Language } from '@/locales';

import { formatAmountInput, parseAmountInput } from './amountInput';
import { addCalendarYears } from './calendarDate';
import { type DateInputOptions, formatDateInput } from './dateInput';
import { addIssue, createOptionalText, createRequiredChoice, parseDate } from './fieldSchemas';
import { countCharacters } from './textLength';

export const EMPLOYER_SIZES = ['up_to_10', '11_to_20', 'over_20'] as const;
export const YES_NO_UNKNOWN = ['yes', 'no', 'unknown'] as const;
export const SPECIAL_PROTECTIONS = [
  'pregnancy',
  'parental_leave',
  'care_leave',
  'severe_disability',
  'works_council_member',
  'apprentice',
] as const;

const MAX_EMPLOYER_NAME_LENGTH = 200;
const MAX_MONTHLY_GROSS = 100_000;
const MIN_AGE = 14;
const MAX_AGE = 100;
const MAX_SERVICE_YEARS = 70;

/** A date that the case already has stays valid when it becomes more than a year old. */
export function getReceivedDateOptions(today: string, savedDate?: string): DateInputOptions {
  const oneYearAgo = addCalendarYears(today, -1);
  const minimumDate = savedDate && savedDate < oneYearAgo ? savedDate : oneYearAgo;
  return { today, minimumDate, maximumDate: today };
}

export function parseMonthlyGross(text: string, context: z.RefinementCtx): string {
  const result = parseAmountInput(text);
  if (result.errorCode) return addIssue(context, result.errorCode);
  const isTooHigh = Number(result.amount) > MAX_MONTHLY_GROSS;
  return isTooHigh ? addIssue(context, 'salary_too_high') : result.amount;
}

function parseAge(text: string, context: z.RefinementCtx): number {
  const age = Number(text);
  const isValid = /^\d+$/.test(text) && age >= MIN_AGE && age <= MAX_AGE;
  return isValid ? age : addIssue(context, 'age_out_of_range');
}

function parseEmployerName(text: string, context: z.RefinementCtx): string {
  return countCharacters(text) > MAX_EMPLOYER_NAME_LENGTH ? addIssue(context, 'too_long') : text;
}

/** A dismissal can arrive before the first working day. */
function isPlausibleStart(employmentStart: string, receivedDate: string): boolean {
  return (
    employmentStart >= addCalendarYears(receivedDate, -MAX_SERVICE_YEARS) &&
    employmentStart <= addCalendarYears(receivedDate, 1)
  );
}

/** Turns the form's values into the API's answers. Its messages are error codes. */
export function createAnswersSchema(receivedDateOptions: DateInputOptions) {
  const { today } = receivedDateOptions;
  return z
    .object({
      receivedDate: z
        .string()
        .transform((text, context) => parseDate(text, receivedDateOptions, context)),
      employerName: createOptionalText(parseEmployerName),
      employmentStart: createOptionalText((text, context) => parseDate(text, { today }, context)),
      employerSize: createRequiredChoice(EMPLOYER_SIZES),
      worksCouncil: createRequiredChoice(YES_NO_UNKNOWN),
      signerIsPrincipal: createRequiredChoice(YES_NO_UNKNOWN),
      monthlyGross: createOptionalText(parseMonthlyGross),
      age: createOptionalText(parseAge),
      specialProtections: z.array(z.enum(SPECIAL_PROTECTIONS)),
      hasSpecialProtectionConsent: z.boolean(),
      hasLegalInsurance: z
        .enum(YES_NO_UNKNOWN)
        .nullable()
        .transform((choice) => choice ?? 'unknown'),
    })
    .refine(
      ({ employmentStart, receivedDate }) =>
        !employmentStart || isPlausibleStart(employmentStart, receivedDate),
      { path: ['employmentStart'], error: 'employment_start_implausible' },
    )
    .refine(
      (answers) => !answers.specialProtections.length || answers.hasSpecialProtectionConsent,
      {
        path: ['hasSpecialProtectionConsent'],
        error: 'protection_consent_required',
      },
    );
}

type AnswersSchema = ReturnType<typeof createAnswersSchema>;

/** The form as typed, which may be incomplete or invalid. */
export type AnswerValues = z.input<AnswersSchema>;
/** The body that creates or corrects a case. */
export type Answers = z.output<AnswersSchema>;

export const EMPTY_ANSWER_VALUES: AnswerValues = {
  receivedDate: '',
  employerName: '',
  employmentStart: '',
  employerSize: null,
  worksCouncil: null,
  signerIsPrincipal: null,
  monthlyGross: '',
  age: '',
  specialProtections: [],
  hasSpecialProtectionConsent: false,
  hasLegalInsurance: null,
};

/** The fields of each of the form's steps, in order. */
export const ANSWER_STEPS = [
  ['receivedDate'],
  [
    'employerName',
    'employmentStart',
    'employerSize',
    'worksCouncil',
    'signerIsPrincipal',
    'monthlyGross',
    'age',
  ],
  ['specialProtections', 'hasSpecialProtectionConsent', 'hasLegalInsurance'],
] as const satisfies (keyof AnswerValues)[][];

/** Returns the form's values for the answers of a stored case. */
export function toAnswerValues(
  answers: Omit<Answers, 'hasSpecialProtectionConsent'>,
  language: Language,
): AnswerValues {
  const { employmentStart, monthlyGross, specialProtections } = answers;
  return {
    receivedDate: formatDateInput(answers.receivedDate),
    employerName: answers.employerName ?? '',
    employmentStart: employmentStart ? formatDateInput(employmentStart) : '',
    employerSize: answers.employerSize,
    worksCouncil: answers.worksCouncil,
    signerIsPrincipal: answers.signerIsPrincipal,
    monthlyGross: monthlyGross ? formatAmountInput(monthlyGross, language) : '',
    age: String(answers.age ?? ''),
    specialProtections,
    hasSpecialProtectionConsent: specialProtections.length > 0,
    hasLegalInsurance: answers.hasLegalInsurance,
  };
}
