import { act, screen } from 'expo-router/testing-library';

import type { CaseView } from '@/api/generated';
import { buildAnalysedCase, buildHandover } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { FakeFailure } from '@/test/fakeServer';
import { startTestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

async function openHome(...cases: CaseView[]) {
  const app = await startAppWithCases(cases);
  return { ...app, view: await renderCaseScreens(app, '/home') };
}

async function openHomeWithList(handleList: () => unknown) {
  const app = await startTestApp();
  app.server.on('GET /cases', handleList);
  await app.signIn();
  await renderCaseScreens(app, '/home');
  return app;
}

test('without cases it invites a scan', async () => {
  await openHome();

  expect(screen.getByRole('heading', { name: 'No dismissal recorded yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose a photo or PDF' })).toBeVisible();
});

test('a list that is still loading is not shown as empty', async () => {
  await openHomeWithList(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No dismissal recorded yet')).toBeNull();
});

test('a failed list loads on retry', async () => {
  const { server } = await openHomeWithList(() => new FakeFailure(503));
  server.on('GET /cases', () => ({ items: [buildAnalysedCase()], nextCursor: null }));

  await pressButton('Try again');

  expect(screen.getByText('Nordlicht Logistik GmbH')).toBeVisible();
});

test('offline, the countdown follows the date and not the cached number', async () => {
  const { server, stores } = await openHome(buildAnalysedCase({ daysLeft: 19 }));
  server.on('GET /cases', () => new FakeFailure(503));

  await act(async () => {
    stores.connection.setState({ isOnline: false });
    stores.today.setState({ today: '2027-01-23' });
  });

  expect(
    screen.getByRole('button', { name: 'Nordlicht Logistik GmbH, 3 days left, Checked' }),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('the most urgent case comes first', async () => {
  await openHome(
    buildAnalysedCase({ employerName: 'Later GmbH' }),
    buildAnalysedCase({ id: 'case-2', employerName: 'Sooner GmbH', deadlineDate: '2027-01-11' }),
  );

  expect(screen.getAllByTestId('deadline-banner')[0]).toHaveTextContent(/Sooner GmbH/);
});

test('an urgent case comes before a draft with a later deadline', async () => {
  const app = await openHome(buildAnalysedCase({ deadlineDate: '2027-01-08' }));
  const { updateDraft } = app.getAccountStores().drafts.getState();

  await act(() => updateDraft('draft-1', { deadlineDate: '2027-01-27' }));

  expect(screen.getAllByTestId('deadline-banner')[0]).toHaveTextContent(/Nordlicht/);
});

test('a card with unread messages opens the chat', async () => {
  const { view } = await openHome(
    buildAnalysedCase({ status: 'accepted', handover: buildHandover(), unreadCount: 2 }),
  );

  await pressButton(/2 new messages/);

  expect(view.getPathnameWithParams()).toBe('/cases/case-1?tab=chat');
});

test('a claim filed on the last day replaces the countdown', async () => {
  await openHome(buildAnalysedCase({ claimFiledDate: '2027-01-26' }));

  expect(screen.getByText('At the court since 26 January 2027')).toBeVisible();
  expect(screen.queryByText(/filing deadline/i)).toBeNull();
});

test('a claim filed after the deadline says so', async () => {
  await openHome(buildAnalysedCase({ claimFiledDate: '2027-01-27' }));

  expect(screen.getByText(/after the filing deadline of 26 January 2027/)).toBeVisible();
});

test('a settled case is a row without a countdown', async () => {
  await openHome(
    buildAnalysedCase({ status: 'closed', handover: buildHandover({ outcome: 'settled' }) }),
  );

  expect(screen.getByRole('button', { name: 'Nordlicht Logistik GmbH, Closed' })).toBeVisible();
  expect(screen.queryByTestId('deadline-banner')).toBeNull();
});

test('a settled case with unread messages opens the chat', async () => {
  const handover = buildHandover({ outcome: 'settled' });
  const { view } = await openHome(
    buildAnalysedCase({ status: 'closed', handover, unreadCount: 1 }),
  );

  await pressButton(/1 new message/);

  expect(view.getPathnameWithParams()).toBe('/cases/case-1?tab=chat');
});

test('a case closed without a mandate keeps its countdown', async () => {
  await openHome(
    buildAnalysedCase({ status: 'closed', handover: buildHandover({ outcome: 'no_mandate' }) }),
  );

  expect(screen.getByRole('button', { name: /19 days left/ })).toBeVisible();
});
