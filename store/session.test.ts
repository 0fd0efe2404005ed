import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { FakeFailure } from '@/test/fakeServer';
import { buildAccount } from '@/test/fixtures';
import { startTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;
const getSession = () => app.stores.session.getState();

beforeEach(async () => {
  app = await startTestApp();
});

test('a code request carries the invite code', async () => {
  app.server.on('POST /auth/code', () => '');

  await getSession().requestCode('kanzlei@example.com', 'INVITE');

  expect(app.server.requests[0]?.body).toEqual({
    email: 'kanzlei@example.com',
    inviteCode: 'INVITE',
  });
});

test('a wrong code leaves the sign-in pending', async () => {
  app.server.on('POST /auth/code', () => '');
  app.server.on('POST /auth/verify', () => new FakeFailure(401, { code: 'invalid_code' }));
  await getSession().requestCode('anna@example.com');

  await expect(getSession().verifyCode('000000')).rejects.toMatchObject({ code: 'invalid_code' });

  expect(getSession()).toMatchObject({
    status: 'signedOut',
    pendingSignIn: { email: 'anna@example.com' },
  });
});

test('the session is restored while the server is unreachable', async () => {
  await app.signIn();

  await app.restart();

  expect(getSession()).toMatchObject({ status: 'signedIn', account: { id: 'account-1' } });
});

test('a token that outlasted a reinstall is cleared', async () => {
  await app.signIn();
  await AsyncStorage.clear();

  await app.restart();

  expect(getSession().status).toBe('signedOut');
  expect(app.device.token).toBeNull();
});

test('an unauthorized response expires the session', async () => {
  await app.signIn();
  app.server.on('GET /account', () => new FakeFailure(401, { code: 'unauthorized' }));

  await expect(getSession().refreshAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(getSession()).toMatchObject({ status: 'signedOut', isExpired: true });
  expect(app.device.token).toBeNull();
});

test('socket close code 4401 expires the session', async () => {
  await app.signIn();

  app.server.closeSockets(4401);

  expect(getSession()).toMatchObject({ status: 'signedOut', isExpired: true });
});

test('sign-out revokes the token on the server', async () => {
  await app.signIn();

  await getSession().signOut();

  await waitFor(() => expect(app.server.getRequests('POST /auth/sign-out')).toHaveLength(1));
  expect(app.server.requests.at(-1)?.headers.Authorization).toBe('Bearer token-account-1');
});

test('sign-out succeeds while the server is unreachable', async () => {
  await app.signIn();

  await getSession().signOut();

  expect(getSession()).toMatchObject({ status: 'signedOut', isExpired: false });
  expect(app.device.token).toBeNull();
});

test('sign-out succeeds while the keychain is unreadable', async () => {
  await app.signIn();
  jest.mocked(app.adapters.tokenStore.readToken).mockRejectedValue(new Error('Keychain locked'));

  await getSession().signOut();

  expect(getSession().status).toBe('signedOut');
});

test("the account's locale follows the app's language", async () => {
  app.server.on('PATCH /account', ({ body }) => buildAccount(body));
  await app.signIn();

  app.stores.settings.getState().setLanguage('de');

  await waitFor(() => expect(getSession().account?.locale).toBe('de'));
});

test('an operator cannot sign in to the app', async () => {
  await expect(app.signIn({ role: 'admin' })).rejects.toMatchObject({ code: 'forbidden' });

  expect(app.device.token).toBeNull();
});

test('a refresh that predates the consents does not undo them', async () => {
  await app.signIn({ hasRequiredConsents: false });
  app.server.on('POST /account/consents', () => buildAccount({ hasRequiredConsents: true }));
  app.server.on('GET /account', async () => {
    await getSession().acceptConsents();
    return buildAccount({ hasRequiredConsents: false });
  });

  await getSession().refreshAccount();

  expect(getSession().account?.hasRequiredConsents).toBe(true);
});
