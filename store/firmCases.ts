import type { StoreApi } from 'zustand';

import { ApiError, ignoreApiError, toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { CaseClosing, DeletedCase, FirmCase } from '@/api/generated';
import { EMPTY_FILTER, isFilterActive, type MandateFilter } from '@/lib/mandateFilter';

import type { AccountScope } from './accountScope';
import { createCoalescedTask } from './coalescedTask';
import { createPagedList, type PagedList, type PagedListState } from './pagedList';
import { createPersistedStore } from './persistence';

interface FirmCaseEntry {
  firmCase?: FirmCase;
  /** Why the last load failed. Its code is `case_deleted` if the client has just deleted the case. */
  error?: ApiError;
}

export interface FirmCaseState {
  openList: PagedList<FirmCase>;
  closedList: PagedList<FirmCase>;
  deletedList: PagedList<DeletedCase>;
  /** The start of the unfiltered open list, which leads to the cached files after an offline launch. */
  openCaseCache: StoreApi<{ items: FirmCase[] }>;
  filter: MandateFilter;
  /** The cases that a screen has opened. */
  entriesById: Record<string, FirmCaseEntry | undefined>;
  /** This lawyer's unread messages in all open cases, whatever the filter. */
  unreadCount: number;
  /** The `deletedAt` of the latest deletion that this lawyer has seen. */
  seenDeletionTime: string | null;
  changeFilter(changes: Partial<MandateFilter>): void;
  /** Never rejects; a failure sets the entry's `error`. */
  loadFirmCase(caseId: string): Promise<void>;
  loadUnreadCount(): Promise<void>;
  storeFirmCase(firmCase: FirmCase): void;
  clearConflict(caseId: string): Promise<void>;
  closeCase(caseId: string, outcome: CaseClosing['outcome']): Promise<void>;
  markDeletionsSeen(): void;
  reset(): void;
}

interface Version1State {
  cachedOpenCases: FirmCase[];
  seenDeletionTime: string | null;
}

const CACHED_CASE_LIMIT = 50;

export function createFirmCaseStore(scope: AccountScope) {
  const { client } = scope.api;
  const createList = (status: FirmCase['status']): PagedList<FirmCase> =>
    createPagedList((query) =>
      sdk.listFirmCases({ client, query: { ...query, ...store.getState().filter, status } }),
    );
  const openList = createList('accepted');
  const closedList = createList('closed');
  const deletedList = createPagedList((query) => sdk.listDeletedCases({ client, query }));
  const openCaseCache = createPersistedStore<{ items: FirmCase[] }>(
    scope,
    { name: 'open-firm-cases', version: 1, persistedKeys: ['items'], isCache: true },
    () => ({ items: [] }),
  );
  const unreadCountTask = createCoalescedTask(() => store.getState().loadUnreadCount());
  // A load applies its result only if no later load or write has begun for the same case.
  const latestRequests = new Map<string, symbol>();

  function setEntry(caseId: string, entry: FirmCaseEntry): void {
    latestRequests.delete(caseId);
    store.setState(({ entriesById }) => ({ entriesById: { ...entriesById, [caseId]: entry } }));
  }

  function invalidateLists(): void {
    openList.getState().invalidate();
    closedList.getState().invalidate();
    unreadCountTask.schedule();
  }

  function reloadCase({ caseId }: { caseId: string }): void {
    const { entriesById, loadFirmCase } = store.getState();
    invalidateLists();
    if (entriesById[caseId]) void loadFirmCase(caseId);
  }

  function handleDeletion({ caseId }: { caseId: string }): void {
    const error = new ApiError('case_deleted', `Case ${caseId} was deleted`, { status: 404 });
    setEntry(caseId, { error });
    openCaseCache.setState(({ items }) => ({ items: items.filter(({ id }) => id !== caseId) }));
    invalidateLists();
    deletedList.getState().invalidate();
  }

  function handleResync(): void {
    invalidateLists();
    deletedList.getState().invalidate();
    Object.keys(store.getState().entriesById).forEach((caseId) => reloadCase({ caseId }));
  }

  function cacheOpenCases(
    { items }: PagedListState<FirmCase>,
    previous: PagedListState<FirmCase>,
  ): void {
    if (items === previous.items || isFilterActive(store.getState().filter)) return;
    openCaseCache.setState({ items: items.slice(0, CACHED_CASE_LIMIT) });
  }

  const store = createPersistedStore<FirmCaseState>(
    scope,
    {
      name: 'firmCases',
      version: 2,
      persistedKeys: ['seenDeletionTime'],
      migrate(state) {
        const { cachedOpenCases, seenDeletionTime } = state as Version1State;
        openCaseCache.setState({ items: cachedOpenCases });
        return { seenDeletionTime };
      },
    },
    (set, get) => ({
      openList,
      closedList,
      deletedList,
      openCaseCache,
      filter: EMPTY_FILTER,
      entriesById: {},
      unreadCount: 0,
      seenDeletionTime: null,

      changeFilter(changes) {
        set({ filter: { ...get().filter, ...changes } });
        openList.getState().invalidate();
        closedList.getState().invalidate();
      },

      async loadFirmCase(caseId) {
        const request = Symbol(caseId);
        latestRequests.set(caseId, request);
        const entry = await sdk.getFirmCase({ client, path: { case_id: caseId } }).then(
          ({ data }): FirmCaseEntry => ({ firmCase: data }),
          (thrown: unknown): FirmCaseEntry => {
            const error = toApiError(thrown);
            return error.isTransient ? { ...get().entriesById[caseId], error } : { error };
          },
        );
        if (latestRequests.get(caseId) === request) setEntry(caseId, entry);
      },

      loadUnreadCount: () =>
        sdk
          .getFirmUnreadCount({ client })
          .then(({ data }) => void set({ unreadCount: data.unreadCount }), ignoreApiError),

      storeFirmCase(firmCase) {
        setEntry(firmCase.id, { firmCase });
        invalidateLists();
      },

      async clearConflict(caseId) {
        const { data } = await sdk.clearConflict({ client, path: { case_id: caseId } });
        get().storeFirmCase(data);
      },

      async closeCase(caseId, outcome) {
        const path = { case_id: caseId };
        const { data } = await sdk.closeCase({ client, path, body: { outcome } });
        get().storeFirmCase(data);
      },

      markDeletionsSeen() {
        const [latestDeletion] = deletedList.getState().items;
        if (latestDeletion) set({ seenDeletionTime: latestDeletion.deletedAt });
      },

      reset() {
        [openList, closedList, deletedList].forEach((list) => list.getState().reset());
        unreadCountTask.cancel();
        latestRequests.clear();
        openCaseCache.setState({ items: [] });
        set({ filter: EMPTY_FILTER, entriesById: {}, unreadCount: 0 });
      },
    }),
  );

  scope.onStart(() => {
    const { role, socket } = scope;
    if (role !== 'lawyer') return [];
    // Nothing is written before the start, and version 1 has client names outside the cache.
    openCaseCache.setState({});
    store.setState({});
    const { items } = openCaseCache.getState();
    if (items.length > 0) openList.setState({ items, status: 'loaded' });
    return [
      openList.subscribe(cacheOpenCases),
      socket.subscribeToResync(handleResync),
      socket.subscribe('case:accepted', reloadCase),
      socket.subscribe('case:updated', reloadCase),
      socket.subscribe('case:deleted', handleDeletion),
      socket.subscribe('message:new', invalidateLists),
      socket.subscribe('message:read', (frame) => frame.readerRole === role && invalidateLists()),
      store.getState().reset,
    ];
  });
  return store;
}
