import type { StoreApi } from 'zustand';

import { omitKey } from '@/lib/records';

import type { AccountScope } from './accountScope';
import type { CaseState } from './cases';

/**
 * Calls `removeData` for each id of `listCaseIds` whose case is gone, now and after every change of
 * `cases`. Returns the function that unsubscribes.
 */
export function pruneRemovedCases(
  cases: StoreApi<CaseState>,
  listCaseIds: () => Iterable<string>,
  removeData: (caseId: string) => void,
): () => void {
  function prune(state: CaseState, previous: CaseState): void {
    // The cache can be empty while the cases exist, such as after an expired session.
    const areUncachedCasesGone = state.isListLoaded || state.isLawyerCacheRestored;
    for (const caseId of new Set(listCaseIds())) {
      if (caseId in state.casesById) continue;
      if (areUncachedCasesGone || caseId in previous.casesById) removeData(caseId);
    }
  }

  prune(cases.getState(), cases.getState());
  return cases.subscribe(prune);
}

/** While the scope is active, drops removed cases from the records `recordKeys` of `store`. */
export function pruneCaseRecords<Key extends string, State extends Record<Key, object>>(
  scope: AccountScope,
  cases: StoreApi<CaseState>,
  store: StoreApi<State>,
  recordKeys: Key[],
): void {
  scope.onStart(() =>
    recordKeys.map((key) => {
      const getRecord = () => store.getState()[key] as Record<string, unknown>;
      return pruneRemovedCases(
        cases,
        () => Object.keys(getRecord()),
        (caseId) => store.setState({ [key]: omitKey(getRecord(), caseId) } as Partial<State>),
      );
    }),
  );
}
