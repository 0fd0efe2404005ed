import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import {
  buildAcceptedCase,
  buildAttachment,
  buildMessage,
  type ChatApp,
  PDF_FILE,
  startChatApp,
} from '@/test/chatFixtures';
import { FakeFailure } from '@/test/fakeServer';
import { buildCase } from '@/test/fixtures';

import { DocumentsTab } from './DocumentsTab';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const UPLOAD_ROUTE = 'POST /cases/case-1/attachments';
const request = buildMessage(1, { kind: 'document_request', body: 'Contract' });

let app: ChatApp;
const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

async function openDocuments(options?: Parameters<typeof startChatApp>[0]): Promise<void> {
  app = await startChatApp(options);
  app.render(<DocumentsTab caseView={app.caseView} />);
  await act(async () => {});
}

function chooseFile(size = 1000): void {
  (getDocumentAsync as jest.Mock).mockResolvedValueOnce({ assets: [{ ...PDF_FILE, size }] });
  pressButton(/Choose a file/);
}

test('without attachments it says what helps', async () => {
  await openDocuments();

  expect(screen.getByText(/employment contract and your last three payslips/)).toBeOnTheScreen();
});

test.each([
  ['employee', 'You · 10 Mar · 2.1 MB'],
  ['lawyer', 'Jana Beispiel · 10 Mar · 2.1 MB'],
] as const)('the %s sees uploader, date and size', async (role, expectedDetails) => {
  await openDocuments({ role, attachments: [buildAttachment()] });

  expect(screen.getByText(expectedDetails)).toBeOnTheScreen();
});

describe('a long file name', () => {
  const fileName = 'Gehaltsabrechnung_Dezember_2024.pdf';

  beforeEach(() => openDocuments({ attachments: [buildAttachment({ fileName })] }));

  test('is truncated in the middle of one line', () => {
    expect(screen.getByText(fileName).props).toMatchObject({
      numberOfLines: 1,
      ellipsizeMode: 'middle',
    });
  });

  test('is complete in the accessible name', () => {
    expect(screen.getByLabelText(/^Gehaltsabrechnung_Dezember_2024\.pdf, You/)).toBeOnTheScreen();
  });
});

test('a PDF is handed to the system under its name', async () => {
  await openDocuments({ attachments: [buildAttachment()] });
  // The timer that deletes the download would keep the test process alive.
  jest.useFakeTimers();

  await act(async () => pressButton(/^Kündigung März\.pdf/));

  expect(app.adapters.sharing.viewFile).toHaveBeenCalledWith({
    uri: 'file:///cache/Kündigung März.pdf',
    name: 'Kündigung März.pdf',
    mimeType: 'application/pdf',
  });
  jest.useRealTimers();
});

test('an attachment can be removed while no firm holds the case', async () => {
  const attachments = [buildAttachment()];
  await openDocuments({ caseView: buildCase({ status: 'analysed' }), attachments });
  app.server.on('DELETE /cases/case-1/attachments/attachment-1', () => attachments.pop());

  pressButton('Remove Kündigung März.pdf');
  pressButton('Remove');

  expect(await screen.findByText('No attachments yet')).toBeOnTheScreen();
});

test('an attachment cannot be removed once a firm holds the case', async () => {
  await openDocuments({ attachments: [buildAttachment()] });

  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

test('an upload from an open request answers that request', async () => {
  await openDocuments({ messages: [request] });
  app.server.on(UPLOAD_ROUTE, () => buildAttachment());

  pressButton('Contract, Requested by the firm, Pending');
  chooseFile();

  await waitFor(() =>
    expect(app.listSentMessages()).toMatchObject([{ answeredRequestId: 'message-1' }]),
  );
});

test('cancelling an upload aborts its request and removes its row', async () => {
  await openDocuments();
  app.server.on(UPLOAD_ROUTE, () => new Promise(() => {}));
  pressButton('Add document');
  chooseFile();
  await waitFor(() => expect(app.server.getRequests(UPLOAD_ROUTE)).toHaveLength(1));

  pressButton('Cancel the upload of Kündigung März.pdf');

  expect(app.server.getRequests(UPLOAD_ROUTE)[0]?.signal?.aborted).toBe(true);
  expect(screen.getByText('No attachments yet')).toBeOnTheScreen();
});

test('a file above 20 MB is refused without an upload', async () => {
  await openDocuments();

  pressButton('Add document');
  chooseFile(20 * 2 ** 20 + 1);

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(app.server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a file that the server refuses says why and offers no retry', async () => {
  await openDocuments();
  app.server.on(UPLOAD_ROUTE, () => new FakeFailure(415, { code: 'pdf_password_protected' }));

  pressButton('Add document');
  chooseFile();

  expect(await screen.findByText(/password/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
});

describe("a lawyer's request", () => {
  const sendRequest = () => act(async () => pressButton('Request'));

  beforeEach(async () => {
    await openDocuments({ role: 'lawyer' });
    pressButton('Request documents');
  });

  test('is sent once for each chosen document', async () => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Employment contract' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Power of attorney' }));
    fireEvent.changeText(screen.getByLabelText(/^Another document/), ' Reference ');

    await sendRequest();

    expect(app.listSentMessages()).toMatchObject([
      { kind: 'document_request', body: 'Employment contract' },
      { kind: 'document_request', body: 'Power of attorney' },
      { kind: 'document_request', body: 'Reference' },
    ]);
  });

  test('needs a document', async () => {
    await sendRequest();

    expect(screen.getByText('Please choose or name a document.')).toBeOnTheScreen();
  });
});

test('a closed case takes no document and shows no open request', async () => {
  await openDocuments({ caseView: buildAcceptedCase({ status: 'closed' }), messages: [request] });

  expect(screen.queryAllByRole('button')).toEqual([]);
});
