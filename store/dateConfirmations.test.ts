import { buildAnalysedCase } from '@/test/caseFixtures';
import { startAppWithCases } from '@/test/caseScreens';
import type { TestApp } from '@/test/testApp';

import { selectAreDatesConfirmed } from './dateConfirmations';

const CASE = buildAnalysedCase();

const getState = (app: TestApp) => app.getAccountStores().dateConfirmations.getState();

async function startConfirmedApp() {
  const app = await startAppWithCases([CASE]);
  getState(app).confirmDates(CASE);
  return app;
}

test('a confirmation outlasts a restart', async () => {
  const app = await startConfirmedApp();

  await app.restart();

  expect(selectAreDatesConfirmed(getState(app), CASE)).toBe(true);
});

test('a confirmation does not cover another received date', async () => {
  const app = await startConfirmedApp();

  expect(selectAreDatesConfirmed(getState(app), { ...CASE, receivedDate: '2027-01-06' })).toBe(
    false,
  );
});

test('a deleted case leaves no dates on the phone', async () => {
  const app = await startConfirmedApp();

  app.getAccountStores().cases.getState().removeCase(CASE.id);

  expect(getState(app).datePairsByCaseId).toEqual({});
});
