import { waitFor } from '@testing-library/react-native';

import { buildHandover } from '@/test/caseFixtures';
import { PDF, PHOTO } from '@/test/draftFixtures';
import { buildPage, serveCase } from '@/test/fakeCaseServer';
import { FakeFailure } from '@/test/fakeServer';
import { buildCase } from '@/test/fixtures';
import { startTestApp } from '@/test/testApp';

/** Replaces the first of the case's `pageIds` with `file`, without submitting the change. */
async function startRescan(file: typeof PHOTO, pageIds = ['blurred', 'sharp']) {
  const app = await startTestApp();
  const pages = pageIds.map((id) => buildPage({ id }));
  const backend = serveCase(app, buildCase({ status: 'analysis_failed', pages }));
  await app.signIn();
  const { getState } = app.getAccountStores().drafts;
  const getDraft = () => getState().draftsById['case-1'];
  await getState().addPage('case-1', file, pageIds[0]);

  return {
    app,
    backend,
    getDraft,
    newPageId: getDraft()?.pages[0]?.id,
    discardRescan: () => getState().discardDraft('case-1'),
    async submitRescan() {
      await getState().submitDraft('case-1', null);
      await waitFor(() => expect(getDraft()?.status.kind).not.toBe('submitted'));
    },
  };
}

test('a rescan replaces one page and sends no answers', async () => {
  const { app, backend, newPageId, submitRescan } = await startRescan(PHOTO);

  await submitRescan();

  expect(backend.listPageIds()).toEqual([newPageId, 'sharp']);
  expect(app.server.getRequests('PATCH /cases/case-1')).toEqual([]);
});

test('a page stays on the server when its replacement is refused', async () => {
  const { app, backend, submitRescan } = await startRescan(PDF);
  app.server.on('POST /cases/case-1/pages', () => new FakeFailure(415, { code: 'damaged_file' }));

  await submitRescan();

  expect(backend.listPageIds()).toEqual(['blurred', 'sharp']);
});

test('one of six pages can be replaced', async () => {
  const { backend, newPageId, submitRescan } = await startRescan(PHOTO, [...'123456']);

  await submitRescan();

  expect(backend.listPageIds()).toEqual([newPageId, '2', '3', '4', '5', '6']);
});

test('a PDF gets the room of the page that it replaces', async () => {
  const { backend, newPageId, submitRescan } = await startRescan(PDF, [...'12345']);

  await submitRescan();

  expect(backend.listPageIds()).toEqual([newPageId, `${newPageId}-1`, '2', '3', '4', '5']);
});

test('a handover during the upload turns the new page into a document', async () => {
  const { app, backend, newPageId, submitRescan } = await startRescan(PHOTO);
  app.server.on('POST /cases/case-1/pages', () => {
    backend.changeCase({ status: 'handed_over', handover: buildHandover() });
    return new FakeFailure(409, { code: 'invalid_state' });
  });

  await submitRescan();

  expect(backend.attachmentIds).toEqual([newPageId]);
  expect(backend.listPageIds()).toEqual(['blurred', 'sharp']);
});

test('a discarded rescan leaves the case alone', async () => {
  const { backend, discardRescan } = await startRescan(PHOTO);

  await discardRescan();

  expect(backend.listPageIds()).toEqual(['blurred', 'sharp']);
});

test('a rescan leaves the phone when its case is no longer listed', async () => {
  const { app, backend, getDraft } = await startRescan(PHOTO);
  backend.storedCase = undefined;

  app.server.emit({ event: 'resync' });

  await waitFor(() => expect(getDraft()).toBeUndefined());
  expect(app.device.files.size).toBe(0);
});
