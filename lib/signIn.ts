import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

// Checks only the shape, so that addresses with umlauts pass. The server decides the rest.
export const emailSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/, 'invalid_email');

/** `inviteCode` is undefined while its field is hidden. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  inviteCode: z.string().trim().min(1, 'required').optional(),
});

export type CodeRequestValues = z.infer<typeof codeRequestSchema>;

/** Returns the code after an edit. A whole code in pasted text replaces the digits typed before. */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = /\b\d{3}[\s-]?\d{3}\b/.exec(insertedText)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
