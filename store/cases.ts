import { toApiError, type ApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { CaseChanges, CaseStep, CaseView } from '@/api/generated';
import { fetchAllPages } from '@/api/pagination';
import { omitKey } from '@/lib/records';

import type { AccountScope } from './accountScope';
import { subscribeToCaseEvents } from './caseEvents';
import { createPersistedStore } from './persistence';
import { createSerialRunner } from './serialRunner';

export interface CaseState {
  casesById: Record<string, CaseView>;
  /** Why the last load of a case failed. A cached case may exist all the same. */
  errorsByCaseId: Record<string, ApiError | undefined>;
  /** Whether `casesById` holds an employee's whole list, from this or an earlier start. */
  isListLoaded: boolean;
  /** Whether each case with a lawyer's unsent content is cached or known to be gone. Set after each start. */
  isLawyerCacheRestored: boolean;
  listError: ApiError | null;
  /** Loads every page of the list. Never rejects; a failure sets `listError`. */
  loadCases(): Promise<void>;
  /** Never rejects; a failure sets `errorsByCaseId`. A case that the server no longer shows is removed. */
  loadCase(caseId: string): Promise<void>;
  updateCase(caseId: string, changes: CaseChanges): Promise<void>;
  setStepCompletion(caseId: string, code: CaseStep['code'], isDone: boolean): Promise<void>;
  /** Records the day on which the claim arrived at the court. Null undoes it. */
  recordClaimFiling(caseId: string, filedDate: string | null): Promise<void>;
  deleteCase(caseId: string): Promise<void>;
  /** Stores the case that any other request returned. */
  storeCase(caseView: CaseView): void;
  /** Removes a case from the phone only. */
  removeCase(caseId: string): void;
}

/** Whether `error`, of a case's load, means that the server no longer shows that case. */
export function isCaseGone(error: ApiError | undefined): boolean {
  return error?.status === 403 || error?.status === 404;
}

function migrateFromVersion1({ casesById, isListLoaded }: CaseState): Partial<CaseState> {
  const entries = Object.entries(casesById).map(([caseId, caseView]) => [
    caseId,
    { ...caseView, correctedAnswerNames: [] },
  ]);
  return { casesById: Object.fromEntries(entries), isListLoaded };
}

export function createCaseStore(scope: AccountScope) {
  const { client } = scope.api;
  // The id of each case that was written, in order.
  const writeLog: string[] = [];
  // Overlapping loads of one case would each make the others repeat their request.
  const runSerially = createSerialRunner();

  /** Repeats `fetchData` until no relevant write overlaps it, since its outcome could predate that write. */
  async function fetchCurrent<Data>(fetchData: () => Promise<Data>, caseId?: string) {
    for (;;) {
      const startIndex = writeLog.length;
      const request = fetchData();
      await Promise.allSettled([request]);
      const isStale = caseId ? writeLog.includes(caseId, startIndex) : writeLog.length > startIndex;
      if (!isStale) return request;
    }
  }

  const fetchAllCases = () => fetchAllPages((query) => sdk.listCases({ client, query }));

  async function loadList(): Promise<void> {
    try {
      const cases = await fetchCurrent(fetchAllCases);
      const casesById = Object.fromEntries(cases.map((item) => [item.id, item]));
      const previous = store.getState();
      writeLog.push(...Object.keys({ ...previous.casesById, ...casesById }));
      const errorsByCaseId = cases.map(({ id }) => id).reduce(omitKey, previous.errorsByCaseId);
      store.setState({ casesById, errorsByCaseId, isListLoaded: true, listError: null });
    } catch (error) {
      store.setState({ listError: toApiError(error) });
    }
  }

  async function loadSingleCase(caseId: string): Promise<void> {
    const { storeCase, removeCase } = store.getState();
    try {
      const path = { case_id: caseId };
      const { data } = await fetchCurrent(() => sdk.getCase({ client, path }), caseId);
      storeCase(data);
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isCaseGone(error)) removeCase(caseId);
      store.setState(({ errorsByCaseId }) => ({
        errorsByCaseId: { ...errorsByCaseId, [caseId]: error },
      }));
    }
  }

  const store = createPersistedStore<CaseState>(
    scope,
    {
      name: 'cases',
      version: 2,
      persistedKeys: ['casesById', 'isListLoaded'],
      isCache: true,
      migrate: (state) => migrateFromVersion1(state as CaseState),
    },
    (set, get) => ({
      casesById: {},
      errorsByCaseId: {},
      isListLoaded: false,
      isLawyerCacheRestored: false,
      listError: null,

      loadCases: () => runSerially('list', loadList),

      loadCase: (caseId) => runSerially(caseId, () => loadSingleCase(caseId)),

      async updateCase(caseId, body) {
        const { data } = await sdk.updateCase({ client, path: { case_id: caseId }, body });
        get().storeCase(data);
      },

      async setStepCompletion(caseId, code, isDone) {
        const path = { case_id: caseId, code };
        const { data } = await sdk.setStepCompletion({ client, path, body: { isDone } });
        get().storeCase(data);
      },

      async recordClaimFiling(caseId, filedDate) {
        const path = { case_id: caseId };
        const { data } = await sdk.recordClaimFiling({ client, path, body: { filedDate } });
        get().storeCase(data);
      },

      async deleteCase(caseId) {
        try {
          await sdk.deleteCase({ client, path: { case_id: caseId } });
        } catch (error) {
          // The retry of a deletion whose response was lost finds no case.
          if (toApiError(error).code !== 'not_found') throw error;
        }
        get().removeCase(caseId);
      },

      storeCase(caseView) {
        writeLog.push(caseView.id);
        set(({ casesById, errorsByCaseId }) => ({
          // The key order decides which of a lawyer's cases a restart keeps.
          casesById: {
            ...(scope.role === 'lawyer' ? omitKey(casesById, caseView.id) : casesById),
            [caseView.id]: caseView,
          },
          errorsByCaseId: { ...errorsByCaseId, [caseView.id]: undefined },
        }));
      },

      removeCase(caseId) {
        writeLog.push(caseId);
        set({ casesById: omitKey(get().casesById, caseId) });
      },
    }),
  );

  scope.onStart(() => {
    if (scope.role === 'employee') void store.getState().loadCases();
    return subscribeToCaseEvents(scope, store);
  });
  return store;
}
