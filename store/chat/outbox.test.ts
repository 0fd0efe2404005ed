import { waitFor } from '@testing-library/react-native';

import { buildAttachment, type ChatApp, PDF_FILE, startChatApp } from '@/test/chatFixtures';
import { FakeFailure } from '@/test/fakeServer';
import { buildCase } from '@/test/fixtures';

import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './acknowledgement';
import { selectDelivery } from './delivery';

const UPLOAD_ROUTE = 'POST /cases/case-1/attachments';

let app: ChatApp;
const getOutbox = () => app.getAccountStores().outbox.getState();
const getHistory = () => app.getAccountStores().chatHistory.getState();
const getOutgoingMessage = () => getOutbox().outgoingMessages[0]!;
const getDelivery = () => selectDelivery(getOutbox(), getOutgoingMessage().id);
const sendText = () => getOutbox().sendMessage({ caseId: 'case-1', body: 'Hello' });
const sendFile = (body = '') => getOutbox().sendMessage({ caseId: 'case-1', body, file: PDF_FILE });

/** Runs `send` until its acknowledgement times out. */
async function runUntilTimeout(send: () => Promise<void>): Promise<void> {
  jest.useFakeTimers();
  const delivery = send();
  await jest.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS + 100);
  await delivery;
  jest.useRealTimers();
}

beforeEach(async () => {
  app = await startChatApp();
  app.server.on(UPLOAD_ROUTE, () => buildAttachment());
  await getHistory().loadLatestMessages('case-1');
});

test('an acknowledged message moves from the outbox to the history', async () => {
  void sendText();

  await app.publishMessage(app.buildStoredMessage(), 'message:ack');

  expect(getOutbox().outgoingMessages).toEqual([]);
  expect(getHistory().conversations['case-1']?.messages).toMatchObject([{ body: 'Hello' }]);
});

test('a message fails when no acknowledgement arrives', async () => {
  await runUntilTimeout(sendText);

  expect(getDelivery()).toEqual({ status: 'failed', errorCode: 'network', isRetryable: true });
});

test('a timeout replaces the connection', async () => {
  await runUntilTimeout(sendText);

  expect(app.server.sentFrames.filter((frame) => 'token' in frame)).toHaveLength(2);
});

test('a retry sends the same id', async () => {
  await runUntilTimeout(sendText);

  void getOutbox().retryMessage(getOutgoingMessage());

  const [first, second] = app.listSentMessages();
  expect(second).toEqual(first);
});

test('a reconnect repeats a message that is still waiting', () => {
  void sendText();

  app.server.emit({ event: 'ready' });

  expect(app.listSentMessages()).toHaveLength(2);
});

test('a reconnect does not send a failed message', async () => {
  await runUntilTimeout(sendText);

  app.server.emit({ event: 'ready' });

  expect(app.listSentMessages()).toHaveLength(1);
});

test('a failed message that the server had stored leaves the outbox on the next fetch', async () => {
  await runUntilTimeout(sendText);
  app.messages.push(app.buildStoredMessage());

  await getHistory().loadLatestMessages('case-1');

  expect(getOutbox().outgoingMessages).toEqual([]);
});

test.each([
  ['chat_closed', false],
  ['too_many_messages', true],
] as const)('a rejection with %s has isRetryable %p', async (code, isRetryable) => {
  const delivery = sendText();

  const error = { code, message: '', fieldErrors: [] };
  app.server.emit({ event: 'message:rejected', id: getOutgoingMessage().id, error });
  await delivery;

  expect(getDelivery()).toEqual({ status: 'failed', errorCode: code, isRetryable });
});

test('an unacknowledged message is failed after a restart', async () => {
  void sendText();

  await app.restart();

  expect(getOutgoingMessage().body).toBe('Hello');
  expect(getDelivery().status).toBe('failed');
});

test('a file is uploaded and then posted as a message', async () => {
  void sendFile();

  await waitFor(() => expect(app.listSentMessages()).toHaveLength(1));

  const attachmentId = app.server.getRequests(UPLOAD_ROUTE)[0]?.body.get('id');
  expect(app.listSentMessages()).toMatchObject([{ attachmentId }]);
});

test('a retry does not upload the file again', async () => {
  await runUntilTimeout(sendFile);

  void getOutbox().retryMessage(getOutgoingMessage());

  expect(app.listSentMessages()).toHaveLength(2);
  expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

test('a file for a case that no firm holds is only uploaded', async () => {
  app
    .getAccountStores()
    .cases.getState()
    .storeCase(buildCase({ status: 'analysed' }));

  await sendFile();

  expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(app.listSentMessages()).toEqual([]);
});

test('discarding a refused file returns its text to the composer', async () => {
  app.server.on(UPLOAD_ROUTE, () => new FakeFailure(415, { code: 'pdf_password_protected' }));
  await sendFile('My contract');

  getOutbox().discardMessage(getOutgoingMessage());

  expect(app.getAccountStores().composer.getState().textsByCaseId).toEqual({
    'case-1': 'My contract',
  });
});

test('a cancelled upload posts no message and leaves no copy on the phone', async () => {
  let respond = () => {};
  app.server.on(UPLOAD_ROUTE, () => new Promise<void>((resolve) => (respond = resolve)));
  const delivery = sendFile();
  await waitFor(() => expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));

  getOutbox().discardMessage(getOutgoingMessage());
  respond();
  await delivery;

  expect(app.listSentMessages()).toEqual([]);
  expect(app.device.files.size).toBe(0);
});

test('a file that is cancelled while it is copied is not uploaded', async () => {
  const delivery = sendFile();

  getOutbox().discardMessage(getOutgoingMessage());
  await delivery;

  expect(app.server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('the end of the session aborts a running upload', async () => {
  app.server.on(UPLOAD_ROUTE, () => new Promise(() => {}));
  void sendFile();
  await waitFor(() => expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));

  app.getAccountStores().scope.stop();

  expect(app.server.getRequests(UPLOAD_ROUTE)[0]?.signal?.aborted).toBe(true);
});

test('a retry after a restart uploads the persisted copy of the file', async () => {
  app.server.on(UPLOAD_ROUTE, () => new FakeFailure(503));
  await sendFile();
  await app.restart();

  await getOutbox().retryMessage(getOutgoingMessage());

  expect(app.adapters.files.createFilePart).toHaveBeenLastCalledWith({
    ...PDF_FILE,
    uri: `file:///documents/accounts/account-1/outbox/${getOutgoingMessage().id}`,
  });
});

test('a delivered file leaves no copy on the phone', async () => {
  void sendFile();
  await waitFor(() => expect(app.listSentMessages()).toHaveLength(1));

  await app.publishMessage(app.buildStoredMessage(), 'message:ack');

  expect(app.device.files.size).toBe(0);
});

test('a file that is gone from the cache fails with that cause', async () => {
  jest.mocked(app.adapters.files.persistFile).mockRejectedValue(new Error('No such file'));

  await sendFile();

  expect(getDelivery()).toMatchObject({ errorCode: 'attachment_file_missing', isRetryable: false });
});
