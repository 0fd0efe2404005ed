import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildMessage, buildMessages, type ChatApp, startChatApp } from '@/test/chatFixtures';

const MESSAGES_ROUTE = 'GET /cases/case-1/messages';

let app: ChatApp;
const getHistory = () => app.getAccountStores().chatHistory.getState();
const getConversation = () => getHistory().conversations['case-1'];
const listSequences = () => getConversation()?.messages.map(({ sequence }) => sequence) ?? [];

async function openChat(messageCount: number): Promise<void> {
  app = await startChatApp({ messages: buildMessages(messageCount) });
  await getHistory().loadLatestMessages('case-1');
}

test('the next message is appended without a request', async () => {
  await openChat(2);

  await app.publishMessage(buildMessage(3));

  expect(listSequences()).toEqual([1, 2, 3]);
  expect(app.server.getRequests(MESSAGES_ROUTE)).toHaveLength(1);
});

test('a message that arrives twice is held once', async () => {
  await openChat(2);

  app.server.emit({ event: 'message:new', message: buildMessage(2) });

  expect(listSequences()).toEqual([1, 2]);
});

test('a gap is filled from the server', async () => {
  await openChat(1);
  app.messages.push(buildMessage(2));

  await app.publishMessage(buildMessage(3));

  await waitFor(() => expect(listSequences()).toEqual([1, 2, 3]));
});

test.each(['ready', 'resync'] as const)('missed messages are fetched on %s', async (event) => {
  await openChat(1);
  app.messages.push(buildMessage(2), buildMessage(3));

  app.server.emit({ event });

  await waitFor(() => expect(listSequences()).toEqual([1, 2, 3]));
});

test('a message that overtakes the first page is not lost', async () => {
  app = await startChatApp({ messages: buildMessages(1) });
  const responses = [buildMessages(1), buildMessages(2)];
  app.server.on(MESSAGES_ROUTE, () => {
    const items = responses.shift();
    if (responses.length > 0) app.server.emit({ event: 'message:new', message: buildMessage(2) });
    return { items, counterpartReadSequence: 0 };
  });

  await getHistory().loadLatestMessages('case-1');

  await waitFor(() => expect(listSequences()).toEqual([1, 2]));
});

test('after more than a page was missed, paging back reaches every message', async () => {
  await openChat(1);
  app.messages.push(...buildMessages(80).slice(1));

  await getHistory().loadLatestMessages('case-1');
  await getHistory().loadOlderMessages('case-1');

  expect(getConversation()?.messages).toEqual(buildMessages(80));
});

test('only the other party moves the read state', async () => {
  await openChat(3);
  const frame = { event: 'message:read', caseId: 'case-1', readerId: 'reader' } as const;

  app.server.emit({ ...frame, readerRole: 'lawyer', sequence: 2 });
  app.server.emit({ ...frame, readerRole: 'employee', sequence: 3 });

  expect(getConversation()?.counterpartReadSequence).toBe(2);
});

test('only the latest page survives a restart', async () => {
  await openChat(80);
  await getHistory().loadOlderMessages('case-1');

  await app.restart();

  expect(listSequences()).toHaveLength(50);
  expect(listSequences()[0]).toBe(31);
});

test('deleting the case removes its messages, typed text, documents and downloads', async () => {
  await openChat(1);
  const { composer, documents } = app.getAccountStores();
  composer.getState().setText('case-1', 'Typed text');
  await documents.getState().loadDocuments('case-1');

  app.server.emit({ event: 'case:deleted', caseId: 'case-1' });

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain('case-1');
  expect(app.adapters.files.clearCaches).toHaveBeenCalled();
});

test('a response that arrives after the deletion is dropped', async () => {
  await openChat(1);

  const load = getHistory().loadLatestMessages('case-1');
  app.server.emit({ event: 'case:deleted', caseId: 'case-1' });
  await load;

  expect(getHistory().cachedConversations).toEqual({});
});
