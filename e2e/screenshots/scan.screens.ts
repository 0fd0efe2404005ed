import { test } from './support/test';
import { DISMISSAL_PATH } from '../support/cases';
import { createPdf, pickFile } from '../support/files';
import { openPath } from '../support/navigation';
import { holdRequests } from '../support/requests';
import { chooseAnswer } from '../support/scan';
import { authenticateUser, openAppAs, signIn } from '../support/signIn';

test('camera, pages and details', async ({ page, context, app, t }) => {
  await signIn(page);
  await app.press(t('home.pickFile'));
  await app.capture('pages-empty', t('scan.empty.title'));

  await app.press(t('scan.useCamera'));
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await app.press(t('scan.camera.capture'));
  await app.capture('camera', t('scan.camera.done', { pageCount: 1 }));
  await app.press(t('scan.camera.done', { pageCount: 1 }));
  const damagedPdf = { ...createPdf('Kündigung März.pdf'), buffer: Buffer.from('%PDF-1.4') };
  await pickFile(page, /PDF$/, damagedPdf);
  await app.capture('pages', t('scan.page', { pageNumber: 2 }));

  await app.press(t('scan.pages.openMenu', { pageNumber: 1 }));
  await app.capture('page-menu', t('scan.pages.retake'));
  await app.press(t('scan.crop.title'));
  await app.capture('crop', t('scan.crop.hint'));
  await app.press(t('common.close'));
  await app.press(t('scan.pages.openMenu', { pageNumber: 1 }));
  await app.press(t('scan.pages.remove'));
  await app.capture('page-remove', t('scan.pages.removeTitle'));
  await app.press(t('common.cancel'));

  await app.press(t('common.continue'));
  await app.capture('received-date-empty', t('details.received.title'));
  await app.fill(t('details.labels.receivedDate'), '05.03.2025');
  await app.capture('received-date');
  await app.press(t('common.continue'));
  await app.capture('workplace', t('details.workplace.title'));
  await app.fill(t('details.labels.monthlyGross'), '420000');
  await app.press(t('common.continue'));
  await app.capture('workplace-invalid', t('errors.salary_too_high'));

  await app.fill(t('details.labels.monthlyGross'), '4200');
  await chooseAnswer(page, t('details.labels.employerSize'), t('details.sizes.over_20'));
  await chooseAnswer(page, t('details.labels.worksCouncil'), t('common.yes'));
  await chooseAnswer(page, t('details.labels.signerIsPrincipal'), t('common.no'));
  await app.press(t('common.continue'));
  await app.findControl('checkbox', t('details.protections.pregnancy.label')).click();
  await app.press(t('details.submit'));
  await app.capture('protection', t('errors.protection_consent_required'));

  await app.findControl('checkbox', t('details.protection.consent')).click();
  await context.setOffline(true);
  await app.press(t('details.submit'));
  await app.capture('draft-offline', t('drafts.waiting.title'));
  const caseCreation = await holdRequests(page, '/cases');
  await context.setOffline(false);
  await app.capture('uploading', t('analysing.title'));
  await caseCreation.release();
  await app.capture('draft-refused', t('drafts.refused.title'));
  await app.press(t('drafts.discard.label'));
  await app.capture('draft-discard', t('drafts.discard.title'));
  await app.press(t('common.cancel'));
  await openPath(page, '/home');
  await app.capture('draft-on-home', t('drafts.refused.action'));
  await app.press(new RegExp(t('drafts.refused.status')));
  await app.capture('pages-refused', t('scan.pages.refused'));
  await app.press(t('common.back'));
  await app.press(t('settings.title'));
  await app.press(t('settings.signOut.action'));
  await app.capture('draft-sign-out', t('settings.signOut.title'));
});

test('a full letter and late dates', async ({ page, app, t }) => {
  await signIn(page);
  await app.press(t('home.pickFile'));
  await pickFile(page, new RegExp(t('scan.chooseFromGallery')), DISMISSAL_PATH);
  await app.capture('pages-single', t('scan.page', { pageNumber: 1 }));
  const longPdf = createPdf(
    'Kündigungsschreiben_Nordlicht_Logistik_GmbH_Personalabteilung_2025.pdf',
  );
  for (let pageNumber = 2; pageNumber <= 6; pageNumber++) await pickFile(page, /PDF$/, longPdf);
  await app.capture('pages-full', t('scan.pages.limitReached'));

  await app.press(t('common.continue'));
  await app.fill(t('details.labels.receivedDate'), '17.02.2025');
  await app.capture('received-date-last-day', t('deadline.lastDay'));
  await app.fill(t('details.labels.receivedDate'), '03.02.2025');
  await app.capture('received-date-passed', t('deadline.lateAdmission'));
  await app.fill(t('details.labels.receivedDate'), '11.03.2025');
  await app.press(t('common.continue'));
  await app.capture('received-date-future', t('errors.date_in_future'));
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('camera', async ({ page, app, t }) => {
    await openAppAs(page, await authenticateUser(), '/scan');
    await app.capture('camera-denied', t('scan.denied.title'));
  });
});
