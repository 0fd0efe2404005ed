import { z } from 'zod';

import type { ErrorCode } from '@/locales/translateError';

import { type DateInputOptions, parseDateInput } from './dateInput';
import { countCharacters } from './textLength';

export function addIssue(context: z.RefinementCtx, errorCode: ErrorCode): never {
  context.addIssue(errorCode);
  return z.NEVER;
}

export function parseDate(
  text: string,
  options: DateInputOptions,
  context: z.RefinementCtx,
): string {
  const result = parseDateInput(text, options);
  return result.errorCode ? addIssue(context, result.errorCode) : result.date;
}

export function createLimitedText(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, 'too_long');
}

export function createRequiredText(maxLength: number) {
  return createLimitedText(maxLength).min(1, 'required');
}

export function createOptionalText<Value>(
  parse: (text: string, context: z.RefinementCtx) => Value,
) {
  return z
    .string()
    .trim()
    .transform((text, context) => (text ? parse(text, context) : null));
}

export function createRequiredChoice<const Choices extends readonly string[]>(choices: Choices) {
  return z
    .enum(choices)
    .nullable()
    .transform((choice, context) => choice ?? addIssue(context, 'choice_required'));
}
