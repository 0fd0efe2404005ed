import type { Page } from '@playwright/test';

import { listCases } from '@/api/generated';

import { getDeviceState } from './support/device';
import {
  capturePages,
  fillRequiredDetails,
  pickLetterFromGallery,
  submitDetails,
} from './support/scan';
import { signIn, type TestUser } from './support/signIn';
import { expect, test } from './support/test';

const getDeadlineBanner = (page: Page) =>
  page.getByTestId('deadline-banner').filter({ visible: true });

async function fetchCases({ client }: TestUser) {
  return (await listCases({ client, throwOnError: true })).data.items;
}

async function waitForResult(page: Page) {
  await expect(page.getByRole('tab', { name: 'Result' })).toBeVisible({ timeout: 90_000 });
}

test.describe('without camera permission', () => {
  test.use({ permissions: [] });

  test('acceptance check 2: Scan explains, offers the settings and a working gallery', async ({
    page,
  }) => {
    await signIn(page);

    await page.getByRole('button', { name: 'Scan letter' }).click();

    await expect(page.getByText('No access to the camera')).toBeVisible();
    await page.getByRole('button', { name: 'Open settings' }).click();
    expect((await getDeviceState(page)).systemSettingsOpenCount).toBe(1);
    await pickLetterFromGallery(page);
    await expect(page.getByRole('button', { name: 'Actions for page 1' })).toBeVisible();
  });
});

test('acceptance check 3: a letter received on 5 March 2025 has the deadline 26 March', async ({
  page,
}) => {
  const user = await signIn(page);
  await capturePages(page, 1);
  await fillRequiredDetails(page, '05.03.2025');

  await submitDetails(page);

  await waitForResult(page);
  await expect(getDeadlineBanner(page)).toContainText('Wed, 26 March 2025');
  await expect(getDeadlineBanner(page)).toContainText('16 days');
  expect(await fetchCases(user)).toMatchObject([{ deadlineDate: '2025-03-26', daysLeft: 16 }]);
});

test('acceptance check 4: a deadline on a Saturday moves to the Monday', async ({ page }) => {
  const user = await signIn(page);
  await capturePages(page, 1);
  await fillRequiredDetails(page, '08.03.2025');

  await submitDetails(page);

  await waitForResult(page);
  await expect(getDeadlineBanner(page)).toContainText('Mon, 31 March 2025');
  expect(await fetchCases(user)).toMatchObject([{ deadlineDate: '2025-03-31' }]);
});

test('acceptance check 11: a draft made offline is uploaded and analysed on reconnect', async ({
  page,
  context,
}) => {
  const user = await signIn(page);
  await expect(page.getByText('No dismissal recorded yet')).toBeVisible();
  await context.setOffline(true);
  await capturePages(page, 2);
  await fillRequiredDetails(page, '05.03.2025');
  await submitDetails(page);
  await expect(page.getByText('Saved, waiting to upload')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'New letter, 16 days left, Waiting to upload' }).click();
  expect(await fetchCases(user)).toEqual([]);

  await context.setOffline(false);

  await waitForResult(page);
  expect(await fetchCases(user)).toMatchObject([{ status: 'analysed', pages: [{}, {}] }]);
});

test('a cropped, rotated and dragged page survives a restart and is uploaded as edited', async ({
  page,
}) => {
  const user = await signIn(page);
  await capturePages(page, 2);

  await page.getByRole('button', { name: 'Crop and rotate page 2' }).click();
  await page.getByRole('button', { name: 'Rotate', exact: true }).click();
  await page.getByRole('slider', { name: 'Top left corner' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 0, { steps: 20 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByTestId('page-picture-2').hover();
  await page.mouse.down();
  // A drag starts after a long press.
  await page.waitForTimeout(800);
  await page.mouse.move(80, 300, { steps: 20 });
  await page.mouse.up();
  await page.waitForTimeout(800);
  await page.goto('/');
  await page.getByRole('button', { name: /^New letter/ }).click();
  await fillRequiredDetails(page, '05.03.2025');
  await submitDetails(page);

  await waitForResult(page);
  const [firstPage, secondPage] = (await fetchCases(user))[0]!.pages;
  expect(firstPage).toMatchObject({ height: 1200, width: expect.closeTo(800, -2.5) });
  expect(secondPage).toMatchObject({ height: 1600, width: 1200 });
});
