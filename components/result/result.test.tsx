import { screen, within } from 'expo-router/testing-library';

import type { CaseAnalysis, CaseView, ReportKind } from '@/api/generated';
import { buildAnalysedCase, buildAnalysis, buildFacts, buildHandover } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { pressButton } from '@/test/userActions';

async function openResult(overrides: Partial<CaseView> = {}) {
  const app = await startAppWithCases([buildAnalysedCase(overrides)]);
  return { ...app, view: await renderCaseScreens(app, '/cases/case-1') };
}

function buildOtherDocument(
  documentKind: Exclude<ReportKind['documentKind'], 'unreadable'>,
  overrides: Partial<CaseAnalysis> = {},
) {
  return buildAnalysis({
    kind: { documentKind, dismissalKind: null, title: 'Other letter', explanation: 'Take advice.' },
    facts: buildFacts({ documentKind, dismissalKind: null, fixedTermEndDate: '2027-03-31' }),
    checks: [],
    attackPoints: [],
    successEstimate: null,
    estimateLabel: null,
    ...overrides,
  });
}

test('the deadline says what does not stop it', async () => {
  await openResult();

  expect(screen.getByTestId('deadline-banner')).toHaveTextContent(
    /Handover, acceptance, negotiating or waiting for your insurer do not stop it/,
  );
});

test('the note about the untested reason stands beside the chances', async () => {
  await openResult();

  expect(
    within(screen.getByTestId('estimate-card')).getByText(
      /reason for the dismissal usually decides/,
    ),
  ).toBeVisible();
});

test('without a range the card says what is missing', async () => {
  const severanceBasis = 'For a range we need your gross salary.';
  await openResult({
    analysis: buildAnalysis({ severanceMin: null, severanceMax: null, severanceBasis }),
  });

  expect(screen.getByText(severanceBasis)).toBeVisible();
  expect(screen.getByTestId('estimate-card')).not.toHaveTextContent(/€/);
});

test('a missing salary can be entered from the estimate', async () => {
  await openResult({ monthlyGross: null });

  await pressButton('Enter your salary');

  expect(screen.getByRole('heading', { name: 'Your workplace' })).toBeVisible();
});

test('a check opens to its explanation and legal reference', async () => {
  await openResult();

  await pressButton('Notice period, Two months too early, Issue');

  expect(screen.getByText('The earliest end is 30 April 2027.')).toBeOnTheScreen();
  expect(screen.getByText('§ 622 Abs. 2 BGB')).toBeOnTheScreen();
});

test('an attack point leads to the comparison of its check', async () => {
  await openResult();

  await pressButton(/^Notice too short/);
  await pressButton('Show the passage in the letter');

  expect(screen.getByText('Earliest by law')).toBeVisible();
});

test('a finding without a passage says so and offers no link', async () => {
  await openResult();

  await pressButton(/^Power of attorney/);

  expect(screen.getByText('We marked no passage in the letter for this.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show the passage in the letter' })).toBeNull();
});

test('a severance offer at risk is shown without a tap', async () => {
  const text = 'Filing forfeits that offer.';
  await openResult({
    analysis: buildAnalysis({ notes: [{ code: 'severance_offer_at_risk', text }] }),
  });

  expect(screen.getByText(text)).toBeVisible();
});

test('omitted PDF pages are counted', async () => {
  await openResult({ omittedPageCount: 3 });

  expect(screen.getByText(/We did not read 3 pages of your PDF/)).toBeVisible();
});

test('a warning gets a conditional deadline and no checks', async () => {
  await openResult({ analysis: buildOtherDocument('warning') });

  expect(screen.getByText('If this is a dismissal:')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Correct the kind of letter' })).toBeVisible();
  expect(screen.queryByText('Five checks')).toBeNull();
  expect(screen.queryByText('Chances of success')).toBeNull();
});

test('a fixed term is confirmed with its kind and end date', async () => {
  const { server } = await openResult({ analysis: buildOtherDocument('fixed_term_end') });

  await pressButton('Confirm fixed term and end date');
  await pressButton('Confirm');

  expect(server.getRequests('PATCH /cases/case-1')[0]?.body.factCorrections).toEqual({
    documentKind: 'fixed_term_end',
    dismissalKind: null,
    fixedTermEndDate: '2027-03-31',
  });
});

test('the deadline of a confirmed fixed term is not conditional', async () => {
  const correctedFactNames = ['documentKind', 'fixedTermEndDate'];
  await openResult({ analysis: buildOtherDocument('fixed_term_end', { correctedFactNames }) });

  expect(screen.getByTestId('deadline-banner')).not.toHaveTextContent(/If this is a dismissal/);
});

test('a letter that only the owner calls a dismissal asks for the facts that were not read', async () => {
  await openResult({
    analysis: buildAnalysis({ readFacts: buildFacts({ documentKind: 'other' }) }),
  });

  expect(screen.getByText(/We had not recognised the letter as a dismissal/)).toBeVisible();
});

test('a handed-over case without an analysis keeps deadline and disclaimer', async () => {
  await openResult({ status: 'handed_over', handover: buildHandover(), analysis: null });

  expect(screen.getByText('No automated check')).toBeVisible();
  expect(screen.getByTestId('deadline-banner')).toHaveTextContent(/26 January 2027/);
  expect(screen.getByText('Non-binding first assessment, not legal advice')).toBeVisible();
});

test('a confirmed received date is not questioned again', async () => {
  await openResult({
    analysis: buildAnalysis({ receivedDateQuestion: 'Did you really receive it then?' }),
  });

  await pressButton('It is right');

  expect(screen.queryByText('Did you really receive it then?')).toBeNull();
});
