import type { AccountScope } from './accountScope';
import { createCaseStore } from './cases';
import { createDateConfirmationStore } from './dateConfirmations';

/** Creates the stores that hold one account's data. Add each such store here. */
export function createAccountStores(scope: AccountScope) {
  const cases = createCaseStore(scope);

  return {
    scope,
    cases,
    dateConfirmations: createDateConfirmationStore(scope, cases),
  };
}

export type AccountStores = ReturnType<typeof createAccountStores>;
