import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import { ApiError } from '@/api/errors';
import type { ChatMessage } from '@/api/generated';
import type { LocalFile } from '@/lib/adapters/types';
import { omitKey } from '@/lib/records';

import type { AccountScope } from '../accountScope';
import { pruneRemovedCases } from '../caseRemoval';
import type { CaseState } from '../cases';
import type { DocumentState } from '../documents';
import { createPersistedStore } from '../persistence';
import { sendWithAcknowledgement } from './acknowledgement';
import type { ComposerState } from './composer';
import { type Delivery, describeFailure } from './delivery';
import type { ChatHistoryState } from './history';

interface MessageContent {
  caseId: string;
  body: string;
  kind?: ChatMessage['kind'];
  file?: LocalFile;
  answeredRequestId?: string;
}

type FileInfo = Omit<LocalFile, 'uri'>;

export interface OutgoingMessage extends Omit<MessageContent, 'file'> {
  /** Also the id of the file's attachment, and the name of the persisted file. */
  id: string;
  file?: FileInfo;
  isFileUploaded: boolean;
}

export interface OutboxState {
  /** Messages that the history does not hold yet. A failed one is sent again only on request. */
  outgoingMessages: OutgoingMessage[];
  deliveriesById: Record<string, Delivery>;
  /** While no firm holds the case, only the file is uploaded. A failure is kept as the delivery. */
  sendMessage(content: MessageContent): Promise<void>;
  /** Moves the composer's text and file into a message. */
  sendComposedMessage(caseId: string): Promise<void>;
  retryMessage(message: OutgoingMessage): Promise<void>;
  /** Also cancels a running upload. Text that accompanied a file returns to the composer. */
  discardMessage(message: OutgoingMessage): void;
}

interface OutboxDependencies {
  cases: StoreApi<CaseState>;
  chatHistory: StoreApi<ChatHistoryState>;
  composer: StoreApi<ComposerState>;
  documents: StoreApi<DocumentState>;
}

function throwMissingFileError(cause: unknown): never {
  throw new ApiError('attachment_file_missing', 'The attached file cannot be read', { cause });
}

export function createOutboxStore(scope: AccountScope, dependencies: OutboxDependencies) {
  const { cases, chatHistory, composer, documents } = dependencies;
  const { files } = scope.adapters;
  // One for each running delivery, by message id.
  const abortControllers = new Map<string, AbortController>();
  const getFilePath = (messageId: string) => `${scope.directory}/outbox/${messageId}`;

  const store = createPersistedStore<OutboxState>(
    scope,
    { name: 'chat-outbox', version: 1, persistedKeys: ['outgoingMessages'] },
    (set, get) => ({
      outgoingMessages: [],
      deliveriesById: {},

      async sendMessage({ file, ...fields }) {
        const id = randomUUID();
        const fileInfo = file && { name: file.name, mimeType: file.mimeType };
        const message = { ...fields, id, file: fileInfo, isFileUploaded: false };
        set({ outgoingMessages: [...get().outgoingMessages, message] });
        await runDelivery(id, async (signal) => {
          if (file) await persistFile(id, file, signal);
          await deliverMessage(message, signal);
        });
      },

      async sendComposedMessage(caseId) {
        const { textsByCaseId, filesByCaseId, clearComposer } = composer.getState();
        const content = {
          caseId,
          body: textsByCaseId[caseId]?.trim() ?? '',
          file: filesByCaseId[caseId],
        };
        clearComposer(caseId);
        if (content.body || content.file) await get().sendMessage(content);
      },

      retryMessage: (message) =>
        runDelivery(message.id, (signal) => deliverMessage(message, signal)),

      discardMessage({ id, caseId, body, file }) {
        const { textsByCaseId, setText } = composer.getState();
        if (file && body) setText(caseId, [body, textsByCaseId[caseId]].filter(Boolean).join('\n'));
        removeMessage(id);
      },
    }),
  );

  function removeMessage(messageId: string): void {
    abortControllers.get(messageId)?.abort();
    void files.deleteFile(getFilePath(messageId));
    store.setState(({ outgoingMessages, deliveriesById }) => ({
      outgoingMessages: outgoingMessages.filter(({ id }) => id !== messageId),
      deliveriesById: omitKey(deliveriesById, messageId),
    }));
  }

  function setDelivery(messageId: string, delivery: Delivery): void {
    const { outgoingMessages, deliveriesById } = store.getState();
    if (!outgoingMessages.some(({ id }) => id === messageId)) return;
    store.setState({ deliveriesById: { ...deliveriesById, [messageId]: delivery } });
  }

  /** Runs `deliver` with a signal that the message's removal aborts, and records a failure. */
  async function runDelivery(
    messageId: string,
    deliver: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const abortController = new AbortController();
    abortControllers.set(messageId, abortController);
    try {
      await deliver(abortController.signal);
    } catch (error) {
      setDelivery(messageId, describeFailure(error));
    }
    abortControllers.delete(messageId);
  }

  /** A picked file is in the cache, which may be emptied before a retry. */
  async function persistFile(
    messageId: string,
    { uri }: LocalFile,
    signal: AbortSignal,
  ): Promise<void> {
    setDelivery(messageId, { status: 'uploading', progress: 0 });
    await files.persistFile(uri, getFilePath(messageId)).catch(throwMissingFileError);
    // A removal during the copy found no file to delete.
    if (signal.aborted) await files.deleteFile(getFilePath(messageId));
  }

  async function uploadFile(
    { id, caseId }: OutgoingMessage,
    file: FileInfo,
    signal: AbortSignal,
  ): Promise<void> {
    const onProgress = (progress: number) => setDelivery(id, { status: 'uploading', progress });
    onProgress(0);
    const uri = await files.resolveFileUri(getFilePath(id)).catch(throwMissingFileError);
    await documents
      .getState()
      .uploadAttachment(caseId, id, { ...file, uri }, { onProgress, signal });
    store.setState(({ outgoingMessages }) => ({
      outgoingMessages: outgoingMessages.map((message) =>
        message.id === id ? { ...message, isFileUploaded: true } : message,
      ),
    }));
  }

  async function deliverMessage(message: OutgoingMessage, signal: AbortSignal): Promise<void> {
    const { file, isFileUploaded, ...fields } = message;
    if (file && !isFileUploaded) await uploadFile(message, file, signal);
    if (signal.aborted) return;

    if (message.body || cases.getState().casesById[message.caseId]?.status === 'accepted') {
      setDelivery(message.id, { status: 'sending' });
      const frame = { ...fields, event: 'message:send', attachmentId: file && message.id } as const;
      const stored = await sendWithAcknowledgement(scope.socket, frame, signal);
      await chatHistory.getState().receiveMessage(stored);
    }
    removeMessage(message.id);
  }

  function removeMessagesWhere(predicate: (message: OutgoingMessage) => boolean): void {
    const { outgoingMessages } = store.getState();
    outgoingMessages.filter(predicate).forEach(({ id }) => removeMessage(id));
  }

  scope.onStart(() => [
    // The history can receive a message whose acknowledgement was lost.
    chatHistory.subscribe(({ conversations }) =>
      removeMessagesWhere(({ id, caseId }) =>
        (conversations[caseId]?.messages ?? []).some((message) => message.id === id),
      ),
    ),
    pruneRemovedCases(
      cases,
      () => store.getState().outgoingMessages.map(({ caseId }) => caseId),
      (removedCaseId) => removeMessagesWhere(({ caseId }) => caseId === removedCaseId),
    ),
    () => abortControllers.forEach((abortController) => abortController.abort()),
  ]);
  return store;
}
