import { ApiError, toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { CaseView } from '@/api/generated';
import type { Answers } from '@/lib/answers';

import type { AccountScope } from '../accountScope';
import type { Draft, Submission } from './draft';
import { createPageTransfer, type UploadOptions } from './pageTransfer';

/** Creates the case of `draft`, or replaces its answers. */
export async function sendAnswers(
  { client }: AccountScope['api'],
  { id, mayExistOnServer, status, answeredRequestId }: Draft,
  answers: Answers,
  signal?: AbortSignal,
): Promise<CaseView> {
  const { data } = await sdk.createCase({ client, signal, body: { ...answers, id } });
  // A repeated creation keeps the answers of the first one.
  if (!mayExistOnServer) return data;
  // Sending them again would undo a correction that another phone has made since.
  if (status.kind === 'submitted' && status.requestId === answeredRequestId) return data;
  return (await sdk.updateCase({ client, signal, path: { case_id: id }, body: answers })).data;
}

/**
 * Makes the server's case equal to `draft` and starts its analysis. Every request is idempotent
 * and is derived from the server's current state, so an attempt can fail at any point and be repeated.
 */
export async function uploadDraft(
  scope: AccountScope,
  draft: Draft,
  { requestId, answers }: Submission,
  options: UploadOptions & { onAnswersStored(): Promise<void> },
): Promise<CaseView> {
  const { api } = scope;
  const request = { client: api.client, signal: options.signal, path: { case_id: draft.id } };
  const fetchCase = async () => (await sdk.getCase(request)).data;

  /** A handover ends all changes to the letter, so its new pages become documents. */
  async function attachPages({ pages }: CaseView): Promise<CaseView> {
    await createPageTransfer(scope, draft, pages, options).attachPages();
    return fetchCase();
  }

  const storedCase = await (answers
    ? sendAnswers(api, draft, answers, options.signal)
    : fetchCase());
  if (answers) await options.onAnswersStored();
  if (storedCase.handover) return attachPages(storedCase);
  try {
    await createPageTransfer(scope, draft, storedCase.pages, options).replacePages();
    return (await sdk.analyseCase({ ...request, body: { requestId } })).data;
  } catch (cause) {
    if (toApiError(cause).code !== 'invalid_state') throw cause;
    // An earlier submission is still being analysed. The case can be changed once that has ended.
    if (storedCase.status === 'analysing') {
      throw new ApiError('analysis_running', `Case ${draft.id} is being analysed`, { cause });
    }
    const currentCase = await fetchCase();
    if (!currentCase.handover) throw cause;
    return attachPages(currentCase);
  }
}
