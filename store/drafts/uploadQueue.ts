import type { StoreApi } from 'zustand';

import { toApiError } from '@/api/errors';

import type { AccountScope } from '../accountScope';
import type { CaseState } from '../cases';
import type { Draft, Submission } from './draft';
import { PageUploadError } from './pageTransfer';
import type { DraftState, UploadState } from './store';
import { uploadDraft } from './uploadDraft';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface Job {
  submission: Submission;
  abortController: AbortController;
  /** Set while the job waits for its next attempt. */
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Uploads each submitted draft while the phone is online. Returns the functions that stop it. */
export function startUploadQueue(
  scope: AccountScope,
  store: StoreApi<DraftState>,
  cases: StoreApi<CaseState>,
): (() => void)[] {
  const { connection, socket } = scope;
  const { updateDraft, removeDraft } = store.getState();
  const jobs = new Map<string, Job>();

  function setUploadState(draftId: string, upload: UploadState): void {
    store.setState(({ uploadsById }) => ({ uploadsById: { ...uploadsById, [draftId]: upload } }));
  }

  async function runAttempt(draft: Draft, job: Job): Promise<void> {
    const { signal } = job.abortController;
    const { failureCount = 0 } = store.getState().uploadsById[draft.id] ?? {};
    const onProgress = (progress: number) => setUploadState(draft.id, { progress, failureCount });
    const onAnswersStored = async () => {
      // Updating a draft that was removed meanwhile would create it again.
      if (!signal.aborted)
        await updateDraft(draft.id, { answeredRequestId: job.submission.requestId });
    };
    const options = { signal, onProgress, onAnswersStored };
    try {
      await updateDraft(draft.id, { mayExistOnServer: true });
      const storedCase = await uploadDraft(scope, draft, job.submission, options);
      cases.getState().storeCase(storedCase);
      await removeDraft(draft.id);
    } catch (error) {
      if (!signal.aborted) await handleFailure(draft.id, job, error, failureCount);
    }
  }

  async function handleFailure(draftId: string, job: Job, thrown: unknown, failureCount: number) {
    const { code, fieldErrors, isTransient } = toApiError(thrown);
    if (code === 'case_deleted') return removeDraft(draftId);
    if (!isTransient && code !== 'analysis_running') {
      const pageId = thrown instanceof PageUploadError ? thrown.pageId : undefined;
      return updateDraft(draftId, { status: { kind: 'refused', code, pageId, fieldErrors } });
    }
    const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    job.retryTimer = setTimeout(() => {
      stopJob(draftId);
      updateJobs();
    }, delay);
    setUploadState(draftId, { progress: 0, failureCount: failureCount + 1, errorCode: code });
  }

  function stopJob(draftId: string): void {
    const job = jobs.get(draftId);
    jobs.delete(draftId);
    clearTimeout(job?.retryTimer);
    job?.abortController.abort();
  }

  /** Keeps one job for each submitted draft, and none while offline. */
  function updateJobs(): void {
    const { draftsById } = store.getState();
    const { isOnline } = connection.getState();
    for (const [draftId, { submission }] of jobs) {
      if (!isOnline || draftsById[draftId]?.status !== submission) stopJob(draftId);
    }
    for (const draft of Object.values(draftsById)) {
      if (!isOnline || draft.status.kind !== 'submitted' || jobs.has(draft.id)) continue;
      const job = { submission: draft.status, abortController: new AbortController() };
      jobs.set(draft.id, job);
      void runAttempt(draft, job);
    }
  }

  function skipRetryDelays(): void {
    for (const [draftId, { retryTimer }] of jobs) if (retryTimer) stopJob(draftId);
    updateJobs();
  }

  updateJobs();
  return [
    store.subscribe((state, previous) => state.draftsById !== previous.draftsById && updateJobs()),
    connection.subscribe((state, previous) => {
      const hasReturned = state.isForeground && !previous.isForeground;
      if (hasReturned || state.isOnline !== previous.isOnline) skipRetryDelays();
    }),
    socket.subscribeToResync(skipRetryDelays),
    () => [...jobs.keys()].forEach(stopJob),
  ];
}
