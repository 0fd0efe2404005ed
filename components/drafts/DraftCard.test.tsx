import { screen } from 'expo-router/testing-library';

import { toAnswerValues } from '@/lib/answers';
import { ANSWERS, PDF, PHOTO } from '@/test/draftFixtures';
import { FakeFailure } from '@/test/fakeServer';
import { buildCase } from '@/test/fixtures';
import { startScanApp } from '@/test/scanApp';
import { pressButton } from '@/test/userActions';

async function startWithDraft() {
  const scan = await startScanApp();
  scan.app.stores.today.setState({ today: '2025-03-10' });
  await scan.getDrafts().addPage('case-1', PHOTO);
  await scan.getDrafts().saveValues('case-1', toAnswerValues(ANSWERS, 'en'));
  return scan;
}

test('warns that the deadline runs while the received date is unknown', async () => {
  const { getDrafts, openRoute } = await startScanApp();
  await getDrafts().addPage('case-1', PHOTO);

  await openRoute('/home');

  expect(screen.getByText(/Your three weeks are already running/)).toBeVisible();
});

test('shows a draft in place of the case that it created', async () => {
  const { app, openRoute } = await startWithDraft();
  app.getAccountStores().cases.getState().storeCase(buildCase());

  await openRoute('/home');

  expect(screen.getAllByTestId('deadline-banner')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'New letter, 16 days left, Draft' })).toBeVisible();
});

test('names the refused page and the cause', async () => {
  const { app, getDrafts, openRoute } = await startWithDraft();
  const failure = new FakeFailure(415, { code: 'pdf_password_protected' });
  app.server.on('POST /cases/case-1/pages', ({ body }) =>
    body.get('file').type === 'application/pdf' ? failure : [],
  );
  await getDrafts().addPage('case-1', PDF);
  await getDrafts().submitDraft('case-1', ANSWERS);

  await openRoute('/home');

  expect(await screen.findByText(/^Page 2: The PDF is protected by a password/)).toBeVisible();
});

test('a waiting draft leaves the queue when it is edited', async () => {
  const { app, getDraft, getDrafts, openRoute } = await startWithDraft();
  app.stores.connection.setState({ isOnline: false });
  await getDrafts().submitDraft('case-1', ANSWERS);
  await openRoute('/home');

  await pressButton('New letter, 16 days left, Waiting to upload');
  await pressButton('Edit');

  expect(getDraft()?.status.kind).toBe('editing');
  expect(screen.getByRole('heading', { name: 'Your pages' })).toBeVisible();
});

test('a draft is discarded after a question', async () => {
  const { app, openRoute } = await startWithDraft();
  await openRoute('/home');

  await pressButton(/^New letter/);
  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(await screen.findByText('No dismissal recorded yet')).toBeVisible();
  expect(app.device.files.size).toBe(0);
});

test("a case's card shows that its rescan is waiting", async () => {
  const { app, getDrafts, openRoute } = await startScanApp(
    buildCase({ status: 'analysis_failed' }),
  );
  app.stores.connection.setState({ isOnline: false });
  await getDrafts().addPage('case-1', PHOTO);
  await getDrafts().submitDraft('case-1', null);

  await openRoute('/home');

  expect(screen.getByRole('button', { name: /^Nordlicht.*Waiting to upload$/ })).toBeVisible();
});
