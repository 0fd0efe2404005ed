import { acceptCase, clearConflict, closeCase, updateCase } from '@/api/generated';

import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { handOverToPool } from '../support/handover';
import { authenticateUser, openAppAs } from '../support/signIn';

test('from the handover to a closed case', async ({ page, context, app, t }) => {
  const employee = await authenticateUser();
  const lawyer = await authenticateUser('lawyer-a@example.com');
  const { id } = await createAnalysedCase(employee);
  const request = { client: lawyer.client, path: { case_id: id } };
  await openAppAs(page, employee, `/cases/${id}?tab=chat`);
  await app.capture('invitation', t('handover.invitation.title'));

  await app.press(t('handover.title'));
  await app.capture('sheet', t('handover.submit'));
  await app.fill(t('handover.fields.postcode'), '99084');
  await app.press(t('handover.submit'));
  await app.capture('sheet-invalid', t('handover.noFirmTitle'));

  await app.fill(t('handover.fields.name'), 'Jana Beispiel');
  await app.fill(t('handover.fields.postcode'), '20257');
  await page.getByRole('checkbox').click();
  await context.setOffline(true);
  await app.press(t('handover.submit'));
  await app.capture('sheet-offline', t('errors.network'));
  await context.setOffline(false);
  await app.press(t('handover.submit'));
  await app.capture('waiting', t('handover.waiting.title'));
  await app.press(t('handover.withdrawal.action'));
  await app.capture('withdraw', t('handover.withdrawal.title'));
  await app.press(t('common.cancel'));
  await app.selectTab(t('caseScreen.tabs.result'));
  await app.capture('result-waiting', t('result.chances'));

  await acceptCase(request);
  await clearConflict(request);
  await app.capture('result-accepted', t('handover.leaving.action'));
  await app.press(t('handover.leaving.action'));
  await app.capture('leave', t('handover.leaving.title'));
  await app.press(t('common.cancel'));

  await closeCase({ ...request, body: { outcome: 'no_mandate' } });
  await app.capture('result-no-mandate', t('handover.again'));
  await app.selectTab(t('caseScreen.tabs.chat'));
  await app.capture('chat-no-mandate');
});

test('waiting at the deadline', async ({ page, app, t }) => {
  const employee = await authenticateUser();
  const { id } = await createAnalysedCase(employee, { receivedDate: '2025-02-17' });
  await handOverToPool(employee, id, { postcode: '99084' });
  await openAppAs(page, employee, `/cases/${id}?tab=chat`);
  await app.capture('waiting-last-day', t('handover.waiting.noFirm'));

  const body = { receivedDate: '2025-02-10' };
  await updateCase({ client: employee.client, path: { case_id: id }, body });
  await app.capture('waiting-deadline-passed', t('deadline.passed'));
});
