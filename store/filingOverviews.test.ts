import { waitFor } from '@testing-library/react-native';

import { FakeFailure } from '@/test/fakeServer';
import { buildFilingOverview } from '@/test/filingFixtures';
import { buildCase } from '@/test/fixtures';
import { startTestApp, type TestApp } from '@/test/testApp';

const ROUTE = 'GET /cases/case-1/filing';

let app: TestApp;
const getState = () => app.getAccountStores().filingOverviews.getState();
const getOverview = () => getState().overviewsByCaseId['case-1'];
const storeDeadline = (deadlineDate: string) =>
  app.getAccountStores().cases.getState().storeCase(buildCase({ deadlineDate }));

beforeEach(async () => {
  app = await startTestApp();
  await app.signIn();
  storeDeadline('2027-01-26');
  app.server.on(ROUTE, () => buildFilingOverview());
  await getState().loadOverview('case-1');
});

test('a changed deadline reloads the overview', async () => {
  app.server.on(ROUTE, () => buildFilingOverview({ receivedDate: '2027-01-06' }));

  storeDeadline('2027-01-27');

  await waitFor(() => expect(getOverview()?.defaults.receivedDate).toBe('2027-01-06'));
});

test('an overview for a former deadline is dropped if it cannot be reloaded', async () => {
  app.server.on(ROUTE, () => new FakeFailure(503));

  storeDeadline('2027-01-27');

  await waitFor(() => expect(getOverview()).toBeUndefined());
});

test('an expired session deletes the overview', async () => {
  app.server.closeSockets(4401);

  await app.signIn();

  expect(getOverview()).toBeUndefined();
});

test('an overview that arrives after its case was deleted is not kept', async () => {
  const loading = getState().loadOverview('case-1');
  app.getAccountStores().cases.getState().removeCase('case-1');

  await loading;

  expect(getOverview()).toBeUndefined();
});
