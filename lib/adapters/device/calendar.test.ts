import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const event = { title: 'Klagefrist', notes: '', date: '2025-03-26' };

function setSystemVersion(version: string): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version as never);
}

test('the dialog opens on the given day without a permission request', async () => {
  setSystemVersion('17.0');

  await calendar.openEventDialog(event);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allDay: true, startDate: new Date(2025, 2, 26, 12) }),
  );
});

test('a refused permission stops the dialog on iOS 16 only', async () => {
  setSystemVersion('16.4');

  expect(await calendar.openEventDialog(event)).toBe(
    Platform.OS === 'ios' ? 'denied' : 'possiblySaved',
  );
});

test.each([
  ['saved', 'possiblySaved'],
  ['done', 'possiblySaved'],
  ['canceled', 'cancelled'],
  ['deleted', 'cancelled'],
])('the dialog action %s is reported as %s', async (action, expected) => {
  setSystemVersion('17.0');
  jest.mocked(createEventInCalendarAsync).mockResolvedValueOnce({ action, id: null } as never);

  expect(await calendar.openEventDialog(event)).toBe(expected);
});
