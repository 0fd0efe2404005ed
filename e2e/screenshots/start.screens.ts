import { test } from './support/test';
import { receiveCode } from '../support/mail';
import { holdRequests } from '../support/requests';
import { authenticateUser, createEmail, openAppAs } from '../support/signIn';

test('sign-in and onboarding', async ({ page, context, app, t }) => {
  const email = `maximiliane.mustermann-schoenberg.${createEmail()}`;
  await page.goto('/');
  await app.capture('welcome', t('auth.welcomeTitle'));

  await app.press(t('auth.showInviteCode'));
  await app.press(t('auth.sendCode'));
  await app.capture('welcome-invalid');

  await app.press(t('auth.hideInviteCode'));
  await app.fill(t('auth.email'), email);
  await context.setOffline(true);
  await app.press(t('auth.sendCode'));
  await app.capture('welcome-offline', t('errors.network'));

  await context.setOffline(false);
  const code = await receiveCode(email, () => app.press(t('common.retry')));
  await app.capture('code', t('auth.codeTitle'));

  await app.fill(t('auth.code'), code === '000000' ? '111111' : '000000');
  await app.capture('code-wrong', t('errors.invalid_code'));

  const verification = await holdRequests(page, '/auth/verify');
  await app.fill(t('auth.code'), code);
  await app.capture('code-loading');
  await verification.release();
  await app.capture('onboarding-deadline', t('onboarding.deadline.title'));
  await app.press(t('common.continue'));
  await app.capture('onboarding-privacy', t('onboarding.privacy.title'));
  await app.press(t('common.continue'));
  await app.capture('onboarding-consent', t('onboarding.disclaimer.title'));
  await app.press(t('onboarding.start'));
  await app.capture('onboarding-consent-missing', t('onboarding.consentMissing'));
});

test('an expired session', async ({ page, app, t }) => {
  await openAppAs(page, { ...(await authenticateUser()), token: 'expired' });
  await app.capture('welcome-expired', t('errors.unauthorized'));
});
