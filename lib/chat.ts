import { z } from 'zod';

import { createRequiredText } from './fieldSchemas';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_REPORT_LENGTH = 2000;
const MAX_DOCUMENT_NAME_LENGTH = 120;

export const reportSchema = z.object({ text: createRequiredText(MAX_REPORT_LENGTH) });
export const documentRequestSchema = z.object({
  name: createRequiredText(MAX_DOCUMENT_NAME_LENGTH),
});
