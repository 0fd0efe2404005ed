import type { StoreApi } from 'zustand';

import type { CaseState } from './cases';

/**
 * Calls `removeData` for each id of `listCaseIds` that `cases` does not hold, now and after every
 * change. Returns the function that unsubscribes.
 */
export function pruneRemovedCases(
  cases: StoreApi<CaseState>,
  listCaseIds: () => Iterable<string>,
  removeData: (caseId: string) => void,
): () => void {
  function prune({ casesById }: CaseState): void {
    for (const caseId of new Set(listCaseIds())) {
      if (!(caseId in casesById)) removeData(caseId);
    }
  }

  prune(cases.getState());
  return cases.subscribe(prune);
}
