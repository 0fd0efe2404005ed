import { z } from 'zod';

import type { CaseProgress } from './cases';
import { createRequiredText } from './fieldSchemas';
import { countCharacters } from './textLength';

export const MAX_NOTE_LENGTH = 1000;
const MAX_NAME_LENGTH = 100;

export const personNameSchema = createRequiredText(MAX_NAME_LENGTH);

export const postcodeSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .regex(/^[0-9]{5}$/, 'invalid_postcode');

const phoneSchema = z
  .string()
  // A number that is copied from the contacts has direction marks, special spaces and hyphens.
  .overwrite((text) =>
    text
      .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[\u2010-\u2015]/g, '-')
      .replace(/\s+/g, ' ')
      .replace(/^ ?\((\+\d+)\)/, '$1'),
  )
  .trim()
  .regex(/^([+(]?[0-9][0-9 ()/.\-+]{4,29})?$/, 'invalid_phone');

export const handoverSchema = z.object({
  name: personNameSchema,
  postcode: postcodeSchema,
  phone: phoneSchema,
  note: z.string().refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH, 'too_long'),
  hasConsent: z.boolean().refine(Boolean, 'handover_consent_required'),
});

export type HandoverValues = z.infer<typeof handoverSchema>;

/** What the owner typed. The consent is never kept: each handover asks for it anew. */
export type HandoverTexts = Omit<HandoverValues, 'hasConsent'>;

interface HandoverProgress extends Pick<CaseProgress, 'handover'> {
  status: string;
}

export function canHandOver({ status, handover }: HandoverProgress): boolean {
  if (handover) return handover.outcome === 'no_mandate' && handover.successorCaseId === null;
  return status === 'analysed' || status === 'analysis_failed';
}
