import type { StoreApi } from 'zustand';

import { ignoreApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { AttachmentInfo, ChatMessage } from '@/api/generated';
import { fetchAllPages } from '@/api/pagination';
import { createUploadOptions } from '@/api/upload';
import type { LocalFile } from '@/lib/adapters/types';
import { omitKey } from '@/lib/records';

import type { AccountScope } from './accountScope';
import { pruneRemovedCases } from './caseRemoval';
import type { CaseState } from './cases';
import { createPersistedStore } from './persistence';

export interface CaseDocuments {
  /** Newest first. */
  attachments: AttachmentInfo[];
  /** The firm's document requests that no upload has answered. */
  openRequests: ChatMessage[];
}

interface UploadControls {
  onProgress(fraction: number): void;
  /** Replaces the session's signal, so the caller must also abort it when the session ends. */
  signal: AbortSignal;
}

export interface DocumentState {
  documentsByCaseId: Record<string, CaseDocuments>;
  loadDocuments(caseId: string): Promise<void>;
  /** Uploading the same `attachmentId` again stores nothing twice. */
  uploadAttachment(
    caseId: string,
    attachmentId: string,
    file: LocalFile,
    controls: UploadControls,
  ): Promise<void>;
  deleteAttachment(caseId: string, attachmentId: string): Promise<void>;
}

export function createDocumentStore(scope: AccountScope, cases: StoreApi<CaseState>) {
  const { socket, adapters } = scope;
  const { client } = scope.api;
  // Responses arrive in any order. For each case that a screen has asked for since the start,
  // this holds the index of the request whose result is stored.
  const storedRequestIndexes = new Map<string, number>();
  let requestCount = 0;

  async function fetchDocuments(caseId: string): Promise<CaseDocuments> {
    const path = { case_id: caseId };
    const [attachments, { data: openRequests }] = await Promise.all([
      fetchAllPages((query) => sdk.listAttachments({ client, path, query })),
      sdk.listOpenDocumentRequests({ client, path }),
    ]);
    return { attachments, openRequests };
  }

  const store = createPersistedStore<DocumentState>(
    scope,
    {
      name: 'documents',
      version: 1,
      persistedKeys: ['documentsByCaseId'],
      isCache: true,
    },
    (set, get) => ({
      documentsByCaseId: {},

      async loadDocuments(caseId) {
        const requestIndex = ++requestCount;
        if (!storedRequestIndexes.has(caseId)) storedRequestIndexes.set(caseId, 0);
        const documents = await fetchDocuments(caseId);
        const storedIndex = storedRequestIndexes.get(caseId);
        if (storedIndex === undefined || storedIndex > requestIndex) return;
        storedRequestIndexes.set(caseId, requestIndex);
        set({ documentsByCaseId: { ...get().documentsByCaseId, [caseId]: documents } });
      },

      async uploadAttachment(caseId, id, file, { onProgress, signal }) {
        await sdk.uploadAttachment({
          client,
          path: { case_id: caseId },
          body: { id, file: await adapters.files.createFilePart(file) },
          signal,
          ...createUploadOptions(onProgress),
        });
        await refreshDocuments(caseId);
      },

      async deleteAttachment(caseId, attachmentId) {
        const path = { case_id: caseId, attachment_id: attachmentId };
        await sdk.deleteAttachment({ client, path });
        await refreshDocuments(caseId);
      },
    }),
  );

  /** Reloads the documents if a screen has asked for them since the app started. */
  async function refreshDocuments(caseId: string): Promise<void> {
    if (!storedRequestIndexes.has(caseId)) return;
    await store.getState().loadDocuments(caseId).catch(ignoreApiError);
  }

  function removeDocuments(caseId: string): void {
    storedRequestIndexes.delete(caseId);
    store.setState({ documentsByCaseId: omitKey(store.getState().documentsByCaseId, caseId) });
  }

  scope.onStart(() => [
    socket.subscribeToResync(() => [...storedRequestIndexes.keys()].forEach(refreshDocuments)),
    socket.subscribe('case:updated', ({ caseId }) => void refreshDocuments(caseId)),
    socket.subscribe('message:new', ({ message }) => {
      if (message.kind === 'document_request' || message.answeredRequestId) {
        void refreshDocuments(message.caseId);
      }
    }),
    pruneRemovedCases(
      cases,
      () => [...storedRequestIndexes.keys(), ...Object.keys(store.getState().documentsByCaseId)],
      removeDocuments,
    ),
  ]);
  return store;
}
