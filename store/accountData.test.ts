import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { buildAcceptedCase, type ChatApp, buildMessage, startChatApp } from '@/test/chatFixtures';
import { PHOTO } from '@/test/draftFixtures';

let app: ChatApp;

const getDraftIds = () => Object.keys(app.getAccountStores().drafts.getState().draftsById);
const getTypedTexts = () => app.getAccountStores().composer.getState().textsByCaseId;

async function readAccountStorage(): Promise<string> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('accounts/'));
  return (await AsyncStorage.multiGet(keys)).flat().join();
}

async function expireSession(): Promise<void> {
  app.server.closeSockets(4401);
  await waitFor(async () => expect(await readAccountStorage()).not.toContain('/cache/'));
}

async function restartAfterDays(dayCount: number): Promise<void> {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(addDays(Date.now(), dayCount).getTime());
  await app.restart();
  clock.mockRestore();
}

beforeEach(async () => {
  app = await startChatApp({ messages: [buildMessage(1)] });
  const { chatHistory, composer, drafts } = app.getAccountStores();
  await chatHistory.getState().loadLatestMessages('case-1');
  composer.getState().setText('case-1', 'Not sent yet');
  await drafts.getState().addPage('draft-1', PHOTO);
});

test.each(['Nordlicht Logistik', 'Message 1'])(
  'an expired session leaves no copy of "%s" on the phone',
  async (text) => {
    expect(await readAccountStorage()).toContain(text);

    await expireSession();

    expect(await readAccountStorage()).not.toContain(text);
  },
);

test('typed text outlasts an expired session', async () => {
  await expireSession();
  app.server.on('GET /cases', () => ({ items: [buildAcceptedCase()], nextCursor: null }));

  await app.signIn();

  expect(getTypedTexts()).toEqual({ 'case-1': 'Not sent yet' });
});

test('a rescan outlasts an expired session', async () => {
  await app.getAccountStores().drafts.getState().addPage('case-1', PHOTO);
  await expireSession();

  await app.signIn();

  expect(getDraftIds()).toContain('case-1');
});

test('typed text is dropped if its case was deleted while the session was expired', async () => {
  await expireSession();
  app.server.on('GET /cases', () => ({ items: [], nextCursor: null }));

  await app.signIn();

  expect(getTypedTexts()).toEqual({});
});

test('an expired session keeps the reminders', async () => {
  jest.mocked(app.adapters.notifications.clearReminders).mockClear();

  await expireSession();

  expect(app.adapters.notifications.clearReminders).not.toHaveBeenCalled();
});

test("the next account's sign-in cancels an expired account's reminders", async () => {
  await expireSession();
  app.device.reminders = [{ id: 'a', triggerAt: new Date(), title: '', body: '', href: '/' }];

  await app.signIn({ id: 'account-2' });

  expect(app.device.reminders).toEqual([]);
});

test('a draft waits 29 days for its owner', async () => {
  await expireSession();
  await restartAfterDays(29);

  await app.signIn();

  expect(getDraftIds()).toEqual(['draft-1']);
});

test("an expired account's data is deleted after 30 days, also under another account", async () => {
  await expireSession();
  await app.signIn({ id: 'account-2' });

  await restartAfterDays(31);

  expect(await readAccountStorage()).not.toContain('account-1');
  expect(app.device.files.size).toBe(0);
});

test('signing in again cancels the deletion', async () => {
  await expireSession();
  await app.signIn();

  await restartAfterDays(31);

  expect(getDraftIds()).toEqual(['draft-1']);
});

test('a backup that is restored without its token loses the cached cases', async () => {
  app.device.token = null;

  await app.restart();

  expect(await readAccountStorage()).not.toContain('Nordlicht Logistik');
});

test('the next start finishes an interrupted sign-out', async () => {
  jest.mocked(app.adapters.files.deleteDirectory).mockRejectedValueOnce(new Error('Interrupted'));
  await expect(app.stores.session.getState().signOut()).rejects.toThrow('Interrupted');

  await app.restart();

  expect(await readAccountStorage()).toBe('');
  expect(app.device.files.size).toBe(0);
});
