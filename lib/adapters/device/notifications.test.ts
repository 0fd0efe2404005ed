import * as Notifications from 'expo-notifications';

import type { Reminder } from '../types';
import { notifications } from './notifications';

const mockScheduledIds: string[] = [];

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => mockScheduledIds.push(identifier)),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => mockScheduledIds.splice(0)),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function buildReminder(hourOffset: number): Reminder {
  const triggerAt = new Date(Date.now() + hourOffset * 3_600_000);
  return {
    id: `in-${hourOffset}`,
    triggerAt,
    title: 'Frist',
    body: 'Noch 3 Tage',
    href: '/cases/1',
  };
}

test('past reminders are not scheduled', async () => {
  await notifications.replaceReminders([buildReminder(-1), buildReminder(1)], 'Fristen');

  expect(mockScheduledIds).toEqual(['in-1']);
});

test('only the 64 soonest reminders are scheduled', async () => {
  const latestFirst = Array.from({ length: 70 }, (_, index) => buildReminder(70 - index));

  await notifications.replaceReminders(latestFirst, 'Fristen');

  expect(mockScheduledIds).toHaveLength(64);
  expect(mockScheduledIds.at(-1)).toBe('in-64');
});

test('of overlapping updates the last one holds', async () => {
  await Promise.all([
    notifications.replaceReminders([buildReminder(1), buildReminder(2)], 'Fristen'),
    notifications.clearReminders(),
  ]);

  expect(mockScheduledIds).toEqual([]);
});

test('reminders use a named Android channel', async () => {
  await notifications.replaceReminders([buildReminder(1)], 'Fristen');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'deadlines',
    expect.objectContaining({ name: 'Fristen' }),
  );
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    { trigger: { channelId: 'deadlines' } },
  ]);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is %s', async (status, expected) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status as never);

  expect(await notifications.getPermission()).toBe(expected);
});

test('the tap that launched the app is reported', () => {
  const response = { notification: { request: { content: { data: { href: '/cases/1' } } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as never);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/cases/1']]);
});
