import { screen, within } from 'expo-router/testing-library';

import { EMPTY_ANSWER_VALUES } from '@/lib/answers';
import { PHOTO } from '@/test/draftFixtures';
import { FakeFailure } from '@/test/fakeServer';
import { startScanApp } from '@/test/scanApp';
import { pressButton, pressControl, typeText } from '@/test/userActions';

const COMPLETE_VALUES = {
  ...EMPTY_ANSWER_VALUES,
  receivedDate: '05.03.2025',
  employerSize: 'over_20',
  worksCouncil: 'yes',
  signerIsPrincipal: 'no',
} as const;

async function openStep(stepNumber: number, values: typeof EMPTY_ANSWER_VALUES = COMPLETE_VALUES) {
  const scan = await startScanApp();
  await scan.getDrafts().addPage('case-1', PHOTO);
  await scan.getDrafts().saveValues('case-1', values);
  await scan.openRoute('/scan/details?caseId=case-1');
  for (let step = 1; step < stepNumber; step++) await pressButton('Continue');
  return scan;
}

test('shows the deadline as soon as the received date is chosen', async () => {
  await openStep(1, EMPTY_ANSWER_VALUES);

  await pressControl('radio', 'Yesterday');

  expect(
    within(screen.getByTestId('deadline-banner')).getByText('Mon, 31 March 2025'),
  ).toBeVisible();
});

test('stays on the first step without a received date', async () => {
  await openStep(2, EMPTY_ANSWER_VALUES);

  expect(screen.getByRole('alert')).toHaveTextContent('This is still missing.');
  expect(screen.getByLabelText('Received on')).toBeVisible();
});

test('preselects no legal answer', async () => {
  await openStep(2, { ...EMPTY_ANSWER_VALUES, receivedDate: '05.03.2025' });

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(9);
});

test('a half-typed answer survives a restart', async () => {
  const { app, getDraft } = await openStep(2);

  await typeText('Employed since', '01.03.');
  screen.unmount();
  await app.restart();

  expect(getDraft()?.values?.employmentStart).toBe('01.03.');
});

test('names an ambiguous salary, until it is fixed', async () => {
  await openStep(2, { ...COMPLETE_VALUES, monthlyGross: '4.200.50' });
  await pressButton('Continue');
  expect(screen.getByText(/unclear where the cents begin/)).toBeVisible();

  await typeText('Monthly gross salary', '4.200,50 €');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('sends no special protection without explicit consent', async () => {
  const { backend } = await openStep(3);

  await pressControl('checkbox', /^Pregnancy/);
  await pressButton('Check letter');

  expect(screen.getByText('Please give your consent, or remove your selection.')).toBeVisible();
  expect(backend.storedCase).toBeUndefined();
});

test('submits the parsed answers and shows the analysis', async () => {
  const { backend } = await openStep(3, { ...COMPLETE_VALUES, monthlyGross: '4.200' });

  await pressControl('checkbox', /^Pregnancy/);
  await pressControl('checkbox', /^I explicitly consent/);
  await pressButton('Check letter');

  expect(await screen.findByText('Waiting in the queue')).toBeVisible();
  expect(backend.storedCase).toMatchObject({
    monthlyGross: '4200.00',
    specialProtections: ['pregnancy'],
    hasSpecialProtectionConsent: true,
  });
});

test('opens at the field that the server refused', async () => {
  const { app } = await openStep(3);
  const fieldErrors = [{ field: 'age', code: 'out_of_range' }];
  app.server.on('POST /cases', () => new FakeFailure(422, { code: 'invalid_input', fieldErrors }));
  await pressButton('Check letter');

  await pressButton('Open draft');

  expect(await screen.findByLabelText('Age')).toHaveProp(
    'accessibilityHint',
    'This value is too large or too small.',
  );
});
