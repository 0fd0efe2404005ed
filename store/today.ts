import { millisecondsInHour } from 'date-fns/constants';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { getBerlinDate } from '@/lib/berlinDate';

export interface TodayState {
  /** The date in Europe/Berlin, as `yyyy-MM-dd`. */
  today: string;
}

export function createTodayStore(): StoreApi<TodayState> {
  return createStore<TodayState>(() => ({ today: getBerlinDate(new Date()) }));
}

/** Updates `store` at midnight and on return to the foreground. Returns the function that stops it. */
export function watchToday(store: StoreApi<TodayState>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    store.setState({ today: getBerlinDate(new Date()) });
    clearTimeout(timer);
    // Midnight in Berlin is a full hour in UTC, in summer and in winter.
    timer = setTimeout(refreshToday, millisecondsInHour - (Date.now() % millisecondsInHour));
  }

  refreshToday();
  const subscription = AppState.addEventListener('change', refreshToday);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
