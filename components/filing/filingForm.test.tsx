import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { FilingDefaults } from '@/api/generated';
import { buildAnalysedCase } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { FakeFailure } from '@/test/fakeServer';
import { buildFilingOverview } from '@/test/filingFixtures';
import type { TestApp } from '@/test/testApp';
import { pressButton, typeText } from '@/test/userActions';

const DOCUMENT_ROUTE = 'POST /cases/case-1/filing/document';

let app: TestApp;

async function openForm(kind: string, defaults: Partial<FilingDefaults> = {}) {
  app.server.on('GET /cases/case-1/filing', () => buildFilingOverview(defaults));
  return renderCaseScreens(app, `/cases/case-1/filing/form?kind=${kind}`);
}

async function chooseAnswer(question: string, answer: string) {
  const group = within(screen.getByLabelText(question));
  await act(async () => fireEvent.press(group.getByRole('radio', { name: answer })));
}

async function completeAddresses() {
  await typeText('Street and number', 'Lindenweg 12');
  await typeText('Town', 'Hamburg');
  await pressButton('Continue');
  await pressButton('Continue');
}

async function reachLastClaimStep() {
  await completeAddresses();
  await typeText('Name of the court', 'Arbeitsgericht Hamburg');
  await typeText('Street and number', 'Osterbekstraße 96');
  await typeText('Postcode', '22083');
  await typeText('Town', 'Hamburg');
  await pressButton('Continue');
  await typeText('Employed as', 'Disponentin');
  await pressButton('Continue');
}

async function createPregnancyNotice() {
  await openForm('pregnancy_notice');
  await completeAddresses();
  await chooseAnswer('What applied on that day?', 'I was pregnant');
  await pressButton('Create PDF');
}

beforeEach(async () => {
  app = await startAppWithCases([buildAnalysedCase()]);
  app.server.on(DOCUMENT_ROUTE, () => ({ fileName: 'Brief.pdf', pdfBase64: 'JVBERg==' }));
});

test('a missing value is reported beside its field', async () => {
  await openForm('claim');
  await typeText('Town', 'Hamburg');

  await pressButton('Continue');

  expect(screen.getByText('Please check: Street and number')).toBeOnTheScreen();
});

test('typing removes the error of that field', async () => {
  await openForm('claim');
  await pressButton('Continue');

  await typeText('Street and number', 'L');

  expect(screen.getByText('Please check: Town')).toBeOnTheScreen();
});

test('a typed value outlasts a restart and appears in another document', async () => {
  const view = await openForm('claim');
  await typeText('Street and number', 'Lindenweg 12');
  view.unmount();
  await act(() => app.restart());

  await openForm('pregnancy_notice');

  expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Lindenweg 12');
});

test('an untouched field follows a change of the case', async () => {
  (await openForm('claim')).unmount();

  await openForm('claim', { employeeName: 'Jana Neu' });

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Jana Neu');
});

test('the PDF goes to the share sheet', async () => {
  await createPregnancyNotice();

  expect(app.adapters.sharing.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/Brief.pdf',
    name: 'Brief.pdf',
    mimeType: 'application/pdf',
  });
  expect(screen.getByText('Nothing has been sent yet.')).toBeOnTheScreen();
});

test("a notice sends its own fields and no other document's", async () => {
  await createPregnancyNotice();

  expect(app.server.getRequests(DOCUMENT_ROUTE)[0]?.body).toEqual({
    kind: 'pregnancy_notice',
    employeeName: 'Jana Beispiel',
    employeeStreet: 'Lindenweg 12',
    employeePostcode: '20257',
    employeeCity: 'Hamburg',
    employerName: 'Nordlicht Logistik GmbH',
    employerStreet: 'Hafenstraße 1',
    employerPostcode: '20457',
    employerCity: 'Hamburg',
    noticeDate: '2027-01-04',
    receivedDate: '2027-01-05',
    maternityStatus: 'pregnant',
    maternityDate: null,
    isProofEnclosed: false,
  });
});

test('a value that the server refuses returns to its step', async () => {
  const fieldErrors = [{ field: 'employeeName', code: 'unsupported_character', message: '' }];
  app.server.on(DOCUMENT_ROUTE, () => new FakeFailure(422, { code: 'invalid_input', fieldErrors }));

  await createPregnancyNotice();

  expect(screen.getByText('Please check: Full name')).toBeOnTheScreen();
});

test('a server failure keeps the form', async () => {
  app.server.on(DOCUMENT_ROUTE, () => new FakeFailure(503));

  await createPregnancyNotice();

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'I was pregnant' })).toBeChecked();
});

test('the rejection needs the confirmation that the original was missing', async () => {
  await openForm('authority_rejection');
  await completeAddresses();

  await pressButton('Create PDF');

  expect(screen.getByText('This letter only fits if you can confirm that.')).toBeOnTheScreen();
});

test('a letter that was not read as a dismissal needs its kind', async () => {
  await openForm('claim', { dismissalKind: null });
  await reachLastClaimStep();

  await pressButton('Create PDF');

  expect(screen.getByText('Please check: Kind of dismissal')).toBeOnTheScreen();
});

test('altered terms need an answer about the reservation', async () => {
  await openForm('claim', { dismissalKind: 'altered_terms' });
  await reachLastClaimStep();

  await pressButton('Create PDF');

  expect(screen.getByText(/^Please check: Have you accepted under/)).toBeOnTheScreen();
});

test('the claim sends the answers as the API expects them', async () => {
  await openForm('claim', { dismissalKind: 'altered_terms' });
  await reachLastClaimStep();
  await chooseAnswer('Have you accepted under reservation?', 'Yes');
  await chooseAnswer('Is a signed original missing?', 'No');

  await pressButton('Create PDF');

  expect(app.server.getRequests(DOCUMENT_ROUTE)[0]?.body).toMatchObject({
    isAcceptedUnderReservation: true,
    isSignedOriginalMissing: false,
    authorityRejectionDate: null,
    monthlyGross: '4200.00',
    specialProtections: ['pregnancy'],
  });
});

test('deleting the case deletes the typed values', async () => {
  (await openForm('claim')).unmount();
  const { filing, cases } = app.getAccountStores();
  filing.getState().saveEdits('case-1', { employeeStreet: 'Lindenweg 12' });

  cases.getState().removeCase('case-1');

  expect(filing.getState().editsByCaseId).toEqual({});
});
