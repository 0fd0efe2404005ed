import { AppState } from 'react-native';

import { createTodayStore, watchToday } from './today';

function startTodayStore(instant: string) {
  jest.useFakeTimers({ now: new Date(instant) });
  const store = createTodayStore();
  watchToday(store);
  return store;
}

afterEach(() => jest.useRealTimers());

test.each([
  ['winter', '2025-03-10T22:59:59Z', '2025-03-10', '2025-03-11'],
  ['summer', '2025-07-10T21:59:59Z', '2025-07-10', '2025-07-11'],
])('the date changes at midnight in Berlin in %s', (_season, instant, before, after) => {
  const store = startTodayStore(instant);
  expect(store.getState().today).toBe(before);

  jest.advanceTimersByTime(1000);

  expect(store.getState().today).toBe(after);
});

test("the device's date changes at its own midnight", () => {
  const store = startTodayStore('2025-03-10T23:59:59');
  expect(store.getState().deviceToday).toBe('2025-03-10');

  jest.advanceTimersByTime(1000);

  expect(store.getState().deviceToday).toBe('2025-03-11');
});

test('the date is refreshed on return to the foreground', () => {
  const store = startTodayStore('2025-03-10T10:00:00Z');
  jest.setSystemTime(new Date('2025-03-12T10:00:00Z'));

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(store.getState().today).toBe('2025-03-12');
});
