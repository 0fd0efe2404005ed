import { trackSystemActivity } from '@/lib/systemActivity';
import { startTestApp, type TestApp } from '@/test/testApp';

import { selectIsLocked } from './appLock';

const SECOND_MS = 1000;

let app: TestApp;
const getLock = () => app.getAccountStores().appLock.getState();
const isLocked = () => selectIsLocked(getLock());
const getAuthentication = () => jest.mocked(app.adapters.localAuthentication);

function leaveAndReturn(seconds: number): void {
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
  app.stores.connection.setState({ isForeground: false });
  getTime.mockReturnValue(seconds * SECOND_MS);
  app.stores.connection.setState({ isForeground: true });
  getTime.mockRestore();
}

beforeEach(async () => {
  app = await startTestApp();
  await app.signIn();
});

test('a phone without a passcode cannot turn the lock on', async () => {
  getAuthentication().isAvailable.mockResolvedValue(false);

  expect(await getLock().setEnabled(true, 'prompt')).toBe('unavailable');
  expect(getLock().isEnabled).toBe(false);
});

test('a disabled lock ignores time in the background', () => {
  leaveAndReturn(3600);

  expect(isLocked()).toBe(false);
});

describe('an enabled lock', () => {
  beforeEach(() => getLock().setEnabled(true, 'prompt'));

  test('locks at the start', async () => {
    await app.restart();

    expect(isLocked()).toBe(true);
  });

  test.each([
    [59, false],
    [60, true],
    [-5, true],
  ])('after %d seconds in the background has isLocked %p', (seconds, expected) => {
    leaveAndReturn(seconds);

    expect(isLocked()).toBe(expected);
  });

  test.each([
    [300, false],
    [600, true],
  ])('after %d seconds in a picker has isLocked %p', async (seconds, expected) => {
    const picking = trackSystemActivity(Promise.resolve());
    leaveAndReturn(seconds);
    await picking;

    expect(isLocked()).toBe(expected);
  });

  test('stays on when the authentication to turn it off fails', async () => {
    getAuthentication().authenticate.mockResolvedValue(false);

    await getLock().setEnabled(false, 'prompt');

    expect(getLock().isEnabled).toBe(true);
  });

  test("turns itself off when the phone's passcode was removed", async () => {
    await app.restart();
    getAuthentication().isAvailable.mockResolvedValue(false);

    await getLock().unlock('prompt');

    expect(isLocked()).toBe(false);
  });

  test('hides the content in the app switcher until sign-out', async () => {
    await app.stores.session.getState().signOut();

    const { calls } = jest.mocked(app.adapters.appSwitcher.setContentHidden).mock;
    expect(calls.slice(-2)).toEqual([[true], [false]]);
  });
});
