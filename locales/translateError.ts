import type { TFunction } from 'i18next';

import { errors } from './de';

export type ErrorCode = keyof typeof errors;

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** Returns the code of `error`, or `unknown` if no sentence exists for it. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  return isErrorCode(code) ? code : 'unknown';
}

/**
 * Returns the sentence that users see for `error`: a request or field code, or a thrown value with a `code`.
 * Anything else yields the general sentence, so that no raw error reaches the screen.
 */
export function translateError(t: TFunction, error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}
