import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import type { CaseView } from '@/api/generated';
import { buildAnalysedCase, buildAnalysis, buildFacts, buildHandover } from '@/test/caseFixtures';
import { buildAccount } from '@/test/fixtures';
import {
  buildFirm,
  buildFirmCase,
  emitFrame,
  renderLawyerScreens,
  startLawyerApp,
} from '@/test/lawyerApp';
import type { TestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

const ACCEPTED_AT = '2027-01-07T12:00:00Z';
const CLEARED_CASE = buildFirmCase({ conflictClearedAt: ACCEPTED_AT });

let app: TestApp;

function serveFile(overrides: Partial<CaseView> = {}) {
  const handover = buildHandover({ acceptedAt: ACCEPTED_AT, clientPhone: '040 / 123456' });
  const caseView = buildAnalysedCase({ status: 'accepted', handover, ...overrides });
  app.server.on('GET /cases/case-1', () => caseView);
}

function openCase(firmCase = CLEARED_CASE, overrides: Partial<CaseView> = {}) {
  app.server.on('GET /firm/cases/case-1', () => firmCase);
  serveFile(overrides);
  return renderLawyerScreens(app, '/cases/case-1');
}

beforeEach(async () => {
  app = await startLawyerApp();
});

test('the file is not requested before the conflict check', async () => {
  await openCase(buildFirmCase());

  expect(screen.getByText('Nordlicht Logistik GmbH')).toBeVisible();
  expect(app.server.getRequests('GET /cases/case-1')).toEqual([]);
});

test('the file opens when a colleague rules out a conflict', async () => {
  await openCase(buildFirmCase());
  app.server.on('GET /firm/cases/case-1', () => CLEARED_CASE);

  await emitFrame(app, { event: 'case:updated', caseId: 'case-1' });

  expect(await screen.findByText('Postcode 20257')).toBeVisible();
});

test('a tap on the phone number starts a call', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openCase();

  await pressButton('040 / 123456, Call');

  expect(openUrl).toHaveBeenCalledWith('tel:040123456');
});

test('the file shows which fact the client corrected and when', async () => {
  const analysis = buildAnalysis({
    facts: buildFacts({ noticeDate: '2027-01-02' }),
    readFacts: buildFacts({ noticeDate: '2027-01-04' }),
    correctedFactNames: ['noticeDate'],
  });

  await openCase(CLEARED_CASE, { analysis, correctedAt: '2027-01-07T13:00:00Z' });

  expect(screen.getByText(/^Details changed on 7 January 2027/)).toBeVisible();
  expect(screen.getByText(/^Corrections to what the letter says are listed below/)).toBeVisible();
  expect(screen.getByText(/2 January 2027\s.*4 January 2027/)).toBeVisible();
});

test('the file names the answers that the client changed', async () => {
  await openCase(CLEARED_CASE, {
    correctedAt: '2027-01-07T13:00:00Z',
    correctedAnswerNames: ['monthlyGross', 'receivedDate'],
  });

  expect(
    screen.getByText(
      /^Answers changed since you accepted: “Received on”, “Monthly gross salary”\./,
    ),
  ).toBeVisible();
});

test('closing needs an outcome', async () => {
  await openCase();
  await pressButton('Close case');

  await pressButton('Close for good');

  expect(app.server.getRequests('POST /cases/case-1/close')).toEqual([]);
  expect(screen.getByText(/^Please choose/)).toBeVisible();
});

test('closing sends the chosen outcome', async () => {
  app.server.on('POST /cases/case-1/close', () => ({ ...CLEARED_CASE, status: 'closed' }));
  await openCase();
  await pressButton('Close case');

  fireEvent.press(screen.getByRole('radio', { name: /^Settled/ }));
  await pressButton('Close for good');

  expect(app.server.getRequests('POST /cases/case-1/close')[0]?.body).toEqual({
    outcome: 'settled',
  });
});

test('a deletion replaces the open file', async () => {
  await openCase();

  await emitFrame(app, { event: 'case:deleted', caseId: 'case-1' });

  expect(screen.getByText('Client deleted case')).toBeVisible();
  expect(screen.queryByText('Jana Beispiel')).toBeNull();
});

test('a revocation closes the file and drops it from the phone', async () => {
  await openCase();
  const clearCaches = jest.spyOn(app.adapters.files, 'clearCaches');
  const firm = buildFirm({ verificationStatus: 'revoked' });
  app.server.on('GET /account', () => buildAccount({ role: 'lawyer', firm }));

  await emitFrame(app, { event: 'account:updated' });

  expect(screen.getByText('Access revoked')).toBeVisible();
  expect(app.getAccountStores().cases.getState().casesById).toEqual({});
  expect(clearCaches).toHaveBeenCalled();
});
