import { waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';

import { startTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;
const getSocket = () => app.getAccountStores().scope.socket;

function reportNetworkState(isConnected: boolean): void {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
}

beforeEach(async () => {
  app = await startTestApp();
  await app.signIn();
});

test("the socket's first frame is the token", () => {
  expect(app.server.sentFrames).toEqual([{ token: 'token-account-1' }]);
});

test('losing the network closes the socket', () => {
  reportNetworkState(false);

  expect(app.stores.connection.getState()).toMatchObject({
    isOnline: false,
    socketState: 'closed',
  });
});

test('regaining the network triggers a resync', async () => {
  const listener = jest.fn();
  getSocket().subscribeToResync(listener);

  reportNetworkState(false);
  reportNetworkState(true);

  await waitFor(() => expect(listener).toHaveBeenCalledTimes(1));
});

test('the socket reconnects after the server closes it', async () => {
  app.server.closeSockets(1012);

  expect(app.stores.connection.getState().socketState).toBe('connecting');
  await waitFor(() => expect(app.stores.connection.getState().socketState).toBe('ready'), {
    timeout: 10_000,
  });
});
