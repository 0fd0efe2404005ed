import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import type { CaseView } from '@/api/generated';
import { buildAnalysedCase, buildHandover } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { buildFilingOverview } from '@/test/filingFixtures';
import { pressButton } from '@/test/userActions';

async function openInstructions(changes: Partial<CaseView> = {}, kind = 'claim') {
  const caseView = buildAnalysedCase(changes);
  const app = await startAppWithCases([caseView]);
  app.server.on('GET /cases/case-1/filing', () => buildFilingOverview());
  app.server.on('PUT /cases/case-1/claim-filing', ({ body }) => ({
    ...caseView,
    claimFiledDate: body.filedDate,
  }));
  await renderCaseScreens(app, `/cases/case-1/filing?kind=${kind}`);
}

async function recordArrival(dateText: string) {
  await pressButton(/^Claim already at the court/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Arrived on'), dateText));
  await pressButton('Save');
}

test('the instructions say that the document is a template', async () => {
  await openInstructions();

  expect(screen.getByText('This is a template and not legal advice.')).toBeOnTheScreen();
});

test('the court finder opens in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openInstructions();

  await pressButton(/^Look up your labour court/);

  expect(openUrl).toHaveBeenCalledWith('https://courts.test');
});

test('a document that does not apply says so', async () => {
  await openInstructions({}, 'disability_notice');

  expect(screen.getByText('This template does not fit your details')).toBeOnTheScreen();
});

test("without the server, the court's filing office is named", async () => {
  const app = await startAppWithCases([buildAnalysedCase()]);

  await renderCaseScreens(app, '/cases/case-1/filing');

  expect(screen.getByText(/Rechtsantragstelle/)).toBeOnTheScreen();
});

test('a recorded arrival replaces the countdown', async () => {
  await openInstructions();

  await recordArrival('07.01.2027');

  expect(screen.getByText('Claim filed')).toBeOnTheScreen();
});

test.each([
  ['08.01.2027', /future/],
  ['04.01.2027', /before/],
])('an arrival on %s is refused', async (dateText, expectedMessage) => {
  await openInstructions();

  await recordArrival(dateText);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a recorded arrival can be undone', async () => {
  await openInstructions({ claimFiledDate: '2027-01-06' });

  await pressButton(/^Arrival at the court/);
  await pressButton('Remove the date');

  expect(screen.queryByText('Claim filed')).toBeNull();
});

test('the owner does not record the arrival while a firm holds the case', async () => {
  await openInstructions({ status: 'accepted', handover: buildHandover() });

  expect(screen.queryByText('Claim already at the court?')).toBeNull();
  expect(screen.getByText(/They record the claim’s arrival/)).toBeOnTheScreen();
});
