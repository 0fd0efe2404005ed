import type { StoreApi } from 'zustand';

import { selectAccess } from './access';
import type { SessionState } from './session';

function dropClientData({ accountStores }: SessionState): void {
  const { scope, cases, pool, firmCases } = accountStores;
  const { casesById, removeCase } = cases.getState();
  // The chat and document stores drop their data of each case that is removed.
  Object.keys(casesById).forEach((caseId) => removeCase(caseId));
  pool.getState().reset();
  firmCases.getState().reset();
  void scope.adapters.files.clearCaches();
}

/** Deletes all client data from the phone of a lawyer who is not, or no longer, verified. */
export function watchRevocation(session: StoreApi<SessionState>): () => void {
  const isUnverified = (state: SessionState) => selectAccess(state) === 'verification';

  if (isUnverified(session.getState())) dropClientData(session.getState());
  return session.subscribe((state, previous) => {
    if (isUnverified(state) && !isUnverified(previous)) dropClientData(state);
  });
}
