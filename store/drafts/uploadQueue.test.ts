import { waitFor } from '@testing-library/react-native';

import { ANSWERS, PDF, PHOTO } from '@/test/draftFixtures';
import { serveCase } from '@/test/fakeCaseServer';
import { FakeFailure } from '@/test/fakeServer';
import { startTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;
let backend: ReturnType<typeof serveCase>;

const getDrafts = () => app.getAccountStores().drafts.getState();
const getDraft = () => getDrafts().draftsById['case-1'];
const listDraftPageIds = () => getDraft()!.pages.map(({ id }) => id);
const setOnline = (isOnline: boolean) => app.stores.connection.setState({ isOnline });
const countRequests = (route: string) => app.server.getRequests(route).length;

const waitForUpload = () => waitFor(() => expect(getDraft()).toBeUndefined());
const waitForRefusal = () => waitFor(() => expect(getDraft()?.status.kind).toBe('refused'));
const waitForFailure = () =>
  waitFor(() => expect(getDrafts().uploadsById['case-1']?.errorCode).toBeDefined());

function returnToForeground() {
  app.stores.connection.setState({ isForeground: false });
  app.stores.connection.setState({ isForeground: true });
}

async function startApp() {
  app = await startTestApp();
  backend = serveCase(app);
  await app.signIn();
}

async function submitPages(...files: (typeof PHOTO)[]) {
  for (const file of files) await getDrafts().addPage('case-1', file);
  const pageIds = listDraftPageIds();
  await getDrafts().submitDraft('case-1', ANSWERS);
  return pageIds;
}

describe('a new case', () => {
  beforeEach(startApp);

  test('is created, gets its pages and is analysed, and then leaves the phone', async () => {
    const pageIds = await submitPages(PHOTO, PHOTO);

    await waitForUpload();

    expect(backend.listPageIds()).toEqual(pageIds);
    expect(app.getAccountStores().cases.getState().casesById['case-1']?.status).toBe('analysing');
    expect(app.device.files.size).toBe(0);
  });

  test('orders every page of a PDF', async () => {
    const [pdfId, photoId] = await submitPages(PDF, PHOTO);

    await waitForUpload();

    expect(backend.listPageIds()).toEqual([pdfId, `${pdfId}-1`, photoId]);
  });

  test.each([
    'POST /cases',
    'POST /cases/case-1/pages',
    'PUT /cases/case-1/page-order',
    'POST /cases/case-1/analyse',
  ])('is uploaded and analysed once although the response to %s is lost', async (route) => {
    backend.lostResponseRoutes.add(route);
    const pageIds = await submitPages(PHOTO, PHOTO);
    await waitForFailure();
    expect(app.device.files.size).toBe(2);

    await app.restart();
    await waitForUpload();

    expect(backend.listPageIds()).toEqual(pageIds);
    expect(countRequests('POST /cases/case-1/pages')).toBe(2);
    expect(backend.startedRequestIds).toHaveLength(1);
  });

  test('waits while offline and uploads on reconnect', async () => {
    setOnline(false);
    await submitPages(PHOTO);
    expect(countRequests('POST /cases')).toBe(0);

    setOnline(true);
    await waitForUpload();

    expect(backend.storedCase?.status).toBe('analysing');
  });

  test('doubles the delay between attempts', async () => {
    jest.useFakeTimers();
    app.server.on('POST /cases', () => new FakeFailure(503));
    await submitPages(PHOTO);
    const attemptCounts = [];

    for (const duration of [1999, 1, 3999, 1]) {
      await jest.advanceTimersByTimeAsync(duration);
      attemptCounts.push(countRequests('POST /cases'));
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3]);
  });

  test('sends the answers and pages as edited after a failed attempt', async () => {
    backend.lostResponseRoutes.add('PUT /cases/case-1/page-order');
    const [firstId, , thirdId] = await submitPages(PHOTO, PHOTO, PHOTO);
    await waitForFailure();
    const [firstPage, , thirdPage] = getDraft()!.pages;

    await getDrafts().setPages('case-1', [thirdPage!, firstPage!]);
    await getDrafts().submitDraft('case-1', { ...ANSWERS, receivedDate: '2025-03-03' });
    await waitForUpload();

    expect(backend.listPageIds()).toEqual([thirdId, firstId]);
    expect(backend.storedCase?.receivedDate).toBe('2025-03-03');
  });

  test('keeps a correction from another phone when it repeats a lost analysis request', async () => {
    backend.lostResponseRoutes.add('POST /cases/case-1/analyse');
    await submitPages(PHOTO);
    await waitForFailure();
    backend.changeCase({ status: 'analysed', receivedDate: '2025-03-03' });

    await app.restart();
    await waitForUpload();

    expect(backend.storedCase?.receivedDate).toBe('2025-03-03');
  });

  test('holds back an edit until the analysis of a lost request has ended', async () => {
    backend.lostResponseRoutes.add('POST /cases/case-1/analyse');
    const [, secondId] = await submitPages(PHOTO, PHOTO);
    await waitForFailure();
    await getDrafts().setPages('case-1', getDraft()!.pages.slice(1));
    await getDrafts().submitDraft('case-1', ANSWERS);
    await waitForFailure();

    backend.changeCase({ status: 'analysed' });
    returnToForeground();
    await waitForUpload();

    expect(backend.listPageIds()).toEqual([secondId]);
  });

  test.each([
    [413, 'file_too_large'],
    [415, 'unsupported_file_type'],
    [415, 'pdf_password_protected'],
  ])('names the page that is refused with %i %s, and keeps it', async (status, code) => {
    app.server.on('POST /cases/case-1/pages', () => new FakeFailure(status, { code }));
    const [pageId] = await submitPages(PDF);

    await waitForRefusal();

    expect(getDraft()?.status).toMatchObject({ code, pageId });
    expect(app.device.files.size).toBe(1);
  });

  test('names a page whose file is gone', async () => {
    setOnline(false);
    const [pageId] = await submitPages(PHOTO);
    app.device.files.clear();

    setOnline(true);
    await waitForRefusal();

    expect(getDraft()?.status).toMatchObject({ code: 'page_file_missing', pageId });
  });

  test('does not repeat a refused request', async () => {
    app.server.on('POST /cases', () => new FakeFailure(429, { code: 'daily_limit_reached' }));
    await submitPages(PHOTO);
    await waitForRefusal();

    await app.restart();

    expect(getDraft()?.status).toMatchObject({ code: 'daily_limit_reached' });
    expect(countRequests('POST /cases')).toBe(1);
  });

  test('is dropped if its case was deleted on another phone', async () => {
    app.server.on('POST /cases', () => new FakeFailure(404, { code: 'case_deleted' }));
    await submitPages(PHOTO);

    await waitForUpload();

    expect(app.device.files.size).toBe(0);
  });

  test('is discarded offline if nothing was sent', async () => {
    setOnline(false);
    await submitPages(PHOTO);

    await getDrafts().discardDraft('case-1');

    expect(getDraft()).toBeUndefined();
    expect(countRequests('GET /cases/case-1')).toBe(0);
    expect(app.device.files.size).toBe(0);
  });

  test('is discarded together with the case that it created', async () => {
    backend.lostResponseRoutes.add('POST /cases');
    await submitPages(PHOTO);
    await waitForFailure();

    await getDrafts().discardDraft('case-1');

    expect(backend.storedCase).toBeUndefined();
  });
});

describe('after the session expired during an upload', () => {
  beforeEach(async () => {
    await startApp();
    app.server.on('POST /cases', () => new FakeFailure(401, { code: 'unauthorized' }));
    await submitPages(PHOTO);
    await waitFor(() => expect(app.stores.session.getState().isExpired).toBe(true));
    backend = serveCase(app);
  });

  test('the same account uploads the draft', async () => {
    await app.signIn();

    await waitFor(() => expect(backend.storedCase?.status).toBe('analysing'));
  });

  test('another account neither sees nor uploads the draft', async () => {
    await app.signIn({ id: 'account-2' });

    expect(getDrafts().draftsById).toEqual({});
    expect(backend.storedCase).toBeUndefined();
  });
});
