import { z } from 'zod';

import { personNameSchema, postcodeSchema } from './handover';

const allowBlank = (schema: z.ZodString) => z.string().trim().pipe(z.literal('').or(schema));

export const employeeProfileSchema = z.object({
  displayName: allowBlank(personNameSchema),
  postcode: allowBlank(postcodeSchema),
});

/** Clients and the operator see a lawyer's name, so it is required. */
export const lawyerProfileSchema = employeeProfileSchema.extend({ displayName: personNameSchema });

export type ProfileValues = z.infer<typeof employeeProfileSchema>;

/** Ignores case and spaces around the word, and accepts `oe` from a keyboard without umlauts. */
export function isConfirmationWord(text: string, word: string): boolean {
  const normalize = (value: string) => value.trim().normalize().toLowerCase().replace('ö', 'oe');
  return normalize(text) === normalize(word);
}
