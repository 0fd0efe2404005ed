import { randomUUID } from 'node:crypto';

import { type CaseView, getCase } from '@/api/generated';

import { test } from './support/test';
import { createAnalysedCase, DISMISSAL_PATH } from '../support/cases';
import { pickFile } from '../support/files';
import { handOverToPool } from '../support/handover';
import { openPath } from '../support/navigation';
import { stubResponse } from '../support/requests';
import { startInstant } from '../support/settings';
import { authenticateUser, openAppAs } from '../support/signIn';

test('unfinished analyses', async ({ page, context, app, t }, { project }) => {
  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user);
  const headers = { 'Accept-Language': project.metadata.language };
  const { data: analysedCase } = await getCase({
    client: user.client,
    path: { case_id: id },
    headers,
  });
  await openAppAs(page, user);
  await app.waitForText(t('home.action.analysed'));

  async function openChangedCase(changes: Partial<CaseView>): Promise<void> {
    const caseView = { ...analysedCase, id: randomUUID(), analysis: null, ...changes };
    const fileUrl = `**/cases/${caseView.id}/pages/**`;
    await page.route(fileUrl, (route) =>
      route.continue({ url: route.request().url().replace(caseView.id, id) }),
    );
    await stubResponse(page, `/cases/${caseView.id}`, () => caseView);
    await openPath(page, `/cases/${caseView.id}`);
  }

  await openChangedCase({
    status: 'analysing',
    analysisStage: 'reading',
    analysisRequestedAt: startInstant,
  });
  await app.capture('running', t('analysing.reading'));
  await page.clock.fastForward('02:00');
  await app.capture('delayed', t('analysing.delayed.title'));

  const pages = analysedCase.pages.map((casePage) => ({
    ...casePage,
    problem: 'blurred' as const,
  }));
  await openChangedCase({ status: 'analysis_failed', pages });
  await app.capture('unreadable', t('analysing.unreadable.title'));
  await openChangedCase({ status: 'analysis_failed' });
  await app.capture('failed', t('analysing.failed.title'));
  await openChangedCase({ status: 'draft' });
  await app.capture('upload-unfinished', t('analysing.unfinished.message'));

  await openChangedCase({
    status: 'analysing',
    analysisStage: 'queued',
    analysisRequestedAt: await page.evaluate(() => new Date().toISOString()),
  });
  await app.waitForText(t('analysing.queued'));
  await context.setOffline(true);
  await app.capture('offline', t('analysing.offline'));
});

test('a rescan across a handover', async ({ page, app, t }) => {
  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user);
  await openAppAs(page, user);
  await app.waitForText(t('home.action.analysed'));
  await openPath(page, `/scan/pages?caseId=${id}`);
  await pickFile(page, new RegExp(t('scan.sources.gallery')), DISMISSAL_PATH);
  await app.capture('rescan-pages', t('scan.page', { pageNumber: 2 }));

  await openPath(page, `/cases/${id}`);
  await app.capture('rescan-unsent', t('drafts.rescan.unsent'));
  await app.press(t('handover.title'));
  await app.capture('rescan-before-handover', t('drafts.rescan.beforeHandover'));
  await app.press(t('common.close'));

  await handOverToPool(user, id);
  await app.capture('rescan-after-handover', t('drafts.rescan.unattached'));
  await app.press(t('drafts.rescan.open'));
  await app.press(t('drafts.rescan.attach'));
  await app.selectTab(t('caseScreen.tabs.documents'));
  await app.capture('rescan-attached', t('drafts.attachmentName', { pageNumber: 2 }));
});
