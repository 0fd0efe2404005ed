import type { AccountScope } from './accountScope';
import { createCaseStore } from './cases';

/** Creates the stores that hold one account's data. Add each such store here. */
export function createAccountStores(scope: AccountScope) {
  const cases = createCaseStore(scope);

  return {
    scope,
    cases,
  };
}

export type AccountStores = ReturnType<typeof createAccountStores>;
