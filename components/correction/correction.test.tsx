import { fireEvent, screen } from 'expo-router/testing-library';

import type { Account, CaseView } from '@/api/generated';
import { buildAnalysedCase, buildAnalysis, buildFacts } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { pressButton } from '@/test/userActions';

const PATCH_ROUTE = 'PATCH /cases/case-1';
const CORRECTED_ANALYSIS = buildAnalysis({
  facts: buildFacts({ effectiveDate: '2027-04-30' }),
  readFacts: buildFacts(),
  correctedFactNames: ['effectiveDate', 'mentionsNextPossibleDate'],
});

async function openFacts(overrides: Partial<CaseView> = {}, account: Partial<Account> = {}) {
  const app = await startAppWithCases([buildAnalysedCase(overrides)], account);
  const view = await renderCaseScreens(app, '/cases/case-1/facts');
  return { ...app, view, getChanges: () => app.server.getRequests(PATCH_ROUTE)[0]?.body };
}

async function typeEndDate(text: string) {
  await pressButton(/^Job ends on/);
  fireEvent.changeText(screen.getByDisplayValue('28.02.2027'), text);
}

test('a saved correction is marked in the list with what was read', async () => {
  const { server } = await openFacts();
  await typeEndDate('30.04.2027');
  const correctedCase = buildAnalysedCase({ analysis: CORRECTED_ANALYSIS });
  server.on(PATCH_ROUTE, () => correctedCase);

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: /30 April 2027\s+We read: 28 February 2027, Corrected/ }),
  ).toBeVisible();
});

test('a date that does not exist is not sent', async () => {
  const { getChanges } = await openFacts();
  await typeEndDate('31.02.2027');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toBeVisible();
  expect(getChanges()).toBeUndefined();
});

test('a failed save is shown and keeps the typed date', async () => {
  await openFacts();
  await typeEndDate('30.04.2027');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/reach the server/);
  expect(screen.getByDisplayValue('30.04.2027')).toBeVisible();
});

test('leaving with an unsaved change asks first', async () => {
  const { view } = await openFacts();
  await typeEndDate('30.04.2027');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  expect(view.getPathname()).toBe('/cases/case-1/correction');
});

test('a reset removes the correction', async () => {
  const { getChanges } = await openFacts({ analysis: CORRECTED_ANALYSIS });

  await pressButton(/^Job ends on/);
  await pressButton('Reset to what was read');

  expect(getChanges()).toEqual({ factCorrections: {} });
});

test('only the changed answers are sent', async () => {
  const { getChanges } = await openFacts();
  await pressButton('Change workplace details');
  fireEvent.changeText(screen.getByLabelText(/^Monthly gross salary/), '3.900,50');

  await pressButton('Save');

  expect(getChanges()).toEqual({ monthlyGross: '3900.50', hasSpecialProtectionConsent: false });
});

test('a special protection can be withdrawn', async () => {
  const { getChanges } = await openFacts({ specialProtections: ['pregnancy'] });
  await pressButton('Change protection or insurance');
  fireEvent.press(screen.getByRole('checkbox', { name: /^Pregnancy/ }));

  await pressButton('Save');

  expect(getChanges()).toEqual({ specialProtections: [], hasSpecialProtectionConsent: false });
});

test('a closed case offers no correction', async () => {
  await openFacts({ status: 'closed' });

  expect(screen.getByText(/The case is closed/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Change/ })).toBeNull();
});

test('a lawyer opens the passage of a fact and cannot correct it', async () => {
  const { view } = await openFacts(
    { status: 'accepted', analysis: CORRECTED_ANALYSIS },
    { role: 'lawyer' },
  );

  await pressButton(/^Job ends on/);

  expect(view.getPathname()).toBe('/cases/case-1/evidence');
  expect(screen.queryByRole('button', { name: 'Misread? Correct it' })).toBeNull();
});
