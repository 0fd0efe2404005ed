import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { FakeFailure } from '@/test/fakeServer';
import { startTestApp, type TestApp } from '@/test/testApp';

const CLOSE_UNAUTHORIZED = 4401;
const CACHE_KEY = 'accounts/account-1/cache';

let app: TestApp;
const getSession = () => app.stores.session.getState();

beforeEach(async () => {
  app = await startTestApp();
  await app.signIn();
  await AsyncStorage.setItem(CACHE_KEY, 'letter');
  app.device.files.set('accounts/account-1/page.jpg', 'file:///page.jpg');
});

test("deletion removes the phone's copies, reminders and token", async () => {
  app.server.on('DELETE /account', () => '');

  await getSession().deleteAccount();

  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  expect(app.device).toMatchObject({ token: null, files: new Map() });
  expect(app.adapters.notifications.clearReminders).toHaveBeenCalled();
});

test('a socket that closes before the response is not reported as an expired session', async () => {
  app.server.on('DELETE /account', async () => {
    app.server.closeSockets(CLOSE_UNAUTHORIZED);
    await waitFor(() => expect(getSession().status).toBe('signedOut'));
    return '';
  });

  await getSession().deleteAccount();

  expect(getSession().isExpired).toBe(false);
});

test("after a lost response, the session's end removes the phone's copies", async () => {
  await expect(getSession().deleteAccount()).rejects.toMatchObject({ code: 'network' });

  app.server.closeSockets(CLOSE_UNAUTHORIZED);

  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull());
});

test('a refused deletion keeps the session and the data', async () => {
  app.server.on('DELETE /account', () => new FakeFailure(409, { code: 'firm_has_open_cases' }));

  await expect(getSession().deleteAccount()).rejects.toMatchObject({ status: 409 });

  expect(getSession().status).toBe('signedIn');
  expect(await AsyncStorage.getItem(CACHE_KEY)).toBe('letter');
});
