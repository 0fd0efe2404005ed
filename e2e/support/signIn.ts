import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { recordConsents, requestCode, verifyCode, type Account } from '@/api/generated';
import { createClient, type Client } from '@/api/generated/client';
import { DEVICE_STATE_KEY } from '@/dev/adapters/deviceState';

import { receiveCode } from './mail';
import { apiUrl } from './settings';

export interface TestUser {
  email: string;
  token: string;
  account: Account;
  /** Calls the API as this user, to arrange data: `createCase({ client, body })`. */
  client: Client;
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

function createApiClient(token?: string): Client {
  const headers = { 'Accept-Language': 'en', ...(token && { Authorization: `Bearer ${token}` }) };
  return createClient({ baseURL: apiUrl, headers, throwOnError: true });
}

/** Signs in through the API, by default as a new employee. Employees give both consents. */
export async function authenticateUser(
  email = createEmail(),
  inviteCode?: string,
): Promise<TestUser> {
  const anonymous = { client: createApiClient() };
  const code = await receiveCode(email, () =>
    requestCode({ ...anonymous, body: { email, inviteCode } }),
  );
  const { token, account } = (await verifyCode({ ...anonymous, body: { email, code } })).data;

  const client = createApiClient(token);
  if (account.role !== 'employee') return { email, token, account, client };
  const { data } = await recordConsents({ client, body: { kinds: ['terms', 'disclaimer'] } });
  return { email, token, account: data, client };
}

/** Opens `path` in an app that is already signed in as `user`. */
export async function openAppAs(page: Page, user: TestUser, path = '/'): Promise<void> {
  const items = {
    [DEVICE_STATE_KEY]: JSON.stringify({ token: user.token }),
    session: JSON.stringify({ state: { account: user.account }, version: 1 }),
  };
  // Any document of the preview's origin gives access to its storage; this one loads no bundle.
  await page.goto('/status');
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, Object.entries(items));
  await page.goto(path);
}

/** Skips the sign-in screens. Without `email`, the user is a new employee. */
export async function signIn(page: Page, email?: string): Promise<TestUser> {
  const user = await authenticateUser(email);
  await openAppAs(page, user);
  return user;
}

/** Goes from the welcome screen through the code entry. */
export async function signInThroughScreens(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  const code = await receiveCode(email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

export async function completeOnboarding(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await page.getByRole('button', { name: 'Get started' }).click();
}
