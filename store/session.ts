import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createApi } from '@/api/client';
import { ApiError, ignoreApiError, toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { Account, AccountChanges } from '@/api/generated';

import { type AccountScope, createAccountScope, type Credentials } from './accountScope';
import { createAccountStores, type AccountStores } from './accountStores';
import type { Environment } from './environment';
import { clearAccountData } from './persistence';
import { watchRevocation } from './revocation';

export interface PendingSignIn {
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
  /** Whether the server ended the last session. The account's data then stays on the phone. */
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
  const { tokenStore } = adapters;
  // The scope whose deletion request has no answer yet, or never got one.
  let possiblyDeletedScope: AccountScope | null = null;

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
    await scope.load();

    const { account } = credentials;
    store.setState({
      status: 'signedIn',
      account,
      accountStores,
      pendingSignIn: null,
      isExpired: false,
    });
    scope.start();
  }

  async function endSession(isExpired: boolean): Promise<void> {
    getScope().stop();
    store.setState({
      status: 'signedOut',
      account: null,
      accountStores: createStoresFor(null),
      isExpired,
    });
    await tokenStore.clearToken();
  }

  async function expireSession(): Promise<void> {
    const scope = getScope();
    await endSession(true);
    await (scope === possiblyDeletedScope
      ? clearAccountData(scope)
      : adapters.files.clearDownloads());
  }

  /** The server writes e-mails in the account's `locale`, so that follows the app's language. */
  async function synchronizeAccount(): Promise<void> {
    const { account, refreshAccount, updateAccount } = store.getState();
    const locale = settings.getState().language;
    await (account?.locale === locale ? refreshAccount() : updateAccount({ locale }));
  }

  async function storeAccount(request: Promise<{ data: Account }>): Promise<void> {
    const { data: account } = await request;
    if (account.id === store.getState().account?.id) store.setState({ account });
  }

  /** Unlike the scope's own client, this one is not cancelled when the session ends. */
  function createDetachedClient(token: string | null) {
    return createApi({
      baseUrl: adapters.apiUrl,
      token,
      files: adapters.files,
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
          await (account && token ? startSession({ account, token }) : endSession(false));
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
          storeAccount(
            sdk.recordConsents({ client: getClient(), body: { kinds: ['terms', 'disclaimer'] } }),
          ),

        refreshAccount: () => storeAccount(sdk.getAccount({ client: getClient() })),

        updateAccount: (body) => storeAccount(sdk.updateAccount({ client: getClient(), body })),

        confirmEmailChange: (email, code) =>
          storeAccount(sdk.confirmEmailChange({ client: getClient(), body: { email, code } })),

        async deleteAccount() {
          const scope = getScope();
          possiblyDeletedScope = scope;
          try {
            // The server closes the socket, which ends the session, possibly before it responds.
            await sdk.deleteAccount({ client: createDetachedClient(await tokenStore.readToken()) });
          } catch (error) {
            const { code, isTransient } = toApiError(error);
            if (code === 'unauthorized') await expireSession();
            if (!isTransient) possiblyDeletedScope = null;
            throw error;
          }
          await endSession(false);
          await clearAccountData(scope);
        },

        async signOut() {
          const scope = getScope();
          const token = await tokenStore.readToken();
          await endSession(false);
          void revokeToken(token).catch(ignoreApiError);
          await clearAccountData(scope);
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
