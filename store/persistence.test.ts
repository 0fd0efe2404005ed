import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeFailure } from '@/test/fakeServer';
import { buildCase } from '@/test/fixtures';
import { startTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;
const getCases = () => app.getAccountStores().cases.getState();
const getSession = () => app.stores.session.getState();
const listAccountKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('accounts/'));

beforeEach(async () => {
  app = await startTestApp();
  await app.signIn({ id: 'anna' });
  getCases().storeCase(buildCase({ id: 'case-1' }));
});

test('account data survives a restart', async () => {
  await app.restart();

  expect(Object.keys(getCases().casesById)).toEqual(['case-1']);
});

test('account data is stored with its version', async () => {
  const json = await AsyncStorage.getItem('accounts/anna/cache/cases');

  expect(JSON.parse(json!).version).toBe(2);
});

test("the next account does not see an expired account's data", async () => {
  app.server.closeSockets(4401);

  await app.signIn({ id: 'ben' });

  expect(getCases().casesById).toEqual({});
});

test("sign-out deletes the account's state, files, downloads and reminders", async () => {
  await app.adapters.files.persistFile('file:///capture.jpg', 'accounts/anna/page.jpg');

  await getSession().signOut();

  expect(await listAccountKeys()).toEqual([]);
  expect(app.device.files.size).toBe(0);
  expect(app.adapters.files.clearCaches).toHaveBeenCalled();
  expect(app.adapters.notifications.clearReminders).toHaveBeenCalled();
});

test('a store writes nothing after sign-out', async () => {
  const { storeCase } = getCases();
  await getSession().signOut();

  storeCase(buildCase({ id: 'late' }));

  expect(await listAccountKeys()).toEqual([]);
});

test("an ended session's store sends no request", async () => {
  const { loadCase } = getCases();
  await getSession().signOut();
  await app.signIn({ id: 'ben' });
  app.server.on('GET /cases/case-1', () => new FakeFailure(401, { code: 'unauthorized' }));

  await loadCase('case-1');

  expect(app.server.getRequests('GET /cases/case-1')).toEqual([]);
  expect(getSession().account?.id).toBe('ben');
});
