import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import type { Account } from '@/api/generated';
import { UiProvider } from '@/components/ui/UiProvider';
import { AdaptersContext } from '@/lib/adapters/context';
import { StoresContext } from '@/store/context';
import { createStores, type Stores } from '@/store/createStores';

import { createFakeServer } from './fakeServer';
import { buildAccount } from './fixtures';
import { createMemoryAdapters } from './memoryAdapters';

const runningStores: Stores[] = [];

const stopStores = () => act(() => runningStores.splice(0).forEach((stores) => stores.stop()));

afterEach(async () => {
  stopStores();
  // `renderRouter` installs fake timers.
  jest.useRealTimers();
  await AsyncStorage.clear();
});

/** Starts the real stores, signed out and in English, on in-memory adapters and a fake server. */
export async function startTestApp() {
  const { adapters, device } = createMemoryAdapters();
  const server = createFakeServer();

  async function startStores(): Promise<Stores> {
    const stores = createStores(adapters, server.transport);
    runningStores.push(stores);
    await stores.start();
    return stores;
  }

  const app = {
    adapters,
    device,
    server,
    stores: await startStores(),

    getAccountStores: () => app.stores.session.getState().accountStores,

    /** Signs in with the token `token-<account id>`, and waits until the socket is ready. */
    async signIn(overrides: Partial<Account> = {}) {
      const account = buildAccount(overrides);
      server.on('POST /auth/code', () => '');
      server.on('POST /auth/verify', () => ({
        token: `token-${account.id}`,
        role: account.role,
        account,
      }));
      await act(async () => {
        await app.stores.session.getState().requestCode(account.email);
        await app.stores.session.getState().verifyCode('123456');
      });
      await waitFor(() => expect(app.stores.connection.getState().socketState).toBe('ready'), {
        interval: 1,
      });
    },

    /** Simulates a killed and relaunched app: only persisted state remains. */
    async restart() {
      stopStores();
      app.stores = await startStores();
    },

    /** The `wrapper` of `renderRouter` and `renderHook`. */
    Providers: ({ children }: { children: ReactNode }) => (
      <AdaptersContext value={adapters}>
        <StoresContext value={app.stores}>
          <UiProvider>{children}</UiProvider>
        </StoresContext>
      </AdaptersContext>
    ),

    render: (element: ReactElement) => render(element, { wrapper: app.Providers }),
  };
  return app;
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;
