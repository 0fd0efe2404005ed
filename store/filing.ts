import type { StoreApi } from 'zustand';

import * as sdk from '@/api/generated';
import type { FilingForm, FilingValues } from '@/lib/filingForm';

import type { AccountScope } from './accountScope';
import { pruneCaseRecords } from './caseRemoval';
import type { CaseState } from './cases';
import { shareDownload } from './fileSharing';
import { createPersistedStore } from './persistence';

export interface FilingState {
  /** Only the fields that the owner changed, so that the others follow corrections of the case. */
  editsByCaseId: Record<string, Partial<FilingValues> | undefined>;
  saveEdits(caseId: string, edits: Partial<FilingValues>): void;
  /** Has the server print `form`, and opens the share sheet with the PDF. */
  shareDocument(caseId: string, form: FilingForm): Promise<void>;
}

export function createFilingStore(scope: AccountScope, cases: StoreApi<CaseState>) {
  const { client } = scope.api;

  const store = createPersistedStore<FilingState>(
    scope,
    { name: 'filing', version: 1, persistedKeys: ['editsByCaseId'] },
    (set, get) => ({
      editsByCaseId: {},

      saveEdits(caseId, edits) {
        const { editsByCaseId } = get();
        const caseEdits = { ...editsByCaseId[caseId], ...edits };
        void set({ editsByCaseId: { ...editsByCaseId, [caseId]: caseEdits } });
      },

      async shareDocument(caseId, body) {
        const path = { case_id: caseId };
        const { data } = await sdk.createFilingDocument({ client, path, body });
        const uri = await scope.adapters.files.saveDownload(data.fileName, data.pdfBase64);
        await shareDownload(scope, { uri, name: data.fileName, mimeType: 'application/pdf' });
      },
    }),
  );

  pruneCaseRecords(scope, cases, store, ['editsByCaseId']);
  return store;
}
