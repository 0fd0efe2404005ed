import { holdRequests } from '../support/requests';
import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { setDeviceState } from '../support/device';
import { createAcceptedCase } from '../support/handover';
import { openPath } from '../support/navigation';
import { authenticateUser, createEmail, openAppAs } from '../support/signIn';

test('settings', async ({ page, app, t }) => {
  const { employee } = await createAcceptedCase();
  await openAppAs(page, employee, '/settings');
  await app.capture('overview', t('settings.lock.title'));

  await openPath(page, '/settings/profile');
  await app.capture('profile', t('settings.profile.employeeHint'));
  await app.fill(t('settings.profile.postcode'), '202');
  await app.press(t('common.save'));
  await app.capture('profile-invalid', t('errors.invalid_postcode'));
  await app.fill(t('settings.profile.postcode'), '20257');
  await app.press(t('common.save'));
  await app.waitForText(t('settings.profile.saved'));
  await openPath(page, '/settings/email');
  await app.capture('email', t('settings.email.heading'));
  await app.fill(t('settings.email.label'), createEmail());
  await app.press(t('auth.sendCode'));
  await app.capture('email-code', t('auth.codeHint'));

  const download = await holdRequests(page, '/account/export');
  await openPath(page, '/settings/export');
  await app.capture('export', t('settings.export.cases', { count: 1 }));
  await app.press(t('settings.export.start'));
  await app.capture('export-running');
  await download.fail();
  await app.capture('export-error', t('errors.network'));

  await openPath(page, '/settings/delete');
  await app.press(t('settings.deletion.confirm'));
  await app.capture('delete', t('settings.deletion.firmTitle'));

  const legalTexts = await holdRequests(page, '/legal');
  await openPath(page, '/legal');
  await app.capture('legal', t('settings.legal.imprint'));
  await app.press(t('settings.legal.terms'));
  await app.capture('legal-loading');
  await legalTexts.fail();
  await app.capture('legal-error', t('common.retry'));
  await legalTexts.release();
  await app.press(t('common.back'));
  for (const legalPage of ['terms', 'privacy', 'imprint'] as const) {
    await app.press(t(`settings.legal.${legalPage}`));
    await app.capture(`legal-${legalPage}`, t('settings.legal.updatedOn', { date: '' }));
    await app.press(t('common.back'));
  }

  await openPath(page, '/settings');
  await setDeviceState(page, { notificationPromptResult: 'denied' });
  await app.findControl('switch', t('reminders.title')).click();
  await app.capture('reminders-blocked', t('reminders.blocked'));

  await app.findControl('switch', t('settings.lock.title')).click();
  await page.getByRole('switch', { name: t('settings.lock.title'), checked: true }).waitFor();
  await setDeviceState(page, { isAuthenticationSuccessful: false });
  await page.reload();
  await app.capture('locked', t('settings.lock.lockedTitle'));
});

test('signing out while a deadline runs', async ({ page, app, t }) => {
  const user = await authenticateUser();
  await createAnalysedCase(user);
  await openAppAs(page, user);
  await app.press(t('reminders.enable'));
  await app.press(t('settings.title'));
  await app.press(t('settings.signOut.action'));
  await app.capture('sign-out', t('settings.signOut.title'));
});
