import { readFile } from 'node:fs/promises';

import { createAnalysedCase } from './support/cases';
import { getDeviceState } from './support/device';
import { receiveCode } from './support/mail';
import {
  authenticateUser,
  completeOnboarding,
  createEmail,
  openAppAs,
  signInThroughScreens,
} from './support/signIn';
import { expect, test } from './support/test';

const END_OF_ZIP_SIGNATURE = 'PK\x05\x06';

test('acceptance check 12: a deleted account is signed out and starts empty again', async ({
  page,
}) => {
  const user = await authenticateUser();
  await Promise.all(
    ['Nordlicht GmbH', 'Südwind AG'].map((employerName) =>
      createAnalysedCase(user, { employerName }),
    ),
  );
  await openAppAs(page, user);
  await expect(page.getByText('Nordlicht GmbH').first()).toBeVisible();
  await expect(page.getByText('Südwind AG').first()).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete account for good' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText('Your session has expired')).toBeHidden();
  expect(await getDeviceState(page)).toMatchObject({ token: null, reminders: [] });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.account.id);

  await signInThroughScreens(page, user.email);
  await completeOnboarding(page);
  await expect(page.getByText('No dismissal recorded yet')).toBeVisible();
});

test('the export reaches the share sheet as a complete ZIP file', async ({ page }) => {
  const user = await authenticateUser();
  const { reference } = await createAnalysedCase(user);
  await openAppAs(page, user, '/settings');
  await page.getByRole('button', { name: 'Export data' }).click();
  await expect(page.getByText('1 case')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export and share' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Dreiwochen 2025-03-10.zip');
  const archive = await readFile(await download.path());
  const expectedParts = ['account.json', `${reference}/Letter/Page 1.jpg`, END_OF_ZIP_SIGNATURE];
  expect(expectedParts.filter((part) => !archive.includes(part))).toEqual([]);
});

test('a new e-mail address takes effect with its code, also after a wrong one', async ({
  page,
}) => {
  const newEmail = createEmail();
  await openAppAs(page, await authenticateUser(), '/settings/profile');
  await page.getByRole('button', { name: 'E-mail address' }).click();
  await page.getByRole('textbox', { name: 'New e-mail address' }).fill(newEmail);
  const code = await receiveCode(newEmail, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('The code is wrong or has expired')).toBeVisible();
  await codeField.fill(code);

  await expect(page.getByRole('button', { name: `E-mail address, ${newEmail}` })).toBeVisible();
});
