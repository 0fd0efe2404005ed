import type { Page } from '@playwright/test';

import { createAnalysedCase } from './support/cases';
import { getDeviceState, tapNotification } from './support/device';
import { downloadDocumentText, fillFields } from './support/filing';
import { handOverToPool } from './support/handover';
import { capturePages, chooseAnswer, fillRequiredDetails, submitDetails } from './support/scan';
import { authenticateUser, openAppAs, signIn } from './support/signIn';
import { expect, test } from './support/test';

const EMPLOYEE_ADDRESS = {
  'Full name': 'Şule Wałęsa',
  'Street and number': 'Lindenweg 12',
  Postcode: '20257',
  Town: 'Hamburg',
};

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function completeStep(page: Page, heading: string, textsByLabel: Record<string, string>) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await fillFields(page, textsByLabel);
  await pressButton(page, 'Continue');
}

test('a pregnant employee gets from the scan to the notice for her employer', async ({ page }) => {
  await signIn(page);
  await capturePages(page, 1);
  await fillRequiredDetails(page, '05.03.2025');
  await page.getByRole('checkbox', { name: /^Pregnancy/ }).click();
  await page.getByRole('checkbox', { name: /^I explicitly consent/ }).click();
  await submitDetails(page);

  await page
    .getByRole('button', { name: 'Report your pregnancy, By 19 Mar at the latest' })
    .click({ timeout: 60_000 });
  await pressButton(page, 'Create the letter');
  await pressButton(page, 'Fill in the template');
  await completeStep(page, 'Your address', EMPLOYEE_ADDRESS);
  await completeStep(page, 'Your employer', {});
  await chooseAnswer(page, 'What applied on that day?', 'I was pregnant');
  await fillFields(page, { 'Due date': '15.09.2025' });
  const text = await downloadDocumentText(page);

  expect(text).toContain('Şule Wałęsa');
  expect(text).toContain('Nordlicht Logistik GmbH');
  expect(text).toContain('schwanger');
  await expect(page.getByText('Nothing has been sent yet.')).toBeVisible();
});

test('an unaccepted case gets to its claim, whose arrival ends the countdown', async ({ page }) => {
  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user, { receivedDate: '2025-02-21' });
  await handOverToPool(user, id);
  await openAppAs(page, user);

  await pressButton(page, 'File the claim yourself');
  await pressButton(page, 'Fill in the template');
  await completeStep(page, 'Your address', EMPLOYEE_ADDRESS);
  await completeStep(page, 'Your employer', { 'Represented by': 'Geschäftsführerin Eva Lang' });
  await completeStep(page, 'The labour court', {
    'Name of the court': 'Arbeitsgericht Hamburg',
    'Street and number': 'Osterbekstraße 96',
    Postcode: '22083',
    Town: 'Hamburg',
  });
  await completeStep(page, 'Your job', { 'Employed as': 'Disponentin' });
  await fillFields(page, { 'Date on the dismissal': '20.02.2025' });
  await chooseAnswer(page, 'Is a signed original missing?', 'No');
  const text = await downloadDocumentText(page);

  expect(text).toContain('Arbeitsgericht Hamburg');
  expect(text).toContain('nicht aufgelöst');

  await pressButton(page, 'Done');
  await pressButton(page, 'Claim already at the court?');
  await fillFields(page, { 'Arrived on': '10.03.2025' });
  await pressButton(page, 'Save');
  await expect(page.getByText('Claim filed').filter({ visible: true })).toBeVisible();
});

test('reminders are scheduled once allowed, and a tap opens the case', async ({ page }) => {
  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user, { signerIsPrincipal: 'yes' });
  await openAppAs(page, user);

  await pressButton(page, 'Remind me');

  const listTimes = async () =>
    (await getDeviceState(page)).reminders.map((item) => item.triggerAt);
  await expect
    .poll(listTimes)
    .toEqual(['12', '19', '23', '25'].map((day) => `2025-03-${day}T08:00:00.000Z`));
  await tapNotification(page, `/cases/${id}`);
  await expect(page).toHaveURL(`/cases/${id}`);
});
