import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import { toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import { type Answers, type AnswerValues, getReceivedDateOptions } from '@/lib/answers';
import { parseDateInput } from '@/lib/dateInput';
import { computeFilingDeadline } from '@/lib/deadline';
import type { PreparedFile } from '@/lib/filePicking';
import { omitKey } from '@/lib/records';

import type { AccountScope } from '../accountScope';
import { pruneRemovedCases } from '../caseRemoval';
import type { CaseState } from '../cases';
import { createPersistedStore } from '../persistence';
import {
  createDraft,
  type Draft,
  type DraftPage,
  getDraftDirectory,
  getPageFilePath,
  type LocalPage,
} from './draft';
import { sendAnswers } from './uploadDraft';
import { startUploadQueue } from './uploadQueue';

export interface UploadState {
  /** From 0 to 1. */
  progress: number;
  failureCount: number;
  /** Why the last attempt failed, until the next one makes progress. */
  errorCode?: string;
}

/** The first change to an unknown `draftId` creates its draft. Actions resolve once it is persisted. */
export interface DraftState {
  draftsById: Record<string, Draft>;
  uploadsById: Record<string, UploadState | undefined>;
  /** Appends `file`, or puts it in the place of the page with `replacedPageId`. */
  addPage(draftId: string, file: PreparedFile, replacedPageId?: string): Promise<void>;
  /** Reorders or removes pages. */
  setPages(draftId: string, pages: DraftPage[]): Promise<void>;
  saveValues(draftId: string, values: AnswerValues): Promise<void>;
  /** Queues the upload. `answers` is null in a rescan. */
  submitDraft(draftId: string, answers: Answers | null): Promise<void>;
  /** Creates the case from `answers` alone. The draft keeps its pages, as that case's rescan. */
  storeAnswers(draftId: string, answers: Answers): Promise<void>;
  /** Takes a submitted draft out of the queue. */
  reopenDraft(draftId: string): Promise<void>;
  /** Also deletes the case that the draft created, unless its analysis has started. */
  discardDraft(draftId: string): Promise<void>;
  updateDraft(draftId: string, changes: Partial<Draft>): Promise<void>;
  /** Removes a draft and its files from the phone only. */
  removeDraft(draftId: string): Promise<void>;
}

const EDITING = { kind: 'editing' } as const;

function toLocalPage(file: PreparedFile): LocalPage {
  const id = randomUUID();
  return file.kind === 'pdf'
    ? { kind: 'pdf', id, name: file.name }
    : { kind: 'image', id, mimeType: file.mimeType, width: file.width, height: file.height };
}

export function createDraftStore(scope: AccountScope, cases: StoreApi<CaseState>) {
  const { api, directory, socket, today } = scope;
  const { files } = scope.adapters;

  function getDraft(draftId: string): Draft {
    const storedCase = cases.getState().casesById[draftId];
    return store.getState().draftsById[draftId] ?? createDraft(draftId, storedCase);
  }

  async function deleteUnanalysedCase(caseId: string): Promise<void> {
    try {
      const { data } = await sdk.getCase({ client: api.client, path: { case_id: caseId } });
      if (data.status === 'draft') await cases.getState().deleteCase(caseId);
    } catch (error) {
      if (toApiError(error).status !== 404) throw error;
    }
  }

  const store: StoreApi<DraftState> = createPersistedStore<DraftState>(
    scope,
    { name: 'drafts', version: 1, persistedKeys: ['draftsById'] },
    (set, get) => ({
      draftsById: {},
      uploadsById: {},

      async addPage(draftId, file, replacedPageId) {
        const newPage = toLocalPage(file);
        await files.persistFile(file.uri, getPageFilePath(directory, draftId, newPage));
        const pages = getDraft(draftId).pages.map((page) =>
          page.id === replacedPageId ? newPage : page,
        );
        await get().setPages(draftId, pages.includes(newPage) ? pages : [...pages, newPage]);
      },

      async setPages(draftId, pages) {
        const previousPages = getDraft(draftId).pages;
        await get().updateDraft(draftId, { pages, status: EDITING });
        for (const page of previousPages) {
          if (page.kind === 'stored' || pages.some(({ id }) => id === page.id)) continue;
          await files.deleteFile(getPageFilePath(directory, draftId, page));
        }
      },

      saveValues(draftId, values) {
        const options = getReceivedDateOptions(today.getState().today);
        const { date } = parseDateInput(values.receivedDate, options);
        const deadlineDate = date ? computeFilingDeadline(date) : null;
        return get().updateDraft(draftId, { values, deadlineDate, status: EDITING });
      },

      submitDraft(draftId, answers) {
        set({ uploadsById: { ...get().uploadsById, [draftId]: undefined } });
        const status = { kind: 'submitted', requestId: randomUUID(), answers } as const;
        return get().updateDraft(draftId, { status });
      },

      async storeAnswers(draftId, answers) {
        const draft = getDraft(draftId);
        await get().updateDraft(draftId, { mayExistOnServer: true });
        const storedCase = await sendAnswers(api, draft, answers);
        // The queue may have finished the upload meanwhile, and stored a newer state of the case.
        const status = get().draftsById[draftId]?.status;
        if (!status) return;
        cases.getState().storeCase(storedCase);
        await get().updateDraft(draftId, {
          values: null,
          deadlineDate: null,
          status: status.kind === 'submitted' ? { ...status, answers: null } : status,
        });
      },

      async reopenDraft(draftId) {
        if (getDraft(draftId).status.kind !== 'submitted') return;
        await get().updateDraft(draftId, { status: EDITING });
      },

      async discardDraft(draftId) {
        await get().reopenDraft(draftId);
        const { values, mayExistOnServer } = getDraft(draftId);
        if (values && mayExistOnServer) await deleteUnanalysedCase(draftId);
        await get().removeDraft(draftId);
        await files.clearCaches();
      },

      async updateDraft(draftId, changes) {
        const draft = { ...getDraft(draftId), ...changes };
        await set({ draftsById: { ...get().draftsById, [draftId]: draft } });
      },

      async removeDraft(draftId) {
        // The files go first, so that a killed app leaves none without its draft.
        await files.deleteDirectory(getDraftDirectory(directory, draftId));
        await set({ draftsById: omitKey(get().draftsById, draftId) });
      },
    }),
  );

  function listRescanIds(): string[] {
    return Object.values(store.getState().draftsById).flatMap(({ id, values }) =>
      values ? [] : id,
    );
  }

  const handleCaseRemoval = (caseId: string) => void store.getState().removeDraft(caseId);

  scope.onStart(() => [
    ...startUploadQueue(scope, store, cases),
    socket.subscribe('case:deleted', ({ caseId }) => handleCaseRemoval(caseId)),
    // A rescan ends with its case, also if the socket missed the deletion.
    pruneRemovedCases(cases, listRescanIds, handleCaseRemoval),
  ]);
  return store;
}
