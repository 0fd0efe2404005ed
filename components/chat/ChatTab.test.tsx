import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { formatTime } from '@/lib/format';
import {
  buildAcceptedCase,
  buildMessage,
  buildMessages,
  type ChatApp,
  startChatApp,
} from '@/test/chatFixtures';
import { FakeFailure } from '@/test/fakeServer';

import { ChatTab } from './ChatTab';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
// A message's row calls formatTime once in each render.
jest.mock('@/lib/format', () => {
  const format = jest.requireActual('@/lib/format');
  return { ...format, formatTime: jest.fn(format.formatTime) };
});

let app: ChatApp;
const getInput = () => screen.getByLabelText('Message');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });
const listReadSequences = () =>
  app.server.getRequests('PUT /cases/case-1/read-marker').map(({ body }) => body.sequence);

/** The list lays itself out over several animation frames. */
async function renderChat(): Promise<void> {
  jest.useFakeTimers();
  app.render(<ChatTab caseView={app.caseView} />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function openChat(options?: Parameters<typeof startChatApp>[0]): Promise<void> {
  app = await startChatApp(options);
  await renderChat();
}

function sendText(text: string): void {
  fireEvent.changeText(getInput(), text);
  fireEvent.press(getSendButton());
}

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true));

describe('the history', () => {
  test('an empty chat names the firm and warns of a second dismissal', async () => {
    await openChat();

    expect(screen.getByText('Weber & Partner')).toBeOnTheScreen();
    expect(screen.getByText(/Received another dismissal/)).toBeOnTheScreen();
  });

  test('each day has one separator and names its sender once', async () => {
    const laterMessage = buildMessage(3, { sentAt: '2025-03-11T11:00:00Z' });
    await openChat({ messages: [...buildMessages(2), laterMessage] });

    expect(screen.getAllByText(/^(Mon, )?10 Mar/)).toHaveLength(1);
    expect(screen.getAllByText(/11 Mar/)).toHaveLength(1);
    expect(screen.getAllByText('RAin Weber')).toHaveLength(2);
  });

  test("a message of the device's day is from today while Berlin has the next day", async () => {
    app = await startChatApp({ messages: [buildMessage(1, { sentAt: '2025-03-10T20:00:00' })] });
    app.stores.today.setState({ today: '2025-03-11', deviceToday: '2025-03-10' });

    await renderChat();

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('a failed first load can be retried', async () => {
    app = await startChatApp();
    const responses = [
      new FakeFailure(503),
      { items: buildMessages(1), counterpartReadSequence: 0 },
    ];
    app.server.on('GET /cases/case-1/messages', () => responses.shift());
    await renderChat();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  test('a closed case can be read but not written to', async () => {
    await openChat({
      caseView: buildAcceptedCase({ status: 'closed' }),
      messages: buildMessages(1),
    });

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('an answered request has no upload button', async () => {
    await openChat({ messages: [buildMessage(1, { kind: 'document_request', body: 'Contract' })] });
    expect(screen.getByRole('button', { name: 'Upload Contract' })).toBeOnTheScreen();

    await app.publishMessage(buildMessage(2, { answeredRequestId: 'message-1' }));

    expect(screen.queryByRole('button', { name: 'Upload Contract' })).toBeNull();
  });
});

describe('sending', () => {
  test('a message goes from sending to sent to read', async () => {
    await openChat();

    sendText('Hello');
    expect(screen.getByText('Sending …')).toBeOnTheScreen();

    await app.publishMessage(app.buildStoredMessage(), 'message:ack');
    expect(screen.getByText(/· Sent/)).toBeOnTheScreen();

    const reader = { readerId: 'lawyer-1', readerRole: 'lawyer' } as const;
    act(() => app.server.emit({ event: 'message:read', caseId: 'case-1', sequence: 1, ...reader }));
    expect(screen.getByText(/· Read/)).toBeOnTheScreen();
  });

  test('a rejected message says why and can be sent again', async () => {
    await openChat();
    sendText('Hello');
    const error = { code: 'too_many_messages' as const, message: '', fieldErrors: [] };
    await act(async () =>
      app.server.emit({ event: 'message:rejected', id: app.listSentMessages()[0].id, error }),
    );
    expect(screen.getByRole('alert')).toHaveTextContent(/messages/);

    fireEvent.press(screen.getByRole('button', { name: 'Send again' }));

    expect(app.listSentMessages()).toHaveLength(2);
  });

  test('an unsent message cannot be sent again once the case is closed', async () => {
    await openChat();
    sendText('Hello');
    await act(() => jest.advanceTimersByTimeAsync(10_100));

    const { storeCase } = app.getAccountStores().cases.getState();
    act(() => storeCase(buildAcceptedCase({ status: 'closed' })));

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
  });

  test.each([
    { name: '4,000 emoji', text: '🙂'.repeat(4000), expectedCount: 1 },
    { name: '4,001 letters', text: 'a'.repeat(4001), expectedCount: 0 },
    { name: 'white space', text: ' \n ', expectedCount: 0 },
  ])('a text of $name yields $expectedCount messages', async ({ text, expectedCount }) => {
    await openChat();

    sendText(text);

    expect(app.listSentMessages()).toHaveLength(expectedCount);
  });

  test('the counter appears near the limit', async () => {
    await openChat();

    fireEvent.changeText(getInput(), 'a'.repeat(3900));

    expect(screen.getByText('3,900/4,000')).toBeOnTheScreen();
  });

  test('offline, sending is disabled and the text stays', async () => {
    await openChat();
    act(() => app.stores.connection.setState({ isOnline: false }));

    sendText('Hello');

    expect(getSendButton()).toBeDisabled();
    expect(getInput()).toHaveDisplayValue('Hello');
  });

  test('typed text survives a restart', async () => {
    await openChat();
    fireEvent.changeText(getInput(), 'Hello');

    screen.unmount();
    await app.restart();
    await renderChat();

    expect(getInput()).toHaveDisplayValue('Hello');
  });
});

describe('the read marker', () => {
  test('follows new messages while the chat is visible', async () => {
    await openChat({ messages: buildMessages(1) });

    await app.publishMessage(buildMessage(2));

    await waitFor(() => expect(listReadSequences()).toEqual([1, 2]));
  });

  test('stays while another screen covers the chat', async () => {
    jest.mocked(useIsFocused).mockReturnValue(false);

    await openChat({ messages: buildMessages(1) });

    expect(listReadSequences()).toEqual([]);
  });

  test('stays while the app is locked', async () => {
    app = await startChatApp({ messages: buildMessages(1) });
    app.getAccountStores().appLock.setState({ isEnabled: true, isUnlocked: false });

    await renderChat();

    expect(listReadSequences()).toEqual([]);
  });

  test('stays while the user reads older messages', async () => {
    await openChat({ messages: buildMessages(1) });
    await waitFor(() => expect(listReadSequences()).toEqual([1]));
    fireEvent.scroll(screen.getByLabelText('Messages'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: { width: 400, height: 3000 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });

    await app.publishMessage(buildMessage(2));

    expect(listReadSequences()).toEqual([1]);
  });
});

describe('the screen reader', () => {
  test('speaks a new message and none from the history', async () => {
    await openChat({ messages: buildMessages(2) });

    await app.publishMessage(buildMessage(3, { body: 'The claim is filed.' }));

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['RAin Weber: The claim is filed.'],
    ]);
  });

  test('stays silent while another screen is on top', async () => {
    jest.mocked(useIsFocused).mockReturnValue(false);
    await openChat();

    await app.publishMessage(buildMessage(1));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('with 5,000 messages', () => {
  beforeEach(async () => {
    app = await startChatApp();
    const page = { items: buildMessages(5000), counterpartReadSequence: 0 };
    app.server.on('GET /cases/case-1/messages', () => page);
    await renderChat();
    await screen.findByText('Message 5000');
    jest.mocked(formatTime).mockClear();
  });

  test('fewer than 50 rows are mounted', () => {
    const { conversations } = app.getAccountStores().chatHistory.getState();

    expect(conversations['case-1']?.messages).toHaveLength(5000);
    expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(50);
  });

  test('a keystroke does not render the list', () => {
    // An element gets a new props object in each render of its parent.
    const previousProps = screen.getByLabelText('Messages').props;

    fireEvent.changeText(getInput(), 'a');

    expect(screen.getByLabelText('Messages').props === previousProps).toBe(true);
  });

  test('a new message renders only its own row', async () => {
    await app.publishMessage(buildMessage(5001, { sentAt: '2025-03-10T12:00:00Z' }));

    expect(jest.mocked(formatTime).mock.calls).toEqual([['2025-03-10T12:00:00Z']]);
  });
});
