import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createApi } from '@/api/client';
import { ApiError, ignoreApiError, toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { Account, AccountChanges } from '@/api/generated';

import { cancelDataDeletion, runDataDeletions, scheduleDataDeletion } from './accountData';
import { type AccountScope, createAccountScope, type Credentials } from './accountScope';
import { createAccountStores, type AccountStores } from './accountStores';
import type { Environment } from './environment';
import { watchRevocation } from './revocation';

// How long drafts and typed text wait for their owner after the server has ended the session. The
// phone cannot tell an expired session from a deleted account, whose data must be gone by then.
const UNSENT_DATA_RETENTION_MS = 30 * millisecondsInDay;

interface PendingSignIn {
  email: string;
  inviteCode?: string;
}

/** Actions that call the server reject with an `ApiError`. */
export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  account: Account | null;
  accountStores: AccountStores;
  /** The address that a code was sent to. */
  pendingSignIn: PendingSignIn | null;
  /** Whether the server ended the last session. */
  isExpired: boolean;
  restoreSession(): Promise<void>;
  requestCode(email: string, inviteCode?: string): Promise<void>;
  verifyCode(code: string): Promise<void>;
  acceptConsents(): Promise<void>;
  refreshAccount(): Promise<void>;
  updateAccount(changes: AccountChanges): Promise<void>;
  /** Takes the code that was sent to the new address. */
  confirmEmailChange(email: string, code: string): Promise<void>;
  /** Deletes the account on the server, then signs out. */
  deleteAccount(): Promise<void>;
  /** Works offline, and deletes the account's data from the phone. */
  signOut(): Promise<void>;
}

