import type { StoreApi } from 'zustand';

import type { LocalFile } from '@/lib/adapters/types';
import { omitKey } from '@/lib/records';

import type { AccountScope } from '../accountScope';
import { pruneCaseRecords } from '../caseRemoval';
import type { CaseState } from '../cases';
import { createPersistedStore } from '../persistence';

/** What the user has typed and attached but not yet sent. */
export interface ComposerState {
  textsByCaseId: Record<string, string>;
  filesByCaseId: Record<string, LocalFile>;
  setText(caseId: string, text: string): void;
  setFile(caseId: string, file: LocalFile | null): void;
  clearComposer(caseId: string): void;
}

export function createComposerStore(scope: AccountScope, cases: StoreApi<CaseState>) {
  const store = createPersistedStore<ComposerState>(
    scope,
    { name: 'chat-composer', version: 1, persistedKeys: ['textsByCaseId'] },
    (set, get) => ({
      textsByCaseId: {},
      filesByCaseId: {},

      setText(caseId, text) {
        const others = omitKey(get().textsByCaseId, caseId);
        set({ textsByCaseId: text ? { ...others, [caseId]: text } : others });
      },

      setFile(caseId, file) {
        const others = omitKey(get().filesByCaseId, caseId);
        set({ filesByCaseId: file ? { ...others, [caseId]: file } : others });
      },

      clearComposer(caseId) {
        get().setText(caseId, '');
        get().setFile(caseId, null);
      },
    }),
  );

  pruneCaseRecords(scope, cases, store, ['textsByCaseId', 'filesByCaseId']);
  return store;
}
