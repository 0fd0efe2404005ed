import type { StoreApi } from 'zustand';

import type { AccountScope } from './accountScope';
import { type CaseState, isCaseGone } from './cases';
import type { ComposerState } from './chat/composer';
import type { OutboxState } from './chat/outbox';

const LAWYER_CASE_LIMIT = 20;

interface EvictionDependencies {
  cases: StoreApi<CaseState>;
  composer: StoreApi<ComposerState>;
  outbox: StoreApi<OutboxState>;
}

/** A lawyer's phone keeps the cases that were opened last, and those with anything unsent. */
export function evictCasesOnStart(scope: AccountScope, dependencies: EvictionDependencies): void {
  const { cases, composer, outbox } = dependencies;
  const { loadCase, removeCase } = cases.getState();
  const isCached = (caseId: string) => caseId in cases.getState().casesById;

  function listCaseIdsWithUnsentContent(): string[] {
    const outgoingCaseIds = outbox.getState().outgoingMessages.map(({ caseId }) => caseId);
    return [...new Set([...Object.keys(composer.getState().textsByCaseId), ...outgoingCaseIds])];
  }

  /** An expired session deletes the cache, and leaves the unsent content without its cases. */
  async function restoreCases(caseIds: string[]): Promise<void> {
    await Promise.all(caseIds.filter((caseId) => !isCached(caseId)).map(loadCase));
    const { errorsByCaseId } = cases.getState();
    if (caseIds.every((caseId) => isCached(caseId) || isCaseGone(errorsByCaseId[caseId]))) {
      cases.setState({ isLawyerCacheRestored: true });
    }
  }

  scope.onStart(() => {
    if (scope.role !== 'lawyer') return [];
    const keptCaseIds = listCaseIdsWithUnsentContent();
    for (const caseId of Object.keys(cases.getState().casesById).slice(0, -LAWYER_CASE_LIMIT)) {
      if (!keptCaseIds.includes(caseId)) removeCase(caseId);
    }
    void restoreCases(keptCaseIds);
    return [];
  });
}
