import { fireEvent, screen } from 'expo-router/testing-library';

import type { CaseView, Handover } from '@/api/generated';
import { buildAnalysedCase, buildHandover } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { FakeFailure } from '@/test/fakeServer';
import { pressButton, typeText } from '@/test/userActions';

const ACCEPTANCE = { firmName: 'Kanzlei am Hafen', acceptedAt: '2027-01-07T12:00:00Z' };
const POOLED_CASE = buildAnalysedCase({ status: 'handed_over', handover: buildHandover() });
const ACCEPTED_CASE = buildAnalysedCase({
  status: 'accepted',
  handover: buildHandover(ACCEPTANCE),
});
const INVALID_STATE = new FakeFailure(409, { code: 'invalid_state', message: '' });

function buildClosedCase(overrides: Partial<Handover>): CaseView {
  const handover = buildHandover({ ...ACCEPTANCE, ...overrides });
  return buildAnalysedCase({ status: 'closed', handover });
}

async function openCase(caseView: CaseView, tab = 'result') {
  const app = await startAppWithCases([caseView], { displayName: 'Jana', postcode: '20257' });
  const view = await renderCaseScreens(app, `/cases/case-1?tab=${tab}`);
  return { server: app.server, view };
}

async function openSheet(caseView = buildAnalysedCase()) {
  const result = await openCase(caseView, 'chat');
  await pressButton('Hand over to lawyer');
  return result;
}

async function submitWithConsent() {
  fireEvent.press(screen.getByRole('checkbox', { name: /^I consent/ }));
  await pressButton('Hand over now');
}

test('a failed analysis can be handed over', async () => {
  await openCase(buildAnalysedCase({ status: 'analysis_failed', analysis: null }));

  expect(screen.getByRole('button', { name: 'Hand over to lawyer' })).toBeVisible();
});

test('the sheet names a special protection among what the firm sees', async () => {
  await openSheet(buildAnalysedCase({ specialProtections: ['pregnancy'] }));

  expect(screen.getByText('Your special protection: Pregnancy')).toBeVisible();
});

test('the sheet says when no firm covers the region', async () => {
  const { server } = await openSheet();
  server.on('GET /cases/case-1/firm-coverage', () => ({ firmCount: 0 }));

  await typeText('Postcode', '99084');

  expect(screen.getByText('No firm is available in this region')).toBeVisible();
});

test('nothing is sent without the consent', async () => {
  const { server } = await openSheet();

  await pressButton('Hand over now');

  expect(screen.getByText(/without your consent/)).toBeVisible();
  expect(server.getRequests('POST /cases/case-1/handover')).toEqual([]);
});

test('the note outlasts a failure and a closing of the sheet, but the consent does not', async () => {
  await openSheet();
  await typeText('Note', 'Please call me');
  await submitWithConsent();
  expect(screen.getByText(/reach the server/)).toBeVisible();

  await pressButton('Close');
  await pressButton('Hand over to lawyer');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Please call me');
  expect(screen.getByRole('checkbox', { name: /^I consent/ })).not.toBeChecked();
});

test('repeating a handover whose response was lost succeeds', async () => {
  const { server } = await openSheet();
  server.on('POST /cases/case-1/handover', () => INVALID_STATE);
  server.on('GET /cases/case-1', () => POOLED_CASE);

  await submitWithConsent();

  expect(screen.getByText('Case handed over')).toBeOnTheScreen();
});

test('a waiting case keeps its countdown and says that it runs on', async () => {
  await openCase(POOLED_CASE, 'chat');

  expect(screen.getByText('19 days')).toBeVisible();
  expect(screen.getByText(/does not stop the filing deadline/)).toBeVisible();
});

test('a case that no firm can see offers filing alone before anything else', async () => {
  const handover = buildHandover({ firmCount: 0, isSelfFilingUrged: true });

  await openCase({ ...POOLED_CASE, handover }, 'chat');

  const [firstText] = screen.getAllByText(/^(File the claim yourself|No firm available)$/);
  expect(firstText).toHaveTextContent('File the claim yourself');
});

test('a withdrawn case can be handed over again', async () => {
  const { server } = await openCase(POOLED_CASE, 'chat');
  server.on('DELETE /cases/case-1/handover', () => buildAnalysedCase());

  await pressButton('Withdraw handover');
  await pressButton('Withdraw');

  expect(screen.getByRole('button', { name: 'Hand over to lawyer' })).toBeVisible();
});

test('a withdrawal that loses against an acceptance says so', async () => {
  const { server } = await openCase(POOLED_CASE);
  server.on('DELETE /cases/case-1/handover', () => INVALID_STATE);
  server.on('GET /cases/case-1', () => ACCEPTED_CASE);

  await pressButton('Withdraw handover');
  await pressButton('Withdraw');

  expect(screen.getByText('A firm has just accepted your case.')).toBeOnTheScreen();
});

test('leaving a firm asks first', async () => {
  const { server } = await openCase(ACCEPTED_CASE);
  server.on('POST /cases/case-1/leave-firm', () => buildClosedCase({ outcome: 'no_mandate' }));

  await pressButton('No reply? Leave this firm');
  expect(server.getRequests('POST /cases/case-1/leave-firm')).toEqual([]);
  await pressButton('Leave firm');

  expect(screen.getByText('No mandate')).toBeVisible();
});

test.each([
  ['settled', 'Ended with a settlement'],
  ['court', 'Taken to court'],
  ['withdrawn', 'No longer pursued'],
] as const)('the outcome %s reads "%s" and offers no handover', async (outcome, expected) => {
  await openCase(buildClosedCase({ outcome }));

  expect(screen.getByText(expected)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Hand over/ })).toBeNull();
});

test('a second handover is prefilled and opens the new case', async () => {
  const details = { clientPhone: '040 123456', handoverNote: 'Urgent' };
  const { server, view } = await openCase(buildClosedCase({ outcome: 'no_mandate', ...details }));
  server.on('POST /cases/case-1/handover', () => ({ ...POOLED_CASE, id: 'case-2' }));

  await pressButton('Hand over to another firm');
  await submitWithConsent();

  expect(server.getRequests('POST /cases/case-1/handover')[0]?.body).toMatchObject({
    phone: '040 123456',
    note: 'Urgent',
  });
  expect(view.getPathname()).toBe('/cases/case-2');
});
