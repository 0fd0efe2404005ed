import { toApiError } from '@/api/errors';

export type Delivery =
  | { status: 'uploading'; progress: number }
  | { status: 'sending' }
  | { status: 'failed'; errorCode: string; isRetryable: boolean };

const INTERRUPTED: Delivery = { status: 'failed', errorCode: 'network', isRetryable: true };

/** A message without a delivery was still outgoing when the app was last closed. */
export function selectDelivery(
  state: { deliveriesById: Record<string, Delivery> },
  messageId: string,
): Delivery {
  return state.deliveriesById[messageId] ?? INTERRUPTED;
}

export function describeFailure(error: unknown): Delivery {
  const { code, isTransient } = toApiError(error);
  const isRetryable = isTransient || code === 'too_many_messages' || code === 'too_many_requests';
  return { status: 'failed', errorCode: code, isRetryable };
}
