import type { Page } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { createAcceptedCase } from './support/handover';
import { openPath } from './support/navigation';
import { openAppAs } from './support/signIn';
import { expect, test } from './support/test';

// A fading element has too little contrast.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** `textsByPath` holds a text that each screen shows once it has loaded. */
async function expectAccessibleScreens(page: Page, textsByPath: Record<string, string>) {
  for (const [path, text] of Object.entries(textsByPath)) {
    await openPath(page, path);
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    expect.soft(await listAccessibilityViolations(page), path).toEqual([]);
  }
}

test('the welcome screen has no serious violation', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Send code' }).waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the main screens of both roles have no serious violation', async ({ page }) => {
  const { employee, lawyer, caseId } = await createAcceptedCase();

  await openAppAs(page, employee);
  await page.getByRole('button', { name: 'Scan letter' }).waitFor();
  await expectAccessibleScreens(page, {
    '/home': 'Nordlicht',
    '/scan/pages': 'Add your letter',
    [`/cases/${caseId}`]: 'Chances of success',
    [`/cases/${caseId}?tab=chat`]: 'accepted your case',
    [`/cases/${caseId}?tab=documents`]: 'No attachments yet',
    '/settings': 'App lock',
  });

  await page.emulateMedia({ colorScheme: 'dark' });
  await openAppAs(page, lawyer);
  await page.getByRole('heading', { name: 'Open cases' }).waitFor();
  await expectAccessibleScreens(page, {
    '/pool': 'Region 2',
    '/mandates': 'Jana Beispiel',
    [`/cases/${caseId}`]: 'Close case',
  });
});
