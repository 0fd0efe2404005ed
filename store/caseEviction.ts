import type { StoreApi } from 'zustand';

import type { AccountScope } from './accountScope';
import type { CaseState } from './cases';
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
  const hasUnsentContent = (caseId: string) =>
    caseId in composer.getState().textsByCaseId ||
    outbox.getState().outgoingMessages.some((message) => message.caseId === caseId);

  scope.onStart(() => {
    if (scope.role !== 'lawyer') return [];
    const { casesById, removeCase } = cases.getState();
    for (const caseId of Object.keys(casesById).slice(0, -LAWYER_CASE_LIMIT)) {
      if (!hasUnsentContent(caseId)) removeCase(caseId);
    }
    return [];
  });
}
