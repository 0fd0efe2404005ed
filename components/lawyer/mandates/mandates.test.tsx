import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import * as format from '@/lib/format';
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

  const name = 'Jana Beispiel, against Nordlicht Logistik GmbH, 19 days left · 26 Jan, 2 unread';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('a case that a colleague accepts appears by itself', async () => {
  await renderLawyerScreens(app, '/mandates');
  serveList('GET /firm/cases', [buildFirmCase()]);

  await emitFrame(app, { event: 'case:accepted', caseId: 'case-1' });

  expect(screen.getByText('Conflict check pending')).toBeVisible();
});

test('the search and the toggles reach the server', async () => {
  await renderLawyerScreens(app, '/mandates');

  fireEvent.changeText(screen.getByLabelText(/^Search by name/), 'Müller');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Only my mandates' }));
  fireEvent.press(screen.getByRole('checkbox', { name: /unread messages/ }));
  await advanceTime(400);

  expect(app.server.getRequests('GET /firm/cases').at(-1)?.query).toMatchObject({
    search: 'Müller',
    mine: 'true',
    unread: 'true',
    status: 'accepted',
  });
});

test('a keystroke in the search field renders no card', async () => {
  serveList('GET /firm/cases', [buildFirmCase()]);
  await renderLawyerScreens(app, '/mandates');
  // Each render of a card formats its days left once.
  const formatDaysLeft = jest.spyOn(format, 'formatDaysLeft');

  fireEvent.changeText(screen.getByLabelText(/^Search by name/), 'J');
  await advanceTime(400);

  expect(formatDaysLeft).not.toHaveBeenCalled();
});

describe('after an offline launch of a phone that has only shown the pool', () => {
  beforeEach(async () => {
    const secondCase = buildFirmCase({ id: 'case-2', clientName: 'Tom Probe' });
    serveList('GET /firm/cases', [buildFirmCase(), secondCase]);
    (await renderLawyerScreens(app, '/pool')).unmount();
    app.server.on('GET /pool', () => new FakeFailure(503));
    app.server.on('GET /firm/cases', () => new FakeFailure(503));
    await app.restart();
    app.stores.connection.setState({ isOnline: false });
  });

  test('the pool leads to the stored mandates', async () => {
    await renderLawyerScreens(app, '/pool');

    await pressButton('Go to mandates');

    expect(screen.getByText('Jana Beispiel')).toBeVisible();
  });

  test('the search filters the stored mandates', async () => {
    await renderLawyerScreens(app, '/mandates');

    fireEvent.changeText(screen.getByLabelText(/^Search by name/), 'probe');
    await advanceTime(100);

    expect(screen.getByText('Tom Probe')).toBeVisible();
    expect(screen.queryByText('Jana Beispiel')).toBeNull();
  });
});

test("an expired session leaves no client's name on the phone", async () => {
  serveList('GET /firm/cases', [buildFirmCase()]);
  await renderLawyerScreens(app, '/mandates');

  act(() => app.server.closeSockets(4401));
  await advanceTime(100);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('Jana Beispiel');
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
