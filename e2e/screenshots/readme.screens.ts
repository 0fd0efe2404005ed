import path from 'node:path';

import { acceptCase, clearConflict, setStepCompletion } from '@/api/generated';

import { OUTPUT_DIRECTORY, SCREENSHOT_STYLE } from './support/capture';
import { sendMessage } from './support/messages';
import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { handOverToPool } from '../support/handover';
import { openPath } from '../support/navigation';
import { authenticateUser, openAppAs } from '../support/signIn';

test.use({ deviceScaleFactor: 2 });

test('pictures for the README', async ({ page, app, t }) => {
  async function savePicture(name: string): Promise<void> {
    // Covers the fade of a pressed control and of a loaded image.
    await page.waitForTimeout(1000);
    const picturePath = path.join(OUTPUT_DIRECTORY, 'readme', `${name}.png`);
    await page.screenshot({ path: picturePath, style: SCREENSHOT_STYLE });
  }

  const employee = await authenticateUser();
  const lawyer = await authenticateUser('lawyer-a@example.com');
  const { id: caseId } = await createAnalysedCase(employee);
  const step = { case_id: caseId, code: 'job_seeker_registration' } as const;
  await setStepCompletion({ client: employee.client, path: step, body: { isDone: true } });
  await openAppAs(page, employee);
  await app.press(t('reminders.dismiss'));
  await savePicture('home');

  await app.press('Nordlicht');
  await app.waitForText(t('result.chances'));
  await savePicture('result');

  await openPath(page, `/cases/${caseId}/evidence?subject=notice_period`);
  await page.getByTestId('highlight').last().waitFor();
  // A double tap zooms out from the passage to the whole page.
  await page.waitForTimeout(1000);
  await page.getByTestId('passage-viewer').dblclick({ delay: 40 });
  await savePicture('evidence');

  const request = { client: lawyer.client, path: { case_id: caseId } };
  await handOverToPool(employee, caseId);
  await acceptCase(request);
  await clearConflict(request);
  const greeting =
    'Hello Ms Beispiel, I have read your letter. Do you have legal expense insurance?';
  await sendMessage(page, lawyer, { caseId, body: greeting });
  await sendMessage(page, employee, { caseId, body: 'Yes, since 2021.' });
  await sendMessage(page, lawyer, {
    caseId,
    kind: 'document_request',
    body: 'Employment contract',
  });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openPath(page, `/cases/${caseId}?tab=chat`);
  await app.waitForText('Employment contract');
  await savePicture('chat');
});
