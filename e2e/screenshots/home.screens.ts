import { closeCase, recordClaimFiling, updateCase } from '@/api/generated';

import { holdRequests, stubResponse } from '../support/requests';
import { sendMessage } from './support/messages';
import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { createPdf, pickFile } from '../support/files';
import { createAcceptedCase, handOverToPool } from '../support/handover';
import { openPath } from '../support/navigation';
import { chooseAnswer } from '../support/scan';
import { authenticateUser, openAppAs } from '../support/signIn';

const LONG_EMPLOYER_NAME = 'Gebäudereinigung Schmidt-Hohenlohe & Söhne GmbH & Co. KG';

test('home', async ({ page, context, app, t }) => {
  const user = await authenticateUser();
  const { client } = user;
  const caseList = await holdRequests(page, '/cases');
  await openAppAs(page, user);
  await app.capture('loading', t('home.scan'));
  await caseList.fail();
  await app.capture('error', t('common.retry'));
  await caseList.release();
  await app.press(t('common.retry'));
  await app.capture('empty', t('home.emptyTitle'));

  const { id } = await createAnalysedCase(user);
  const path = { case_id: id };
  await app.capture('one-case', t('home.action.analysed'));

  await updateCase({ client, path, body: { receivedDate: '2025-02-20' } });
  await app.waitForText(t('filing.offer.fewDaysLeft.title'));
  await context.setOffline(true);
  await app.capture('urgent-offline', t('common.offline'));
  await context.setOffline(false);

  const lastDay = { receivedDate: '2025-02-17', employerName: LONG_EMPLOYER_NAME };
  await updateCase({ client, path, body: lastDay });
  await app.capture('last-day-long-name', t('deadline.lastDay'));

  await updateCase({ client, path, body: { receivedDate: '2025-01-10' } });
  await app.capture('deadline-passed', t('deadline.passed'));

  const pooledCase = await createAnalysedCase(user, { employerName: 'Bäckerei Sonnenkorn GmbH' });
  await handOverToPool(user, pooledCase.id);
  await recordClaimFiling({ client, path, body: { filedDate: '2025-01-20' } });
  await app.capture('several-cases', t('deadline.claimFiled'));
});

test('a case with a firm', async ({ page, app, t }) => {
  const { employee, lawyer, caseId } = await createAcceptedCase();
  await openAppAs(page, employee);
  await app.waitForText(t('home.status.accepted'));
  await sendMessage(page, lawyer, { caseId, body: 'Guten Tag' });
  await app.capture('unread', t('home.openChat'));

  await closeCase({
    client: lawyer.client,
    path: { case_id: caseId },
    body: { outcome: 'settled' },
  });
  await app.capture('finished', t('home.finishedCases'));
});

test('an outdated calendar entry for a draft', async ({ page, app, t }) => {
  await openAppAs(page, await authenticateUser());
  await app.press(t('home.pickFile'));
  await pickFile(page, new RegExp(`^${t('scan.choosePdf')}`), createPdf('Kündigung.pdf'));
  await app.press(t('common.continue'));
  await app.fill(t('details.labels.receivedDate'), '05.03.2025');
  const formUrl = page.url();
  await openPath(page, '/home');
  await app.press(t('steps.calendar.title'));
  await page.goto(formUrl);
  await app.fill(t('details.labels.receivedDate'), '04.03.2025');
  await openPath(page, '/home');
  await app.capture('draft-calendar-outdated', t('steps.calendar.outdated.title'));
});

test('the claim for a draft', async ({ page, context, app, t }) => {
  await openAppAs(page, await authenticateUser());
  await app.press(t('home.pickFile'));
  await pickFile(page, new RegExp(`^${t('scan.choosePdf')}`), createPdf('Kündigung.pdf'));
  await app.press(t('common.continue'));
  await app.fill(t('details.labels.receivedDate'), '20.02.2025');
  await openPath(page, '/home');
  await app.capture('draft-urgent', t('filing.offer.fewDaysLeft.title'));
  await app.press(t('filing.fileYourself'));
  await app.capture('draft-claim-incomplete', t('filing.draft.incomplete.message'));

  await app.press(t('filing.draft.incomplete.action'));
  await app.press(t('common.continue'));
  await app.press(t('common.continue'));
  await chooseAnswer(page, t('details.labels.employerSize'), t('details.sizes.over_20'));
  await chooseAnswer(page, t('details.labels.worksCouncil'), t('common.yes'));
  await chooseAnswer(page, t('details.labels.signerIsPrincipal'), t('common.no'));
  await openPath(page, '/home');
  await app.press(t('filing.fileYourself'));
  await context.setOffline(true);
  await app.press(t('filing.draft.complete.action'));
  await app.capture('draft-claim-offline', t('errors.network'));
  await context.setOffline(false);
  await app.press(t('filing.draft.complete.action'));
  await app.capture('draft-claim', t('filing.instructions'));
});

test('recovery from a render error', async ({ page, app, t, pageErrors }) => {
  const malformedCase = { id: 'malformed', status: 'analysed', deadlineDate: 'malformed' };
  await stubResponse(page, '/cases', () => ({ items: [malformedCase], nextCursor: null }));
  await openAppAs(page, await authenticateUser());
  // The development build covers the recovery screen with the error's stack trace.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await app.capture('recovery', t('common.retry'));
  pageErrors.length = 0;
});
