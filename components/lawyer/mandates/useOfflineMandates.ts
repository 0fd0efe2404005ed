import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FirmCase } from '@/api/generated';
import { filterMandates } from '@/lib/mandateFilter';
import { useConnectionStore, useFirmCaseStore, useSessionStore } from '@/store';

/** The stored open mandates that match the filter. Undefined while the server can be asked. */
export function useOfflineMandates(): FirmCase[] | undefined {
  const isOnline = useConnectionStore((state) => state.isOnline);
  const lawyerId = useSessionStore((state) => state.account?.id);
  // Online, a keystroke in the search field must not render the list.
  const filter = useFirmCaseStore((state) => (isOnline ? undefined : state.filter));
  const { items } = useStore(useFirmCaseStore((state) => state.openCaseCache));
  return useMemo(
    () => filter && filterMandates(items, filter, lawyerId),
    [filter, items, lawyerId],
  );
}
