import type { StoreApi } from 'zustand';

import { omitKey } from '@/lib/records';

import type { AccountScope } from './accountScope';
import { pruneRemovedCases } from './caseRemoval';
import type { CaseState } from './cases';
import type { DraftState } from './drafts/store';
import { createPersistedStore } from './persistence';

/** The app cannot read the calendar. A draft has the id of its case. Actions resolve once persisted. */
export interface CalendarEntryState {
  /** The deadlines that the owner's calendar may hold for each draft or case. */
  datesByCaseId: Record<string, string[] | undefined>;
  /** Keeps the earlier dates, since a new entry does not delete the old one. */
  recordEntry(caseId: string, deadlineDate: string): Promise<void>;
  /** Assumes that the calendar now holds `deadlineDate`, so that a later correction is reported too. */
  dismissOutdatedEntries(caseId: string, deadlineDate: string): Promise<void>;
}

export function createCalendarEntryStore(
  scope: AccountScope,
  cases: StoreApi<CaseState>,
  drafts: StoreApi<DraftState>,
) {
  const store = createPersistedStore<CalendarEntryState>(
    scope,
    { name: 'calendarEntries', version: 1, persistedKeys: ['datesByCaseId'] },
    (set, get) => ({
      datesByCaseId: {},

      async recordEntry(caseId, deadlineDate) {
        const { datesByCaseId } = get();
        const dates = [...new Set(datesByCaseId[caseId]).add(deadlineDate)];
        await set({ datesByCaseId: { ...datesByCaseId, [caseId]: dates } });
      },

      async dismissOutdatedEntries(caseId, deadlineDate) {
        await set({ datesByCaseId: { ...get().datesByCaseId, [caseId]: [deadlineDate] } });
      },
    }),
  );

  function listCaseIdsWithoutDraft(): string[] {
    const { draftsById } = drafts.getState();
    return Object.keys(store.getState().datesByCaseId).filter((caseId) => !(caseId in draftsById));
  }

  function removeDates(caseId: string): void {
    store.setState(({ datesByCaseId }) => ({ datesByCaseId: omitKey(datesByCaseId, caseId) }));
  }

  /** An uploaded draft is removed only after its case is stored, so it keeps its dates. */
  function pruneDiscardedDrafts(_state: DraftState, previous: DraftState): void {
    const { casesById } = cases.getState();
    for (const caseId of listCaseIdsWithoutDraft()) {
      if (caseId in previous.draftsById && !(caseId in casesById)) removeDates(caseId);
    }
  }

  /** A second handover continues a case, and its deadline, under a new id. */
  function copyDatesToSuccessors({ casesById }: CaseState): void {
    for (const [caseId, dates] of Object.entries(store.getState().datesByCaseId)) {
      const successorId = casesById[caseId]?.handover?.successorCaseId;
      const { datesByCaseId } = store.getState();
      if (successorId && successorId in casesById && !(successorId in datesByCaseId)) {
        store.setState({ datesByCaseId: { ...datesByCaseId, [successorId]: dates } });
      }
    }
  }

  scope.onStart(() => [
    pruneRemovedCases(cases, listCaseIdsWithoutDraft, removeDates),
    drafts.subscribe(pruneDiscardedDrafts),
    cases.subscribe(copyDatesToSuccessors),
  ]);
  return store;
}
