import { randomUUID } from 'node:crypto';

import type { CaseView } from '@/api/generated';

import { holdRequests, stubResponse } from '../support/requests';
import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { createPdf, pickFile } from '../support/files';
import { openPath } from '../support/navigation';
import { chooseAnswer } from '../support/scan';
import { startInstant } from '../support/settings';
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
  await app.press(t('settings.title'));
  await app.press(t('settings.signOut.action'));
  await app.capture('draft-sign-out', t('settings.signOut.title'));
});

test('unfinished analyses', async ({ page, app, t }) => {
  const user = await authenticateUser();
  const analysedCase = await createAnalysedCase(user);
  await openAppAs(page, user);
  await app.waitForText(t('home.action.analysed'));

  async function openChangedCase(changes: Partial<CaseView>): Promise<void> {
    const caseView = { ...analysedCase, id: randomUUID(), analysis: null, ...changes };
    const fileUrl = `**/cases/${caseView.id}/pages/**`;
    await page.route(fileUrl, (route) =>
      route.continue({ url: route.request().url().replace(caseView.id, analysedCase.id) }),
    );
    await stubResponse(page, `/cases/${caseView.id}`, () => caseView);
    await openPath(page, `/cases/${caseView.id}`);
  }

  await openChangedCase({
    status: 'analysing',
    analysisStage: 'reading',
    analysisRequestedAt: startInstant,
  });
  await app.capture('analysing', t('analysing.reading'));
  await page.clock.fastForward('02:00');
  await app.capture('analysis-delayed', t('analysing.delayed.title'));

  const pages = analysedCase.pages.map((casePage) => ({
    ...casePage,
    problem: 'blurred' as const,
  }));
  await openChangedCase({ status: 'analysis_failed', pages });
  await app.capture('analysis-unreadable', t('analysing.unreadable.title'));
  await openChangedCase({ status: 'analysis_failed' });
  await app.capture('analysis-failed', t('analysing.failed.title'));
  await openChangedCase({ status: 'draft' });
  await app.capture('upload-unfinished', t('analysing.unfinished.message'));
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('camera', async ({ page, app, t }) => {
    await openAppAs(page, await authenticateUser(), '/scan');
    await app.capture('camera-denied', t('scan.denied.title'));
  });
});
