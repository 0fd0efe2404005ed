import { screen } from 'expo-router/testing-library';

import { type AnswerValues, toAnswerValues } from '@/lib/answers';
import { ANSWERS, PHOTO } from '@/test/draftFixtures';
import { FakeFailure } from '@/test/fakeServer';
import { buildFilingOverview } from '@/test/filingFixtures';
import { startScanApp } from '@/test/scanApp';
import { pressButton } from '@/test/userActions';

async function startWithDraft(changes: Partial<AnswerValues> = {}) {
  const scan = await startScanApp();
  scan.app.stores.today.setState({ today: '2025-03-10' });
  scan.app.server.on('GET /cases/case-1/filing', () => buildFilingOverview());
  await scan.getDrafts().addPage('case-1', PHOTO);
  await scan.getDrafts().saveValues('case-1', { ...toAnswerValues(ANSWERS, 'en'), ...changes });
  return scan;
}

async function openTemplate() {
  await pressButton(/^File the claim yourself/);
  await pressButton('Open the template');
}

test('a draft whose page is refused still gets the claim', async () => {
  const { app, getDrafts, openRoute } = await startWithDraft();
  app.server.on('POST /cases/case-1/pages', () => new FakeFailure(415));
  await getDrafts().submitDraft('case-1', ANSWERS);
  await openRoute('/cases/case-1');

  await openTemplate();

  expect(screen.getByRole('heading', { name: 'Claim at the labour court' })).toBeVisible();
});

test('the draft keeps its page and leaves the answers to the stored case', async () => {
  const { backend, getDraft, openRoute } = await startWithDraft();
  await openRoute('/home');

  await openTemplate();

  expect(backend.storedCase).toMatchObject({ receivedDate: '2025-03-05', pages: [] });
  expect(getDraft()).toMatchObject({ values: null, pages: [{ kind: 'image' }] });
});

test('a waiting upload no longer sends the answers, which the owner may now correct', async () => {
  const { app, getDraft, getDrafts, openRoute } = await startWithDraft();
  app.server.on('POST /cases/case-1/pages', () => new FakeFailure(503));
  await getDrafts().submitDraft('case-1', ANSWERS);
  await openRoute('/home');

  await openTemplate();

  expect(getDraft()?.status).toMatchObject({ kind: 'submitted', answers: null });
});

test("without the server, the draft stays and the court's filing office is named", async () => {
  const { app, getDraft, openRoute } = await startWithDraft();
  app.server.on('POST /cases', () => new FakeFailure(503));
  await openRoute('/home');

  await openTemplate();

  expect(screen.getByRole('alert')).toHaveTextContent(/having trouble/);
  expect(screen.getByText(/Rechtsantragstelle/)).toBeOnTheScreen();
  expect(getDraft()?.deadlineDate).toBe('2025-03-26');
});

test('a draft with missing answers leads back into the scan', async () => {
  const { openRoute } = await startWithDraft({ employerSize: null });
  await openRoute('/home');

  await pressButton(/^File the claim yourself/);
  await pressButton('Complete your details');

  expect(screen.getByRole('heading', { name: 'Your pages' })).toBeVisible();
});

test('a draft with five days or fewer left urges the claim', async () => {
  const { openRoute } = await startWithDraft({ receivedDate: '20.02.2025' });

  await openRoute('/home');

  expect(screen.getByText('Time is running out')).toBeVisible();
});
