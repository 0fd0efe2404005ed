import { z } from 'zod';

import { countCharacters } from './textLength';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_REPORT_LENGTH = 2000;
const MAX_DOCUMENT_NAME_LENGTH = 120;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .refine((text) => countCharacters(text) <= maxLength, 'too_long');
}

export const reportSchema = z.object({ text: createTextSchema(MAX_REPORT_LENGTH) });
export const documentRequestSchema = z.object({ name: createTextSchema(MAX_DOCUMENT_NAME_LENGTH) });
