import { recordClaimFiling, updateCase } from '@/api/generated';

import { holdRequests, stubResponse } from '../support/requests';
import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { handOverToPool } from '../support/handover';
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

test('recovery from a render error', async ({ page, app, t, pageErrors }) => {
  const malformedCase = { id: 'malformed', status: 'analysed', deadlineDate: 'malformed' };
  await stubResponse(page, '/cases', () => ({ items: [malformedCase], nextCursor: null }));
  await openAppAs(page, await authenticateUser());
  // The development build covers the recovery screen with the error's stack trace.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await app.capture('recovery', t('common.retry'));
  pageErrors.length = 0;
});