export function createSessionStore(environment: Environment) {
  const { adapters, settings, transport } = environment;
  const { tokenStore, files, notifications } = adapters;
  // The scope whose deletion request has no answer yet, or never got one.
  let possiblyDeletedScope: AccountScope | null = null;
  let accountChangeCount = 0;

  const createStoresFor = (credentials: Credentials | null): AccountStores =>
    createAccountStores(createAccountScope(environment, credentials, () => void expireSession()));

  const getScope = () => store.getState().accountStores.scope;
  const getClient = () => getScope().api.client;

  async function startSession(credentials: Credentials): Promise<void> {
    const accountStores = createStoresFor(credentials);
    const { scope } = accountStores;
    const synchronize = () => void synchronizeAccount().catch(ignoreApiError);
    const refresh = () => void store.getState().refreshAccount().catch(ignoreApiError);
    scope.onStart(() => [
      scope.socket.subscribeToResync(synchronize),
      scope.socket.subscribe('account:updated', refresh),
      settings.subscribe(synchronize),
      watchRevocation(store),
    ]);
    const { account } = credentials;
    await Promise.all([scope.load(), cancelDataDeletion(account.id)]);

    store.setState({
      status: 'signedIn',
      account,
      accountStores,
      pendingSignIn: null,
      isExpired: false,
    });
    scope.start();
  }

  /** Unsent data and the reminders stay if `retentionMs` is positive, since deadlines keep running. */
  async function endSession({ isExpired = false, retentionMs = 0 } = {}): Promise<void> {
    const { account } = store.getState();
    getScope().stop();
    const scheduling = account && scheduleDataDeletion(account.id, retentionMs);
    store.setState({
      status: 'signedOut',
      account: null,
      accountStores: createStoresFor(null),
      isExpired,
    });
    await Promise.all([
      tokenStore.clearToken(),
      files.clearCaches(),
      retentionMs === 0 && notifications.clearReminders(),
      scheduling?.then(() => runDataDeletions(files)),
    ]);
  }

  function expireSession(): Promise<void> {
    const retentionMs = getScope() === possiblyDeletedScope ? 0 : UNSENT_DATA_RETENTION_MS;
    return endSession({ isExpired: true, retentionMs });
  }

  /** The server writes e-mails in the account's `locale`, so that follows the app's language. */
  async function synchronizeAccount(): Promise<void> {
    const { account, refreshAccount, updateAccount } = store.getState();
    const locale = settings.getState().language;
    await (account?.locale === locale ? refreshAccount() : updateAccount({ locale }));
  }

  function storeAccount(account: Account): void {
    if (account.id === store.getState().account?.id) store.setState({ account });
  }

  async function changeAccount(request: Promise<{ data: Account }>): Promise<void> {
    const { data: account } = await request;
    accountChangeCount += 1;
    storeAccount(account);
  }

  /** Unlike the scope's own client, this one is not cancelled when the session ends. */
  function createDetachedClient(token: string | null) {
    return createApi({
      baseUrl: adapters.apiUrl,
      token,
      files,
      httpAdapter: transport.httpAdapter,
      getLanguage: () => settings.getState().language,
    }).client;
  }

  async function revokeToken(token: string | null): Promise<void> {
    await sdk.signOut({ client: createDetachedClient(token) });
  }

  const store = createStore<SessionState>()(
    persist(
      (set, get): SessionState => ({
        status: 'restoring',
        account: null,
        accountStores: createStoresFor(null),
        pendingSignIn: null,
        isExpired: false,

        async restoreSession() {
          await store.persist.rehydrate();
          const { account } = get();
          // The iOS keychain outlasts an uninstall. A token without an account is such a leftover.
          // An unreadable token counts as none, since signing in again replaces it.
          const token = account && (await tokenStore.readToken().catch(() => null));
          if (account && token) await startSession({ account, token });
          else await endSession({ isExpired: !!account, retentionMs: UNSENT_DATA_RETENTION_MS });
          await runDataDeletions(files);
        },

        async requestCode(email, inviteCode) {
          const pendingSignIn = { email, inviteCode };
          await sdk.requestCode({ client: getClient(), body: pendingSignIn });
          set({ pendingSignIn });
        },

        async verifyCode(code) {
          const { pendingSignIn } = get();
          if (!pendingSignIn) throw new ApiError('invalid_code', 'No code has been requested');
          const body = { email: pendingSignIn.email, code };
          const { data: credentials } = await sdk.verifyCode({ client: getClient(), body });
          if (credentials.role === 'admin') {
            void revokeToken(credentials.token).catch(ignoreApiError);
            throw new ApiError('forbidden', 'role must be employee or lawyer, got admin');
          }
          await tokenStore.writeToken(credentials.token);
          await startSession(credentials);
        },

        acceptConsents: () =>
          changeAccount(
            sdk.recordConsents({ client: getClient(), body: { kinds: ['terms', 'disclaimer'] } }),
          ),

        async refreshAccount() {
          const expectedChangeCount = accountChangeCount;
          const { data: account } = await sdk.getAccount({ client: getClient() });
          // The response could predate a change that overlapped it.
          if (accountChangeCount === expectedChangeCount) storeAccount(account);
        },

        updateAccount: (body) => changeAccount(sdk.updateAccount({ client: getClient(), body })),

        confirmEmailChange: (email, code) =>
          changeAccount(sdk.confirmEmailChange({ client: getClient(), body: { email, code } })),

        async deleteAccount() {
          possiblyDeletedScope = getScope();
          try {
            // The server closes the socket, which ends the session, possibly before it responds.
            await sdk.deleteAccount({ client: createDetachedClient(getScope().token) });
          } catch (error) {
            const { code, isTransient } = toApiError(error);
            if (code === 'unauthorized') await expireSession();
            if (!isTransient) possiblyDeletedScope = null;
            throw error;
          }
          await endSession();
        },

        async signOut() {
          const { token } = getScope();
          const ending = endSession();
          void revokeToken(token).catch(ignoreApiError);
          await ending;
        },
      }),
      {
        name: 'session',
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ account }) => ({ account }),
        skipHydration: true,
      },
    ),
  );
  return store;
}
