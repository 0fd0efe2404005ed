import type { Page } from '@playwright/test';

import { createAnalysedCase, DISMISSAL_PATH } from './support/cases';
import { capturePages, chooseAnswer, pickLetterFromGallery, submitDetails } from './support/scan';
import { authenticateUser, openAppAs, signIn } from './support/signIn';
import { expect, test } from './support/test';

/** Goes from the page review to the result, for 9 years and 7 to 9 months of service at €4,200. */
async function requestResult(page: Page, receivedDate: string): Promise<void> {
  const continueButton = page.getByRole('button', { name: 'Continue', exact: true });
  await continueButton.click();
  await page.getByRole('textbox', { name: 'Received on' }).fill(receivedDate);
  await continueButton.click();
  await page.getByRole('textbox', { name: 'Employed since' }).fill('01.06.2015');
  await chooseAnswer(page, 'Staff at your workplace', 'over 20');
  await chooseAnswer(page, 'Is there a works council?', 'Yes');
  await chooseAnswer(page, 'Signed by the owner or a managing director?', 'No');
  await page.getByRole('textbox', { name: 'Monthly gross salary' }).fill('4200');
  await continueButton.click();
  await submitDetails(page);
  await expect(page.getByRole('heading', { name: 'Five checks' })).toBeVisible({ timeout: 60_000 });
}

function getNoticePeriodCheck(page: Page) {
  return page.getByRole('button', { name: /^Notice period, / });
}

test('acceptance check 5: notice of 10 January for 28 February is too short after 9 years', async ({
  page,
}) => {
  await signIn(page);
  await capturePages(page, 1);

  await requestResult(page, '10.01.2025');

  await expect(getNoticePeriodCheck(page)).toHaveAccessibleName(/, Issue$/);
  await getNoticePeriodCheck(page).click();
  await expect(page.getByText(/earliest end.*30 April 2025.*28 February 2025/)).toBeVisible();
});

test('acceptance check 6: two issues give a high estimate, the severance range and the disclaimer', async ({
  page,
}) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Choose a photo or PDF' }).click();
  await pickLetterFromGallery(page, DISMISSAL_PATH);

  await requestResult(page, '05.03.2025');

  const estimateCard = page.getByTestId('estimate-card');
  await expect(page.getByRole('button', { name: /, Issue$/ })).toHaveCount(2);
  await expect(estimateCard.getByText('High', { exact: true })).toBeVisible();
  await expect(estimateCard.getByText('€21,000 – €42,000')).toBeVisible();
  await expect(page.getByText('Non-binding first assessment, not legal advice')).toBeInViewport();
});

test('correcting the end date from its evidence changes the verdict', async ({ page }) => {
  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user);
  await openAppAs(page, user, `/cases/${id}`);
  await expect(getNoticePeriodCheck(page)).toHaveAccessibleName(/, Issue$/);

  await getNoticePeriodCheck(page).click();
  await page.getByRole('button', { name: 'Show the passage in the letter' }).click();
  await expect(page.getByTestId('highlight')).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Misread? Correct it' }).click();
  await page.getByRole('textbox', { name: 'Job ends on' }).fill('30.06.2025');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(getNoticePeriodCheck(page)).toHaveAccessibleName(/, Pass$/);
  await expect(page.getByTestId('estimate-card').getByText('Medium')).toBeVisible();
});
