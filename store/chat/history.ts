import type { StoreApi } from 'zustand';

import { ignoreApiError } from '@/api/errors';
import { type ChatMessage, listMessages, markMessagesRead } from '@/api/generated';
import { getLastSequence, mergeRanges } from '@/lib/messageRange';
import { omitKey } from '@/lib/records';

import type { AccountScope } from '../accountScope';
import { pruneRemovedCases } from '../caseRemoval';
import type { CaseState } from '../cases';
import { createPersistedStore } from '../persistence';

const PAGE_SIZE = 50;

export interface Conversation {
  /** Ascending and gapless. Older messages exist unless the first has sequence 1. */
  messages: ChatMessage[];
  /** The last message that the other party has read. */
  counterpartReadSequence: number;
}

export interface ChatHistoryState {
  conversations: Record<string, Conversation>;
  /** The latest page of each conversation, which stays readable offline. */
  cachedConversations: Record<string, Conversation>;
  loadLatestMessages(caseId: string): Promise<void>;
  loadOlderMessages(caseId: string): Promise<void>;
  /** Appends a message from the socket, or refetches if earlier ones are missing. */
  receiveMessage(message: ChatMessage): Promise<void>;
  markRead(caseId: string, sequence: number): Promise<void>;
}

export function createChatHistoryStore(scope: AccountScope, cases: StoreApi<CaseState>) {
  const { socket, api } = scope;
  // Includes the cases whose first page is still on its way or failed to load.
  const trackedCaseIds = new Set<string>();

  const store = createPersistedStore<ChatHistoryState>(
    scope,
    {
      name: 'chat-history',
      version: 1,
      persistedKeys: ['cachedConversations'],
      isCache: true,
    },
    (_set, get) => ({
      conversations: {},
      cachedConversations: {},

      async loadLatestMessages(caseId) {
        trackedCaseIds.add(caseId);
        await loadPage(caseId);
      },

      loadOlderMessages: (caseId) =>
        loadPage(caseId, get().conversations[caseId]?.messages[0]?.sequence),

      async receiveMessage(message) {
        const messages = get().conversations[message.caseId]?.messages;
        if (messages && message.sequence <= getLastSequence(messages) + 1) {
          updateConversation(message.caseId, [message], 0);
        } else if (trackedCaseIds.has(message.caseId)) {
          await loadPage(message.caseId);
        }
      },

      async markRead(caseId, sequence) {
        await markMessagesRead({
          client: api.client,
          path: { case_id: caseId },
          body: { sequence },
        });
      },
    }),
  );

  async function loadPage(caseId: string, before?: number): Promise<void> {
    const { data } = await listMessages({
      client: api.client,
      path: { case_id: caseId },
      query: { before, limit: PAGE_SIZE },
    });
    updateConversation(caseId, data.items, data.counterpartReadSequence);
  }

  function updateConversation(caseId: string, fetched: ChatMessage[], readSequence: number): void {
    // A late response must not bring back a deleted case.
    if (!trackedCaseIds.has(caseId)) return;
    const { conversations, cachedConversations } = store.getState();
    const known: Conversation | undefined = conversations[caseId];
    const messages = mergeRanges(known?.messages ?? [], fetched);
    const counterpartReadSequence = Math.max(known?.counterpartReadSequence ?? 0, readSequence);
    store.setState({
      conversations: { ...conversations, [caseId]: { messages, counterpartReadSequence } },
      cachedConversations: {
        ...cachedConversations,
        [caseId]: { messages: messages.slice(-PAGE_SIZE), counterpartReadSequence },
      },
    });
  }

  function refreshConversation(caseId: string): void {
    if (trackedCaseIds.has(caseId)) loadPage(caseId).catch(ignoreApiError);
  }

  function removeConversation(caseId: string): void {
    trackedCaseIds.delete(caseId);
    store.setState(({ conversations, cachedConversations }) => ({
      conversations: omitKey(conversations, caseId),
      cachedConversations: omitKey(cachedConversations, caseId),
    }));
  }

  scope.onStart(() => {
    const { cachedConversations, receiveMessage } = store.getState();
    store.setState({ conversations: cachedConversations });
    Object.keys(cachedConversations).forEach((caseId) => trackedCaseIds.add(caseId));
    return [
      socket.subscribeToResync(() => trackedCaseIds.forEach(refreshConversation)),
      socket.subscribe('message:new', ({ message }) =>
        receiveMessage(message).catch(ignoreApiError),
      ),
      socket.subscribe('message:read', ({ caseId, readerRole, sequence }) => {
        if (readerRole === scope.role) return;
        if (caseId in store.getState().conversations) updateConversation(caseId, [], sequence);
        else refreshConversation(caseId);
      }),
      pruneRemovedCases(cases, () => trackedCaseIds, removeConversation),
    ];
  });
  return store;
}
