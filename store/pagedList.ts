import { createStore, type StoreApi } from 'zustand';

import { toApiError, type ApiError } from '@/api/errors';
import type { CursorPage } from '@/api/pagination';
import type { Identified } from '@/lib/records';

import { createCoalescedTask } from './coalescedTask';

const PAGE_SIZE = 50;

type FetchPage<Item> = (query: {
  cursor?: string;
  limit: number;
}) => Promise<{ data: CursorPage<Item> }>;

/** No action rejects; a failure sets `error` and keeps `items`. */
export interface PagedListState<Item> extends CursorPage<Item> {
  /** `idle` until the first `refresh`, then `loading` until the first response. */
  status: 'idle' | 'loading' | 'loaded';
  error: ApiError | null;
  /** Refetches as many items as are loaded. An unchanged item keeps its identity. */
  refresh(): Promise<void>;
  loadMore(): Promise<void>;
  /** Schedules one `refresh` for a burst of calls. An idle list stays idle. */
  invalidate(): void;
  /** Drops the items and any pending response. */
  reset(): void;
}

export type PagedList<Item> = StoreApi<PagedListState<Item>>;

function reuseUnchangedItems<Item extends Identified>(previous: Item[], next: Item[]): Item[] {
  const previousById = new Map(previous.map((item) => [item.id, item]));
  return next.map((item) => {
    const previousItem = previousById.get(item.id);
    return previousItem && JSON.stringify(previousItem) === JSON.stringify(item)
      ? previousItem
      : item;
  });
}

/** Creates the store of a list that the server pages by cursor. */
export function createPagedList<Item extends Identified>(
  fetchPage: FetchPage<Item>,
): PagedList<Item> {
  let queue = Promise.resolve();
  let resetCount = 0;
  let isLoadingMore = false;

  async function fetchNextPage({ items, nextCursor }: CursorPage<Item>): Promise<CursorPage<Item>> {
    const { data } = await fetchPage({ cursor: nextCursor ?? undefined, limit: PAGE_SIZE });
    // An item whose sort key changes between two requests can be on both pages.
    const newIds = new Set(data.items.map(({ id }) => id));
    const keptItems = items.filter(({ id }) => !newIds.has(id));
    return { items: [...keptItems, ...data.items], nextCursor: data.nextCursor };
  }

  async function fetchLoadedRange({ items }: CursorPage<Item>): Promise<CursorPage<Item>> {
    let page = await fetchNextPage({ items: [], nextCursor: null });
    while (page.nextCursor && page.items.length < items.length) page = await fetchNextPage(page);
    return { ...page, items: reuseUnchangedItems(items, page.items) };
  }

  /** Runs updates one at a time, so that an older response never replaces a newer one. */
  function enqueueUpdate(
    update: (page: CursorPage<Item>) => Promise<CursorPage<Item>>,
  ): Promise<void> {
    const expectedResetCount = resetCount;
    queue = queue.then(async () => {
      const changes = await update(store.getState()).then(
        ({ items, nextCursor }) => ({ items, nextCursor, status: 'loaded' as const, error: null }),
        (error: unknown) => ({ error: toApiError(error) }),
      );
      if (resetCount === expectedResetCount) store.setState(changes);
    });
    return queue;
  }

  const refreshTask = createCoalescedTask(() => store.getState().refresh());

  const store: PagedList<Item> = createStore((set, get) => ({
    items: [],
    nextCursor: null,
    status: 'idle',
    error: null,

    refresh() {
      if (get().status === 'idle') set({ status: 'loading' });
      return enqueueUpdate(fetchLoadedRange);
    },

    async loadMore() {
      if (isLoadingMore || !get().nextCursor) return;
      isLoadingMore = true;
      await enqueueUpdate(async (page) => (page.nextCursor ? fetchNextPage(page) : page));
      isLoadingMore = false;
    },

    invalidate() {
      if (get().status !== 'idle') refreshTask.schedule();
    },

    reset() {
      resetCount += 1;
      refreshTask.cancel();
      set(store.getInitialState());
    },
  }));
  return store;
}
