import { act } from '@testing-library/react-native';

import { EMPTY_ANSWER_VALUES } from '@/lib/answers';
import { buildAnalysedCase, buildHandover } from '@/test/caseFixtures';
import { startTestApp, type TestApp } from '@/test/testApp';

// Far enough ahead that no reminder is in the past on the real clock.
const CASE = buildAnalysedCase({ deadlineDate: '2099-01-26' });

let app: TestApp;

const listReminderDays = () => app.device.reminders.map(({ triggerAt }) => triggerAt.getDate());
const storeCase = (changes = {}) =>
  act(async () =>
    app
      .getAccountStores()
      .cases.getState()
      .storeCase({ ...CASE, ...changes }),
  );

function returnToForeground() {
  return act(async () => {
    app.stores.connection.setState({ isForeground: false });
    app.stores.connection.setState({ isForeground: true });
  });
}

beforeEach(async () => {
  app = await startTestApp();
  app.device.notificationPermission = 'granted';
  await app.signIn();
  await storeCase();
});

test('a stored case is scheduled', () => {
  expect(listReminderDays()).toEqual([12, 19, 23, 25]);
});

test('a changed deadline moves the reminders', async () => {
  await storeCase({ deadlineDate: '2099-01-27' });

  expect(listReminderDays()).toEqual([13, 20, 24, 26]);
});

test('acceptance ends the reminders', async () => {
  await storeCase({ status: 'accepted', handover: buildHandover() });

  expect(app.device.reminders).toEqual([]);
});

test('deletion ends the reminders', async () => {
  await act(async () => app.getAccountStores().cases.getState().removeCase(CASE.id));

  expect(app.device.reminders).toEqual([]);
});

test('sign-out ends the reminders', async () => {
  await act(() => app.stores.session.getState().signOut());

  expect(app.device.reminders).toEqual([]);
});

test('a change of language rewrites the reminders', async () => {
  await act(async () => app.stores.settings.getState().setLanguage('de'));

  expect(app.device.reminders[0]?.title).toBe('Noch 14 Tage bis zu Ihrer Frist');
});

test("a draft's deadline is scheduled", async () => {
  const { updateDraft, saveValues } = app.getAccountStores().drafts.getState();

  await act(() => saveValues('draft-1', EMPTY_ANSWER_VALUES));
  await act(() => updateDraft('draft-1', { deadlineDate: '2099-02-20' }));

  expect(listReminderDays().slice(4)).toEqual([6, 13, 17, 19]);
});

test('typing in a draft schedules nothing anew', async () => {
  const replaceReminders = jest.mocked(app.adapters.notifications.replaceReminders).mockClear();
  const { saveValues } = app.getAccountStores().drafts.getState();

  await act(() => saveValues('draft-1', { ...EMPTY_ANSWER_VALUES, employerName: 'N' }));

  expect(replaceReminders).not.toHaveBeenCalled();
});

test('switched-off reminders stay off after a restart', async () => {
  await act(async () => app.getAccountStores().reminders.getState().disableReminders());

  await act(() => app.restart());

  expect(app.device.reminders).toEqual([]);
});

test('a permission that was withdrawn in the background is noticed on return', async () => {
  app.device.notificationPermission = 'denied';

  await returnToForeground();

  expect(app.getAccountStores().reminders.getState().permission).toBe('denied');
});

test('a return to the foreground plans anew, since the time zone may have changed', async () => {
  const replaceReminders = jest.mocked(app.adapters.notifications.replaceReminders).mockClear();

  await returnToForeground();

  expect(replaceReminders).toHaveBeenCalledTimes(1);
});

test('a failed schedule is repeated on return to the foreground', async () => {
  jest.mocked(app.adapters.notifications.replaceReminders).mockRejectedValueOnce(new Error('Full'));
  await storeCase({ deadlineDate: '2099-01-27' });

  await returnToForeground();

  expect(listReminderDays()).toEqual([13, 20, 24, 26]);
});
