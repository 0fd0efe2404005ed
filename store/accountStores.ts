import type { AccountScope } from './accountScope';
import { createCaseStore } from './cases';
import { createDateConfirmationStore } from './dateConfirmations';
import { createDraftStore } from './drafts/store';

/** Creates the stores that hold one account's data. Add each such store here. */
export function createAccountStores(scope: AccountScope) {
  const cases = createCaseStore(scope);
  const drafts = createDraftStore(scope, cases);

  return {
    scope,
    cases,
    dateConfirmations: createDateConfirmationStore(scope, cases),
    drafts,
  };
}

export type AccountStores = ReturnType<typeof createAccountStores>;
