import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createPdf, pickFile } from './support/files';
import { createAcceptedCase } from './support/handover';
import { openAppAs } from './support/signIn';
import { expect, test } from './support/test';

async function openChatForBoth(employeePage: Page, lawyerPage: Page): Promise<void> {
  const { employee, lawyer, caseId } = await createAcceptedCase();
  await openAppAs(employeePage, employee, `/cases/${caseId}?tab=chat`);
  await openAppAs(lawyerPage, lawyer, `/cases/${caseId}?tab=chat`);
  await expect(employeePage.getByText('accepted your case')).toBeVisible();
  await expect(lawyerPage.getByText('accepted the case')).toBeVisible();
}

test('acceptance check 10: the lawyer receives a message with a 2 MB PDF at once, also under Documents', async ({
  page,
  openPage,
}) => {
  const lawyerPage = await openPage();
  await openChatForBoth(page, lawyerPage);
  const pdf = createPdf('Kündigung März.pdf', 2 * 2 ** 20);

  await page.getByRole('button', { name: 'Attach' }).click();
  await pickFile(page, /Choose a file/, pdf);
  await expect(page.getByRole('button', { name: 'Remove attachment' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Here is the whole letter.');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(lawyerPage.getByText('Here is the whole letter.')).toBeVisible();
  await expect(lawyerPage.getByRole('button', { name: 'Open Kündigung März.pdf' })).toBeVisible();
  await expect(page.getByText(/\d\d:\d\d · Read/)).toBeVisible();

  await lawyerPage.getByRole('tab', { name: 'Documents' }).click();
  const download = lawyerPage.waitForEvent('download');
  await lawyerPage
    .getByRole('button', { name: 'Kündigung März.pdf, Jana Beispiel · 10 Mar · 2 MB' })
    .click();
  expect((await readFile(await (await download).path())).equals(pdf.buffer)).toBe(true);
});

test('the employee answers a document request with an upload', async ({ page, openPage }) => {
  const lawyerPage = await openPage();
  await openChatForBoth(page, lawyerPage);

  await lawyerPage.getByRole('tab', { name: 'Documents' }).click();
  await lawyerPage.getByRole('button', { name: 'Request documents' }).click();
  await lawyerPage.getByRole('checkbox', { name: 'Employment contract' }).click();
  await lawyerPage.getByRole('button', { name: 'Request', exact: true }).click();
  await expect(lawyerPage.getByText('Requested on 10 Mar')).toBeVisible();

  await page.getByRole('button', { name: 'Upload Employment contract' }).click();
  await pickFile(page, /Choose a file/, createPdf('Contract.pdf'));

  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await expect(lawyerPage.getByRole('button', { name: /^Contract\.pdf/ })).toBeVisible();
  await expect(lawyerPage.getByText('Requested on 10 Mar')).toBeHidden();
});
