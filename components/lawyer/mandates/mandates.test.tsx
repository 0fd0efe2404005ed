import { fireEvent, screen } from 'expo-router/testing-library';

import { FakeFailure } from '@/test/fakeServer';
import {
  advanceTime,
  buildFirmCase,
  emitFrame,
  renderLawyerScreens,
  slicePage,
  startLawyerApp,
} from '@/test/lawyerApp';
import type { TestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

let app: TestApp;

function serveList(route: string, items: object[]) {
  app.server.on(route, (request) => slicePage(items, request));
}

function serveDeletion(deletedAt: string) {
  const dates = { acceptedAt: '2026-10-01T12:00:00Z', deadlineDate: '2027-01-26', deletedAt };
  serveList('GET /firm/deleted-cases', [{ id: 'notice-1', reference: 'AB12CD34', ...dates }]);
}

beforeEach(async () => {
  app = await startLawyerApp();
});

test('a card names the parties, the deadline and the unread messages', async () => {
  const conflictClearedAt = '2027-01-07T12:00:00Z';
  serveList('GET /firm/cases', [buildFirmCase({ conflictClearedAt, unreadCount: 2 })]);

  await renderLawyerScreens(app, '/mandates');

  const name = 'Jana Beispiel, v Nordlicht Logistik GmbH, 19 days left · 26 Jan, 2 unread';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('a case that a colleague accepts appears by itself', async () => {
  await renderLawyerScreens(app, '/mandates');
  serveList('GET /firm/cases', [buildFirmCase()]);

  await emitFrame(app, { event: 'case:accepted', caseId: 'case-1' });

  expect(screen.getByText('Conflict check pending')).toBeVisible();
});

test('the search and the "mine" filter reach the server', async () => {
  await renderLawyerScreens(app, '/mandates');

  fireEvent.changeText(screen.getByLabelText(/^Search by name/), 'Müller');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Only my mandates' }));
  await advanceTime(400);

  expect(app.server.getRequests('GET /firm/cases').at(-1)?.query).toMatchObject({
    search: 'Müller',
    mine: 'true',
    status: 'accepted',
  });
});

test('the open cases are still listed after a launch without a server', async () => {
  serveList('GET /firm/cases', [buildFirmCase()]);
  await app.getAccountStores().firmCases.getState().openList.getState().refresh();
  app.server.on('GET /firm/cases', () => new FakeFailure(503));

  await app.restart();
  await renderLawyerScreens(app, '/mandates');

  expect(screen.getByText('Jana Beispiel')).toBeVisible();
});

test('the tab counts unread messages and unseen deletions', async () => {
  app.server.on('GET /firm/unread-count', () => ({ unreadCount: 2 }));
  serveDeletion('2027-01-06T12:00:00Z');

  await renderLawyerScreens(app, '/pool');

  expect(screen.getByLabelText('Mandates, 3 new')).toBeVisible();
});

test('a recent deletion is announced until it was viewed', async () => {
  serveDeletion('2027-01-06T12:00:00Z');
  await renderLawyerScreens(app, '/mandates');
  expect(screen.getByText(/^Case AB12CD34/)).toBeVisible();

  await pressButton('View');
  fireEvent.press(screen.getByRole('tab', { name: 'Open' }));
  await advanceTime(100);

  expect(screen.queryByText('Client deleted case')).toBeNull();
});

test('a deletion of two months ago is not announced', async () => {
  serveDeletion('2026-11-06T12:00:00Z');

  await renderLawyerScreens(app, '/mandates');

  expect(screen.queryByText('Client deleted case')).toBeNull();
});
