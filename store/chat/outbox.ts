import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import { ApiError, toApiError } from '@/api/errors';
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

export type Delivery =
  | { status: 'uploading'; progress: number }
  | { status: 'sending' }
  | { status: 'failed'; errorCode: string; isRetryable: boolean };

export interface OutboxState {
  /** Messages that the history does not hold yet. A failed one is sent again only on request. */
  outgoingMessages: OutgoingMessage[];
  deliveriesById: Record<string, Delivery>;
  /** While no firm holds the case, only the file is uploaded. A failure is kept as the delivery. */
  sendMessage(content: MessageContent): Promise<void>;
  /** Moves the composer's text and file into a message. */
  sendComposedMessage(caseId: string): Promise<void>;
  retryMessage(message: OutgoingMessage): Promise<void>;
  /** Text that accompanied a file returns to the composer, so that a refused file does not lose it. */
  discardMessage(message: OutgoingMessage): void;
}

interface OutboxDependencies {
  cases: StoreApi<CaseState>;
  chatHistory: StoreApi<ChatHistoryState>;
  composer: StoreApi<ComposerState>;
  documents: StoreApi<DocumentState>;
}

const INTERRUPTED: Delivery = { status: 'failed', errorCode: 'network', isRetryable: true };

/** A message without a delivery was still outgoing when the app was last closed. */
export function selectDelivery(state: OutboxState, messageId: string): Delivery {
  return state.deliveriesById[messageId] ?? INTERRUPTED;
}

function describeFailure(error: unknown): Delivery {
  const { code, isTransient } = toApiError(error);
  const isRetryable = isTransient || code === 'too_many_messages' || code === 'too_many_requests';
  return { status: 'failed', errorCode: code, isRetryable };
}

function throwMissingFileError(cause: unknown): never {
  throw new ApiError('attachment_file_missing', 'The attached file cannot be read', { cause });
}

export function createOutboxStore(scope: AccountScope, dependencies: OutboxDependencies) {
  const { cases, chatHistory, composer, documents } = dependencies;
  const { files } = scope.adapters;
  const abortController = new AbortController();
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
        try {
          if (file) await persistFile(id, file);
          await deliverMessage(message);
        } catch (error) {
          setDelivery(id, describeFailure(error));
        }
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
        deliverMessage(message).catch((error) => setDelivery(message.id, describeFailure(error))),

      discardMessage({ id, caseId, body, file }) {
        const { textsByCaseId, setText } = composer.getState();
        if (file && body) setText(caseId, [body, textsByCaseId[caseId]].filter(Boolean).join('\n'));
        removeMessage(id);
      },
    }),
  );

  function removeMessage(messageId: string): void {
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

  /** A picked file is in the cache, which may be emptied before a retry. */
  async function persistFile(messageId: string, { uri }: LocalFile): Promise<void> {
    setDelivery(messageId, { status: 'uploading', progress: 0 });
    await files.persistFile(uri, getFilePath(messageId)).catch(throwMissingFileError);
  }

  async function uploadFile({ id, caseId }: OutgoingMessage, file: FileInfo): Promise<void> {
    const setProgress = (progress: number) => setDelivery(id, { status: 'uploading', progress });
    setProgress(0);
    const uri = await files.resolveFileUri(getFilePath(id)).catch(throwMissingFileError);
    await documents.getState().uploadAttachment(caseId, id, { ...file, uri }, setProgress);
    store.setState(({ outgoingMessages }) => ({
      outgoingMessages: outgoingMessages.map((message) =>
        message.id === id ? { ...message, isFileUploaded: true } : message,
      ),
    }));
  }

  async function deliverMessage(message: OutgoingMessage): Promise<void> {
    const { file, isFileUploaded, ...fields } = message;
    if (file && !isFileUploaded) await uploadFile(message, file);

    if (message.body || cases.getState().casesById[message.caseId]?.status === 'accepted') {
      setDelivery(message.id, { status: 'sending' });
      const frame = { ...fields, event: 'message:send', attachmentId: file && message.id } as const;
      const stored = await sendWithAcknowledgement(scope.socket, frame, abortController.signal);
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
      scope,
      cases,
      () => store.getState().outgoingMessages.map(({ caseId }) => caseId),
      (removedCaseId) => removeMessagesWhere(({ caseId }) => caseId === removedCaseId),
    ),
    () => abortController.abort(),
  ]);
  return store;
}
