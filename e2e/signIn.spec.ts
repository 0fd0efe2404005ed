import { signOut } from '@/api/generated';

import { completeOnboarding, createEmail, signIn, signInThroughScreens } from './support/signIn';
import { expect, test } from './support/test';

test('acceptance check 1: a new user signs in and sees an empty Home', async ({ page }) => {
  await page.goto('/');

  await signInThroughScreens(page, createEmail());
  await completeOnboarding(page);

  await expect(page.getByText('No dismissal recorded yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan letter' })).toBeVisible();
});

test('a signed-out visitor of a protected route sees the welcome screen', async ({ page }) => {
  await page.goto('/home');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('a session that the server ends leads to the welcome screen', async ({ page }) => {
  const { client } = await signIn(page);
  await expect(page).toHaveURL('/home');

  await signOut({ client });

  await expect(page.getByText('Your session has expired')).toBeVisible();
});
