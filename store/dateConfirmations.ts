import type { StoreApi } from 'zustand';

import type { CaseView } from '@/api/generated';

import type { AccountScope } from './accountScope';
import { pruneCaseRecords } from './caseRemoval';
import type { CaseState } from './cases';
import { createPersistedStore } from './persistence';

export interface DateConfirmationState {
  /** The pair of letter date and received date that the owner confirmed for each case. */
  datePairsByCaseId: Record<string, string>;
  confirmDates(caseView: CaseView): void;
}

function getDatePair({ analysis, receivedDate }: CaseView): string {
  return `${analysis?.noticeDate}/${receivedDate}`;
}

/** A confirmation lapses when either date changes. */
export function selectAreDatesConfirmed(state: DateConfirmationState, caseView: CaseView): boolean {
  return state.datePairsByCaseId[caseView.id] === getDatePair(caseView);
}

export function createDateConfirmationStore(scope: AccountScope, cases: StoreApi<CaseState>) {
  const store = createPersistedStore<DateConfirmationState>(
    scope,
    { name: 'dateConfirmations', version: 1, persistedKeys: ['datePairsByCaseId'] },
    (set, get) => ({
      datePairsByCaseId: {},
      confirmDates: (caseView) =>
        void set({
          datePairsByCaseId: { ...get().datePairsByCaseId, [caseView.id]: getDatePair(caseView) },
        }),
    }),
  );

  pruneCaseRecords(scope, cases, store, ['datePairsByCaseId']);
  return store;
}
