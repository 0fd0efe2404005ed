import type { StoreApi } from 'zustand';

import { ApiError } from '@/api/errors';

import type { AccountScope } from './accountScope';
import type { CaseState } from './cases';

/** Keeps the case store current. Returns the functions that unsubscribe. */
export function subscribeToCaseEvents(scope: AccountScope, store: StoreApi<CaseState>) {
  const { role, socket, settings, today, adapters } = scope;
  const { loadCase, loadCases, removeCase } = store.getState();

  /** The cases that are cached, or that a screen has tried to load. */
  function listKnownCaseIds(): string[] {
    const { casesById, errorsByCaseId } = store.getState();
    return Object.keys({ ...casesById, ...errorsByCaseId });
  }

  async function reloadAllCases(): Promise<void> {
    if (role === 'employee') return loadCases();
    for (const caseId of listKnownCaseIds()) await loadCase(caseId);
  }

  function reloadCase({ caseId }: { caseId: string }): void {
    if (role === 'employee' || listKnownCaseIds().includes(caseId)) void loadCase(caseId);
  }

  function handleDeletion({ caseId }: { caseId: string }): void {
    const error = new ApiError('not_found', `Case ${caseId} was deleted`, { status: 404 });
    store.setState(({ errorsByCaseId }) => ({
      errorsByCaseId: { ...errorsByCaseId, [caseId]: error },
    }));
    removeCase(caseId);
  }

  function clearCachesAfterRemoval({ casesById }: CaseState, previous: CaseState): void {
    const isCaseRemoved = Object.keys(previous.casesById).some((caseId) => !(caseId in casesById));
    if (isCaseRemoved) void adapters.files.clearCaches();
  }

  return [
    store.subscribe(clearCachesAfterRemoval),
    socket.subscribeToResync(reloadAllCases),
    socket.subscribe('case:updated', reloadCase),
    socket.subscribe('case:accepted', reloadCase),
    socket.subscribe('case:deleted', handleDeletion),
    // These two change `unreadCount`.
    socket.subscribe(
      'message:new',
      ({ message }) => message.senderRole !== role && reloadCase(message),
    ),
    socket.subscribe('message:read', (frame) => frame.readerRole === role && reloadCase(frame)),
    // The server renders a case's texts in the request's language and for the current date.
    settings.subscribe(
      (state, previous) => state.language !== previous.language && reloadAllCases(),
    ),
    today.subscribe((state, previous) => state.today !== previous.today && reloadAllCases()),
  ];
}
