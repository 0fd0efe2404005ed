import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { PoolCase } from '@/api/generated';
import { restoreRemovedItems } from '@/lib/listChanges';
import { usePoolStore } from '@/store';
import type { PagedList } from '@/store/pagedList';

const REMOVED_ROW_DURATION_MS = 6000;

/** The list's cases. A case that leaves the pool keeps its row for a moment, so that no other row moves. */
export function usePoolRows(list: PagedList<PoolCase>) {
  const { items, nextCursor } = useStore(list);
  const claimedCaseIds = usePoolStore((state) => state.claimedCaseIds);
  const [shown, setShown] = useState({ items, rows: items });
  const availableIds = useMemo(() => new Set(items.map(({ id }) => id)), [items]);

  if (shown.items !== items) {
    const rows = restoreRemovedItems(shown.rows, items, nextCursor !== null).filter(
      // The lawyer's own case must not read as unavailable.
      ({ id }) => availableIds.has(id) || !claimedCaseIds.includes(id),
    );
    setShown({ items, rows });
  }

  useEffect(() => {
    if (shown.rows.length === shown.items.length) return;
    const timeout = setTimeout(
      () => setShown({ items: shown.items, rows: shown.items }),
      REMOVED_ROW_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [shown]);

  return { rows: shown.rows, availableIds };
}
