import type { Page } from '@playwright/test';

import { acceptCase } from '@/api/generated';

import { createAnalysedCase } from './support/cases';
import { handOverToPool } from './support/handover';
import { authenticateUser, openAppAs, signIn } from './support/signIn';
import { expect, test } from './support/test';

// The pool is shared by all specs. This deadline, 12 March 2025, sorts a case before theirs.
const URGENT_ANSWERS = { receivedDate: '2025-02-19' };

const getPoolCard = (page: Page, caseId: string) => page.getByTestId(`pool-case-${caseId}`);

async function createUrgentCase() {
  const employee = await authenticateUser();
  const { id: caseId } = await createAnalysedCase(employee, URGENT_ANSWERS);
  return { employee, caseId };
}

async function openPool(page: Page, email: string): Promise<void> {
  await signIn(page, email);
  // The seed leaves one case in the pool.
  await expect(page.getByRole('button', { name: /^Accept/ }).first()).toBeVisible();
}

async function confirmHandover(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: /^I consent/ }).click();
  await page.getByRole('button', { name: 'Hand over now' }).click();
  await expect(page.getByRole('heading', { name: 'Waiting for a firm' })).toBeVisible();
}

test('acceptance check 7: a case that was not handed over is not in the pool', async ({ page }) => {
  const { caseId } = await createUrgentCase();

  await openPool(page, 'lawyer-a@example.com');

  await expect(getPoolCard(page, caseId)).toHaveCount(0);
});

test('acceptance check 8: a handed-over case appears in the pool without a name', async ({
  page,
  openPage,
}) => {
  const { employee, caseId } = await createUrgentCase();
  const lawyerPage = await openPage();
  await openPool(lawyerPage, 'lawyer-a@example.com');
  await openAppAs(page, employee, `/cases/${caseId}`);

  await page.getByRole('button', { name: 'Hand over to lawyer' }).last().click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Jana Beispiel');
  await page.getByRole('textbox', { name: 'Postcode' }).fill('20257');
  await expect(page.getByText('2 firms', { exact: true })).toBeVisible();
  await confirmHandover(page);

  await expect(getPoolCard(lawyerPage, caseId)).toContainText('Wed, 12 Mar · Region 20');
  await expect(lawyerPage.locator('body')).not.toContainText(/Jana|Beispiel|Nordlicht/);
});

test('acceptance check 9: of two lawyers who accept, one sees "Already taken"', async ({
  page,
  openPage,
}) => {
  const { employee, caseId } = await createUrgentCase();
  await handOverToPool(employee, caseId);
  const otherPage = await openPage();
  await openPool(page, 'lawyer-a@example.com');
  await openPool(otherPage, 'lawyer-b@example.com');
  // The second lawyer's request is still on its way when the first one's arrives.
  const conflictQuestion = page.getByText('Is there a conflict of interest?');
  await otherPage.route('**/accept', async (route) => {
    await conflictQuestion.waitFor();
    await route.continue();
  });

  await getPoolCard(otherPage, caseId).getByRole('button').click();
  await getPoolCard(page, caseId).getByRole('button').click();

  await expect(otherPage.getByRole('alert')).toContainText('Already taken');
  await expect(getPoolCard(otherPage, caseId)).toHaveCount(0);
  await expect(conflictQuestion).toBeVisible();
});

test('after a conflict of interest the case goes to another firm', async ({ page, openPage }) => {
  const { employee, caseId } = await createUrgentCase();
  await handOverToPool(employee, caseId);
  const firstLawyer = await authenticateUser('lawyer-a@example.com');
  await acceptCase({ client: firstLawyer.client, path: { case_id: caseId } });
  const lawyerPage = await openPage();
  await openAppAs(lawyerPage, firstLawyer, `/cases/${caseId}`);
  await openAppAs(page, employee, `/cases/${caseId}`);

  await lawyerPage.getByRole('button', { name: 'There is a conflict' }).click();
  await lawyerPage.getByRole('button', { name: 'Close case' }).click();
  await expect(lawyerPage.getByText('Your firm has not seen the file.')).toBeVisible();

  await page.getByRole('button', { name: 'Hand over to another firm' }).click();
  await expect(page.getByText('1 firm', { exact: true })).toBeVisible();
  await confirmHandover(page);
  await expect(page).not.toHaveURL(new RegExp(caseId));
  const successorCaseId = new URL(page.url()).pathname.replace('/cases/', '');

  await openPool(lawyerPage, 'lawyer-b@example.com');
  await getPoolCard(lawyerPage, successorCaseId).getByRole('button').click();
  await lawyerPage.getByRole('button', { name: 'No conflict, open the file' }).click();

  await expect(lawyerPage.getByText('Postcode 20257')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Kanzlei am Hafen' })).toBeVisible();
});
