import { act } from '@testing-library/react-native';

import type { AttachmentInfo, CaseView, ChatMessage } from '@/api/generated';

import { buildHandover } from './caseFixtures';
import { buildCase } from './fixtures';
import { startTestApp } from './testApp';

export const PDF_FILE = {
  uri: 'file:///cache/picked.pdf',
  name: 'Kündigung März.pdf',
  mimeType: 'application/pdf',
};

export function buildAcceptedCase(overrides: Partial<CaseView> = {}): CaseView {
  return buildCase({
    status: 'accepted',
    handover: buildHandover({
      firmName: 'Weber & Partner',
      acceptedAt: '2025-03-10T08:00:00Z',
      acceptedByName: 'RAin Weber',
    }),
    ...overrides,
  });
}

/** A message from the lawyer, with the body `Message <sequence>`. */
export function buildMessage(sequence: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${sequence}`,
    caseId: 'case-1',
    sequence,
    senderId: 'lawyer-1',
    senderRole: 'lawyer',
    senderName: 'RAin Weber',
    kind: 'text',
    body: `Message ${sequence}`,
    attachment: null,
    answeredRequestId: null,
    sentAt: '2025-03-10T11:00:00Z',
    ...overrides,
  };
}

export function buildMessages(count: number): ChatMessage[] {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1));
}

export function buildAttachment(overrides: Partial<AttachmentInfo> = {}): AttachmentInfo {
  return {
    id: 'attachment-1',
    caseId: 'case-1',
    uploaderId: 'account-1',
    uploaderRole: 'employee',
    uploaderName: null,
    fileName: 'Kündigung März.pdf',
    mime: 'application/pdf',
    sizeBytes: 2_200_000,
    createdAt: '2025-03-10T11:00:00Z',
    ...overrides,
  };
}

interface ChatOptions {
  caseView?: CaseView;
  role?: 'employee' | 'lawyer';
  messages?: ChatMessage[];
  attachments?: AttachmentInfo[];
}

/** Signs in to one case. The server pages through `messages`, which a test may extend. */
export async function startChatApp(options: ChatOptions = {}) {
  const { caseView = buildAcceptedCase(), role = 'employee' } = options;
  const { messages = [], attachments = [] } = options;
  const app = await startTestApp();
  const { server } = app;

  server.on('GET /cases/case-1/messages', ({ query }) => {
    const earlier = messages.filter(({ sequence }) => sequence < Number(query.before ?? Infinity));
    return { items: earlier.slice(-Number(query.limit)), counterpartReadSequence: 0 };
  });
  server.on('PUT /cases/case-1/read-marker', () => '');
  server.on('GET /cases/case-1/attachments', () => ({ items: attachments, nextCursor: null }));
  server.on('GET /cases/case-1/document-requests', () =>
    messages.filter(({ kind }) => kind === 'document_request'),
  );
  await app.signIn({ role, id: role === 'lawyer' ? 'lawyer-1' : 'account-1' });
  app.getAccountStores().cases.getState().storeCase(caseView);

  const listSentMessages = () => server.sentFrames.filter(({ event }) => event === 'message:send');

  return Object.assign(app, {
    caseView,
    messages,
    listSentMessages,

    /** Stores `message` on the server and announces it on the socket. */
    async publishMessage(
      message: ChatMessage,
      event: 'message:new' | 'message:ack' = 'message:new',
    ) {
      messages.push(message);
      await act(async () => server.emit({ event, message }));
    },

    /** Returns the employee's last `message:send` frame as the server would store it. */
    buildStoredMessage(): ChatMessage {
      const { id, body } = listSentMessages().at(-1);
      return buildMessage(messages.length + 1, {
        id,
        body,
        senderId: 'account-1',
        senderRole: 'employee',
      });
    },
  });
}

export type ChatApp = Awaited<ReturnType<typeof startChatApp>>;
