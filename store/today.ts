import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { getBerlinDate } from '@/lib/berlinDate';
import { toCalendarDate } from '@/lib/calendarDate';

// Midnight in every time zone is a full quarter of an hour in UTC.
const REFRESH_INTERVAL_MS = 15 * millisecondsInMinute;

export interface TodayState {
  /** The date in Europe/Berlin, as `yyyy-MM-dd`. */
  today: string;
  /** The date in the device's time zone, in which timestamps are shown. No deadline depends on it. */
  deviceToday: string;
}

function getCurrentDates(): TodayState {
  const now = new Date();
  return { today: getBerlinDate(now), deviceToday: toCalendarDate(now) };
}

export function createTodayStore(): StoreApi<TodayState> {
  return createStore<TodayState>(getCurrentDates);
}

/** Updates `store` at midnight and on return to the foreground. Returns the function that stops it. */
export function watchToday(store: StoreApi<TodayState>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    store.setState(getCurrentDates());
    clearTimeout(timer);
    timer = setTimeout(refreshToday, REFRESH_INTERVAL_MS - (Date.now() % REFRESH_INTERVAL_MS));
  }

  refreshToday();
  const subscription = AppState.addEventListener('change', refreshToday);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
