import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

import { getCacheDirectory } from './accountData';
import type { AccountScope } from './accountScope';

interface PersistenceOptions<State> {
  name: string;
  /** Raise it, and extend `migrate`, when the shape of a persisted value changes. */
  version: number;
  persistedKeys: (keyof State)[];
  /** The state only copies the server's data, so it is deleted as soon as the session ends. */
  isCache?: boolean;
  migrate?(persistedState: unknown, persistedVersion: number): Partial<State>;
}

function createAccountStorage<State>(scope: AccountScope): PersistStorage<State> {
  let writtenState: State | undefined;

  return {
    getItem: async (key) => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    async setItem(key, value) {
      // A write after sign-out would bring back data that was just deleted.
      if (!scope.isActive() || shallow(value.state, writtenState)) return;
      writtenState = value.state;
      try {
        await AsyncStorage.setItem(key, JSON.stringify(value));
      } catch (error) {
        writtenState = undefined;
        throw error;
      }
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/**
 * Creates a store whose `persistedKeys` are saved for the scope's account. They are loaded before
 * the account's screens appear and are deleted on sign-out.
 * `await set(...)` waits for the write and rejects if it fails.
 */
export function createPersistedStore<State extends object>(
  scope: AccountScope,
  { name, version, persistedKeys, isCache, migrate }: PersistenceOptions<State>,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): StoreApi<State> {
  const directory = isCache ? getCacheDirectory(scope.directory) : scope.directory;
  const store = createStore<State>()(
    persist<State, [], [], Partial<State>>(initializer, {
      name: `${directory}/${name}`,
      version,
      migrate,
      storage: createAccountStorage(scope),
      partialize: (state) =>
        Object.fromEntries(persistedKeys.map((key) => [key, state[key]])) as Partial<State>,
      skipHydration: true,
    }),
  );
  scope.onLoad(() => store.persist.rehydrate());
  return store;
}
