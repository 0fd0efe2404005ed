import { createStore } from 'zustand';

import { toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { FirmCase, PoolCase } from '@/api/generated';

import type { AccountScope } from './accountScope';
import { createPagedList, type PagedList } from './pagedList';

export type PoolListName = 'running' | 'expired';

export interface PoolState {
  lists: Record<PoolListName, PagedList<PoolCase>>;
  /** The cases that this lawyer has accepted, or may have: a request without a response can succeed. */
  claimedCaseIds: string[];
  /** Rejects with `already_taken` only if someone other than `lawyerId` has the case. */
  acceptCase(caseId: string, lawyerId: string): Promise<FirmCase>;
  reset(): void;
}

export function createPoolStore(scope: AccountScope) {
  const { client } = scope.api;
  const createList = (expired: boolean) =>
    createPagedList((query) => sdk.listPool({ client, query: { ...query, expired } }));
  const lists = { running: createList(false), expired: createList(true) };
  const getListStates = () => Object.values(lists).map((list) => list.getState());
  const invalidateLists = () => getListStates().forEach((list) => list.invalidate());

  async function findFirmCase(caseId: string): Promise<FirmCase | null> {
    try {
      return (await sdk.getFirmCase({ client, path: { case_id: caseId } })).data;
    } catch (error) {
      if (toApiError(error).status === 404) return null;
      throw error;
    }
  }

  const store = createStore<PoolState>((set, get) => ({
    lists,
    claimedCaseIds: [],

    async acceptCase(caseId, lawyerId) {
      set({ claimedCaseIds: [...get().claimedCaseIds, caseId] });
      try {
        return (await sdk.acceptCase({ client, path: { case_id: caseId } })).data;
      } catch (error) {
        // This request or an earlier one may have succeeded although its response was lost.
        const firmCase = await findFirmCase(caseId);
        if (firmCase?.acceptedByUserId === lawyerId) return firmCase;
        if (!toApiError(error).isTransient) {
          set({ claimedCaseIds: get().claimedCaseIds.filter((id) => id !== caseId) });
        }
        throw error;
      } finally {
        invalidateLists();
      }
    },

    reset: () => getListStates().forEach((list) => list.reset()),
  }));

  scope.onStart(() => [
    scope.socket.subscribe('pool:changed', invalidateLists),
    // The firm's regions may have changed.
    scope.socket.subscribe('account:updated', invalidateLists),
    scope.socket.subscribeToResync(invalidateLists),
    scope.today.subscribe((state, previous) => state.today !== previous.today && invalidateLists()),
    store.getState().reset,
  ]);
  return store;
}
