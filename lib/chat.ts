import { z } from 'zod';

import { createLimitedText, createRequiredText } from './fieldSchemas';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_REPORT_LENGTH = 2000;
const MAX_DOCUMENT_NAME_LENGTH = 120;

export const reportSchema = z.object({ text: createRequiredText(MAX_REPORT_LENGTH) });
export const documentRequestSchema = z
  .object({
    suggestedNames: z.array(z.string()),
    otherName: createLimitedText(MAX_DOCUMENT_NAME_LENGTH),
  })
  .refine(({ suggestedNames, otherName }) => suggestedNames.length > 0 || otherName !== '', {
    path: ['suggestedNames'],
    error: 'choice_required',
  });

export type DocumentRequestValues = z.infer<typeof documentRequestSchema>;
