import { act, screen, waitFor } from 'expo-router/testing-library';

import type { CaseView } from '@/api/generated';
import { buildAnalysedCase, buildHandover } from '@/test/caseFixtures';
import { PHOTO } from '@/test/draftFixtures';
import { buildPage } from '@/test/fakeCaseServer';
import { startScanApp } from '@/test/scanApp';
import { pressButton, pressControl, typeText } from '@/test/userActions';

const HANDOVER: Partial<CaseView> = { status: 'handed_over', handover: buildHandover() };

async function openCaseWithRescan(overrides: Partial<CaseView> = {}) {
  const scan = await startScanApp(buildAnalysedCase({ pages: [buildPage()], ...overrides }));
  await scan.getDrafts().addPage('case-1', PHOTO, 'page-1');
  await scan.openRoute('/cases/case-1');
  return { ...scan, newPageId: scan.getDraft()?.pages[0]?.id };
}

test('the handover sheet says what becomes of unsent pages', async () => {
  await openCaseWithRescan();

  await pressButton('Hand over to lawyer');

  expect(screen.getByText(/we’ll add new pages to your documents/)).toBeVisible();
});

test('a handover adds the unsent pages to the documents', async () => {
  const { app, backend, getDraft, newPageId } = await openCaseWithRescan();
  app.server.on('POST /cases/case-1/handover', () => backend.changeCase(HANDOVER));
  await pressButton('Hand over to lawyer');
  await typeText(/name/i, 'Jana Beispiel');
  await typeText('Postcode', '20257');
  await pressControl('checkbox', /^I consent/);

  await pressButton('Hand over now');

  await waitFor(() => expect(getDraft()).toBeUndefined());
  expect(backend.attachmentIds).toEqual([newPageId]);
});

test('after a handover from another phone, the owner decides to add the pages', async () => {
  const { backend, getDraft, newPageId } = await openCaseWithRescan(HANDOVER);
  expect(backend.attachmentIds).toEqual([]);

  await pressButton('Open pages');
  await pressButton('Add to documents');

  await waitFor(() => expect(getDraft()).toBeUndefined());
  expect(backend.attachmentIds).toEqual([newPageId]);
});

test('no analysis is announced while the pages are added', async () => {
  const { app, getDrafts } = await openCaseWithRescan(HANDOVER);
  app.server.on('POST /cases/case-1/attachments', () => new Promise(() => {}));

  await act(() => getDrafts().submitDraft('case-1', null));

  expect(screen.getByText(/We’re adding your new pages/)).toBeVisible();
});

test('a closed case offers no way to send the pages', async () => {
  await openCaseWithRescan({ ...HANDOVER, status: 'closed' });

  await pressButton('Open pages');

  expect(screen.getByRole('button', { name: 'Discard changes' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Add to documents|Check letter/ })).toBeNull();
});
