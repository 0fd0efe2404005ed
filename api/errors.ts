import { isAxiosError } from 'axios';

import type { ErrorCode } from '@/locales/translateError';

import type { ErrorResponse } from './generated';

// The server may send a code that this release does not know.
type AnyErrorCode = ErrorCode | (string & {});

interface ApiErrorDetails {
  status?: number;
  fieldErrors?: Record<string, string>;
  cause?: unknown;
}

/** Every failed request rejects with this. `translateError` turns `code` into text for the user. */
export class ApiError extends Error {
  readonly code: AnyErrorCode;
  /** Undefined if no response arrived. */
  readonly status: number | undefined;
  /** An error code for each invalid field. */
  readonly fieldErrors: Record<string, string>;

  constructor(code: AnyErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.fieldErrors = details.fieldErrors ?? {};
  }

  /** Whether the same request may succeed later without any change. */
  get isTransient(): boolean {
    return this.code === 'network' || this.status === 408 || (this.status ?? 0) >= 500;
  }
}

// For responses without the server's JSON body, such as those of a proxy.
const CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'file_too_large',
  429: 'too_many_requests',
};

export function createStatusError(status: number): ApiError {
  const code = CODES_BY_STATUS[status] ?? (status >= 500 ? 'unavailable' : 'unknown');
  return new ApiError(code, `Request failed with status ${status}`, { status });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('unknown', String(error), { cause: error });
  // The axios error is no cause here, because it holds the token and the request body.
  if (!error.response) return new ApiError('network', error.message);

  const { status, data } = error.response;
  if (typeof data?.code !== 'string') return createStatusError(status);
  const { code, message, fieldErrors = [] }: ErrorResponse = data;
  // `satisfies` fails the type check if the server has a code without a sentence in locales/.
  const codesByField = Object.fromEntries(
    fieldErrors.map((item) => [item.field, item.code satisfies ErrorCode]),
  );
  return new ApiError(code satisfies ErrorCode, message, { status, fieldErrors: codesByField });
}

/** The rejection handler of a background request that the next synchronisation repeats anyway. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}
