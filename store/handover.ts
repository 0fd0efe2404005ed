import type { StoreApi } from 'zustand';

import * as sdk from '@/api/generated';
import type { CaseView } from '@/api/generated';
import type { HandoverTexts } from '@/lib/handover';

import type { AccountScope } from './accountScope';
import { pruneCaseRecords } from './caseRemoval';
import type { CaseState } from './cases';
import { createPersistedStore } from './persistence';

/** The owner's side of a handover. Actions reject with an `ApiError`. */
export interface HandoverState {
  /** What was typed into the sheet. It also fills the sheet again after a withdrawal. */
  textsByCaseId: Record<string, HandoverTexts>;
  saveTexts(caseId: string, texts: HandoverTexts): void;
  /** Call it only with the owner's consent. Returns the pooled case's id: a new one after `no_mandate`. */
  handOverCase(caseId: string, texts: HandoverTexts): Promise<string>;
  withdrawHandover(caseId: string): Promise<void>;
  leaveFirm(caseId: string): Promise<void>;
}

export function createHandoverStore(scope: AccountScope, cases: StoreApi<CaseState>) {
  const { client } = scope.api;
  const { storeCase, loadCase } = cases.getState();

  /**
   * Returns the case after a transition. A failed `request` counts as a success if the reloaded case
   * `isDone`, because its response, or that of an earlier attempt, may have been lost.
   */
  async function applyTransition(
    caseId: string,
    request: Promise<{ data: CaseView }>,
    isDone: (caseView: CaseView) => boolean,
  ): Promise<CaseView> {
    try {
      const { data } = await request;
      storeCase(data);
      return data;
    } catch (error) {
      await loadCase(caseId);
      const caseView = cases.getState().casesById[caseId];
      if (caseView && isDone(caseView)) return caseView;
      throw error;
    }
  }

  const store = createPersistedStore<HandoverState>(
    scope,
    { name: 'handover', version: 1, persistedKeys: ['textsByCaseId'] },
    (set, get) => ({
      textsByCaseId: {},

      saveTexts(caseId, texts) {
        set({ textsByCaseId: { ...get().textsByCaseId, [caseId]: texts } });
      },

      async handOverCase(caseId, { name, postcode, phone, note }) {
        const request = sdk.handOverCase({
          client,
          path: { case_id: caseId },
          body: { name, postcode, phone: phone || null, note: note || null, hasConsent: true },
        });
        const caseView = await applyTransition(
          caseId,
          request,
          ({ handover }) => handover !== null && (!handover.outcome || !!handover.successorCaseId),
        );
        // The earlier case now points to its successor.
        if (caseView.id !== caseId) void loadCase(caseId);
        return caseView.handover?.successorCaseId ?? caseView.id;
      },

      async withdrawHandover(caseId) {
        const request = sdk.withdrawHandover({ client, path: { case_id: caseId } });
        await applyTransition(caseId, request, ({ handover }) => handover === null);
      },

      async leaveFirm(caseId) {
        const request = sdk.leaveFirm({ client, path: { case_id: caseId } });
        await applyTransition(caseId, request, ({ status }) => status === 'closed');
      },
    }),
  );

  pruneCaseRecords(scope, cases, store, ['textsByCaseId']);
  return store;
}
