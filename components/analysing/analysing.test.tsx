import { act, screen } from 'expo-router/testing-library';

import type { CaseView } from '@/api/generated';
import { buildAnalysedCase } from '@/test/caseFixtures';
import { buildPage } from '@/test/fakeCaseServer';
import { FakeFailure } from '@/test/fakeServer';
import { buildCase } from '@/test/fixtures';
import { startScanApp } from '@/test/scanApp';
import { pressButton } from '@/test/userActions';

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openCase(overrides: Partial<CaseView>) {
  const scan = await startScanApp(buildCase({ pages: [buildPage()], ...overrides }));
  await scan.openRoute('/cases/case-1');
  return scan;
}

describe('a running analysis', () => {
  const openRunningCase = () =>
    openCase({
      status: 'analysing',
      analysisStage: 'queued',
      analysisRequestedAt: new Date().toISOString(),
    });

  test('is polled every 3 s', async () => {
    const { backend } = await openRunningCase();
    backend.changeCase({ analysisStage: 'reading' });

    await advanceTime(2900);
    expect(screen.getByText('Waiting in the queue')).toBeVisible();
    await advanceTime(100);

    expect(screen.getByText('Reading the text')).toBeVisible();
  });

  test('ends with the socket’s event, before the next poll', async () => {
    const { app, backend } = await openRunningCase();
    backend.changeCase(buildAnalysedCase());

    await act(async () => app.server.emit({ event: 'case:updated', caseId: 'case-1' }));

    expect(screen.getByRole('tab', { name: 'Result' })).toBeVisible();
  });

  test('shows the notice after 120 s and stops polling', async () => {
    const { app } = await openRunningCase();

    await advanceTime(120_000);
    const requestCount = app.server.getRequests('GET /cases/case-1').length;
    await advanceTime(30_000);

    expect(screen.getByText('Analysis delayed – we’ll notify you')).toBeVisible();
    expect(app.server.getRequests('GET /cases/case-1')).toHaveLength(requestCount);
  });

  test('says that it continues while the phone is offline', async () => {
    const { app } = await openRunningCase();

    act(() => app.stores.connection.setState({ isOnline: false }));

    expect(screen.getByText(/The check continues/)).toBeVisible();
  });
});

describe('a failed analysis', () => {
  test('names only the unreadable page, with its cause', async () => {
    const pages = [buildPage(), buildPage({ id: 'page-2', problem: 'blurred' })];

    await openCase({ status: 'analysis_failed', pages });

    expect(screen.getByRole('button', { name: /^Retake page/ })).toHaveTextContent(
      /Retake page 2.*The photo is blurred/,
    );
  });

  test('can be tried again with the same pages', async () => {
    const { backend } = await openCase({ status: 'analysis_failed' });

    await pressButton(/^Try again/);

    expect(await screen.findByText('Waiting in the queue')).toBeVisible();
    expect(backend.listPageIds()).toEqual(['page-1']);
  });

  test('explains the retry limit when it is reached', async () => {
    const { app } = await openCase({ status: 'analysis_failed' });
    const failure = new FakeFailure(429, { code: 'retry_limit_reached' });
    app.server.on('POST /cases/case-1/analyse', () => failure);

    await pressButton(/^Try again/);

    expect(await screen.findByText(/already repeated the check three times today/)).toBeVisible();
  });
});

test('a case that another phone left unfinished can be analysed', async () => {
  const { backend } = await openCase({ status: 'draft' });

  await pressButton(/^Add or change pages/);
  await pressButton('Check letter');

  expect(await screen.findByText('Waiting in the queue')).toBeVisible();
  expect(backend.startedRequestIds).toHaveLength(1);
});
