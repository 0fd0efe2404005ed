import type { AccountScope } from './accountScope';

/** Creates the stores that hold one account's data. Add each such store here. */
export function createAccountStores(scope: AccountScope) {
  return { scope };
}

export type AccountStores = ReturnType<typeof createAccountStores>;
