import type { StoreApi } from 'zustand';

import { type FilingOverview, getFilingOverview } from '@/api/generated';
import { omitKey } from '@/lib/records';

import type { AccountScope } from './accountScope';
import { pruneCaseRecords } from './caseRemoval';
import type { CaseState } from './cases';
import { createPersistedStore } from './persistence';

/** The documents that apply to each case, with their instructions and prefilled values. */
export interface FilingOverviewState {
  overviewsByCaseId: Record<string, FilingOverview | undefined>;
  loadOverview(caseId: string): Promise<void>;
}

export function createFilingOverviewStore(scope: AccountScope, cases: StoreApi<CaseState>) {
  const { client } = scope.api;

  const store = createPersistedStore<FilingOverviewState>(
    scope,
    { name: 'filingOverviews', version: 1, persistedKeys: ['overviewsByCaseId'], isCache: true },
    (set, get) => ({
      overviewsByCaseId: {},

      async loadOverview(caseId) {
        const { data } = await getFilingOverview({ client, path: { case_id: caseId } });
        // The case can be deleted while the request runs.
        if (!(caseId in cases.getState().casesById)) return;
        void set({ overviewsByCaseId: { ...get().overviewsByCaseId, [caseId]: data } });
      },
    }),
  );

  function removeOverview(caseId: string): void {
    store.setState({ overviewsByCaseId: omitKey(store.getState().overviewsByCaseId, caseId) });
  }

  /** Instructions depend on the deadline, so those for a former one must not be shown offline. */
  function replaceOutdatedOverviews({ casesById }: CaseState, previous: CaseState): void {
    const { overviewsByCaseId, loadOverview } = store.getState();
    for (const caseId of Object.keys(overviewsByCaseId)) {
      const deadlineDate = casesById[caseId]?.deadlineDate;
      if (deadlineDate && deadlineDate !== previous.casesById[caseId]?.deadlineDate) {
        loadOverview(caseId).catch(() => removeOverview(caseId));
      }
    }
  }

  scope.onStart(() => [cases.subscribe(replaceOutdatedOverviews)]);
  pruneCaseRecords(scope, cases, store, ['overviewsByCaseId']);
  return store;
}
