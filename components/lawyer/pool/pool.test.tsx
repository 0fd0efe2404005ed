import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { PoolCase } from '@/api/generated';
import * as format from '@/lib/format';
import { FakeFailure } from '@/test/fakeServer';
import {
  advanceTime,
  buildFirmCase,
  buildPoolCase,
  emitFrame,
  renderLawyerScreens,
  slicePage,
  startLawyerApp,
} from '@/test/lawyerApp';
import type { TestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

const FIRST_CASE = buildPoolCase({ id: 'case-1', region: '20' });
const SECOND_CASE = buildPoolCase({ id: 'case-2', region: '21' });
const ALREADY_TAKEN = new FakeFailure(409, { code: 'already_taken', message: '' });
const NOT_FOUND = new FakeFailure(404, { code: 'not_found', message: '' });

let app: TestApp;

function servePool(running: PoolCase[], expired: PoolCase[] = []) {
  app.server.on('GET /pool', (request) =>
    slicePage(request.query.expired === 'true' ? expired : running, request),
  );
}

function openPool(running: PoolCase[], expired: PoolCase[] = []) {
  servePool(running, expired);
  return renderLawyerScreens(app, '/pool');
}

function changePool(running: PoolCase[]) {
  servePool(running);
  return emitFrame(app, { event: 'pool:changed' });
}

beforeEach(async () => {
  app = await startLawyerApp();
});

test('a card shows the findings, the chances and the severance range', async () => {
  const summary: PoolCase['summary'] = {
    checks: [
      { code: 'authority', verdict: 'pass' },
      { code: 'written_form', verdict: 'issue' },
    ],
    successEstimate: 'medium',
    severanceMin: '4500.00',
    severanceMax: '9000.00',
  };

  await openPool([buildPoolCase({ summary })]);

  expect(screen.getByTestId('pool-case-case-1')).toHaveTextContent(
    /19 days left.*Region 20\W*Written formMedium chances€4,500 – €9,000/,
  );
});

test.each([
  [null, 'Letter not readable'],
  [
    { checks: [], successEstimate: null, severanceMin: null, severanceMax: null },
    'Not recognised as a dismissal',
  ],
])('the summary %j is marked "%s"', async (summary, expected) => {
  await openPool([buildPoolCase({ summary })]);

  expect(screen.getByText(expected)).toBeVisible();
});

test('an expired case is listed apart and marked', async () => {
  await openPool([], [buildPoolCase({ deadlineDate: '2027-01-04' })]);
  expect(screen.getByText('No case is waiting')).toBeVisible();

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Expired, 1' })));

  expect(screen.getByText('Deadline passed')).toBeVisible();
});

test('a pool that failed to load can be retried', async () => {
  app.server.on('GET /pool', () => new FakeFailure(503));
  await renderLawyerScreens(app, '/pool');
  servePool([FIRST_CASE]);

  await pressButton('Try again');

  expect(screen.getByText('19 days left')).toBeVisible();
});

test('at the end of 1,000 cases fewer than 40 are mounted', async () => {
  await openPool(Array.from({ length: 1000 }, (_, index) => buildPoolCase({ id: `${index}` })));
  const list = app.getAccountStores().pool.getState().lists.running;

  await act(async () => {
    while (list.getState().nextCursor) await list.getState().loadMore();
  });
  fireEvent.scroll(screen.getByTestId('pool-case-0'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 99_100 },
      contentSize: { width: 400, height: 100_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(100);

  expect(screen.getByTestId('pool-case-999')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/pool-case/).length).toBeLessThan(40);
});

test('a refresh renders only the changed card', async () => {
  await openPool([FIRST_CASE, SECOND_CASE]);
  // Each render of a card formats its days left once.
  const formatDaysLeft = jest.spyOn(format, 'formatDaysLeft');

  await changePool([{ ...FIRST_CASE }, { ...SECOND_CASE, deadlineDate: '2027-01-27' }]);

  expect(formatDaysLeft.mock.calls.map(([, daysLeft]) => daysLeft)).toEqual([20]);
});

test('a case that is taken or withdrawn keeps its row for a moment', async () => {
  await openPool([FIRST_CASE, SECOND_CASE]);

  await changePool([SECOND_CASE]);
  expect(screen.getAllByTestId(/pool-case/)[0]).toHaveTextContent(/Region 20.*No longer open/);

  await advanceTime(6000);
  expect(screen.queryByTestId('pool-case-case-1')).toBeNull();
});

test('offline, a case cannot be accepted', async () => {
  await openPool([FIRST_CASE]);

  act(() => app.stores.connection.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();
});

test('a tap on a row that has just moved accepts nothing', async () => {
  await openPool([SECOND_CASE]);
  await changePool([FIRST_CASE, SECOND_CASE]);

  await pressButton(/^Accept.*region 20/);

  expect(app.server.getRequests('POST /cases/case-1/accept')).toEqual([]);
  expect(screen.getByText(/The list has just changed/)).toBeOnTheScreen();
});

test.each([
  ['another firm', NOT_FOUND],
  ['a colleague', buildFirmCase({ acceptedByUserId: 'account-2' })],
])('a case that %s has accepted is already taken', async (_winner, firmCase) => {
  app.server.on('POST /cases/case-1/accept', () => ALREADY_TAKEN);
  app.server.on('GET /firm/cases/case-1', () => firmCase);
  await openPool([FIRST_CASE]);

  await pressButton(/^Accept/);

  expect(screen.getByText(/^Already taken or withdrawn\./)).toBeOnTheScreen();
});

test('repeating an acceptance whose response was lost opens the case', async () => {
  app.server.on('POST /cases/case-1/accept', () => ALREADY_TAKEN);
  app.server.on('GET /firm/cases/case-1', () => buildFirmCase());
  const view = await openPool([FIRST_CASE]);

  await pressButton(/^Accept/);

  expect(view.getPathname()).toBe('/cases/case-1');
});

test('a case whose acceptance got no response is not shown as unavailable', async () => {
  await openPool([FIRST_CASE]);
  await pressButton(/^Accept/);

  await changePool([]);

  expect(screen.getByText(/^No answer from the server/)).toBeOnTheScreen();
  expect(screen.queryByText('No longer open')).toBeNull();
});
