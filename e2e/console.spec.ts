import { getAccount } from '@/api/generated';

import { listMail, receiveCode } from './support/mail';
import { apiUrl } from './support/settings';
import { authenticateUser, createEmail } from './support/signIn';
import { expect, test } from './support/test';

const OPERATOR_EMAIL = 'operator@example.com';

// The sign-in follows the browser's language, and the console that of the operator, which is German.
test('the operator creates a firm, invites a lawyer and verifies both', async ({ page }) => {
  await page.goto(`${apiUrl}/admin`);
  await page.getByLabel('E-mail address').fill(OPERATOR_EMAIL);
  const code = await receiveCode(OPERATOR_EMAIL, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByRole('link', { name: 'Kanzleien' }).click();
  await page.getByRole('link', { name: 'Neue Kanzlei' }).click();
  await page.getByLabel('Name der Kanzlei').fill('Kanzlei am Dom');
  await page.getByLabel('Regionen').fill('50-52');
  await page.getByRole('button', { name: 'Speichern' }).click();
  await page.getByRole('button', { name: 'Kanzlei bestätigen' }).click();

  await page.getByRole('link', { name: 'Einladung erstellen' }).click();
  await page.getByRole('button', { name: 'Einladung erstellen' }).click();
  const lawyer = await authenticateUser(createEmail(), await page.getByRole('code').innerText());
  expect(lawyer.account.firm?.verificationStatus).toBe('pending');

  await page.getByRole('link', { name: 'Fertig' }).click();
  await page.getByRole('link', { name: lawyer.email }).click();
  await page.getByRole('button', { name: 'Zulassung bestätigen' }).click();
  await page.getByRole('button', { name: 'Titel bestätigen' }).click();

  await expect
    .poll(() => listMail(lawyer.email).at(-1)?.subject)
    .toBe('Your access to Dreiwochen is ready');
  const { data: account } = await getAccount({ client: lawyer.client });
  expect(account.firm).toMatchObject({
    verificationStatus: 'verified',
    regionPrefixes: ['50', '51', '52'],
  });
});
