import { differenceInCalendarDays, isAfter, parseISO } from 'date-fns';
import { useStore } from 'zustand';

import type { DeletedCase } from '@/api/generated';
import { useFirmCaseStore, useTodayStore } from '@/store';

// On a new phone no deletion has been seen, and old ones are no news.
const RECENT_DELETION_DAYS = 30;

/** The recent deletions that the lawyer has not yet acknowledged on this phone. */
export function useUnseenDeletions(): DeletedCase[] {
  const today = useTodayStore((state) => state.today);
  const seenDeletionTime = useFirmCaseStore((state) => state.seenDeletionTime);
  const deletedList = useFirmCaseStore((state) => state.deletedList);
  return useStore(deletedList, (state) => state.items).filter(
    ({ deletedAt }) =>
      differenceInCalendarDays(parseISO(today), parseISO(deletedAt)) <= RECENT_DELETION_DAYS &&
      (seenDeletionTime === null || isAfter(parseISO(deletedAt), parseISO(seenDeletionTime))),
  );
}
