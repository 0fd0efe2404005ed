import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { type CaseChanges, recordClaimFiling, updateCase } from '@/api/generated';
import { DISMISSAL_KINDS } from '@/lib/filingForm';

import { holdRequests } from '../support/requests';
import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { openPath } from '../support/navigation';
import { authenticateUser, openAppAs } from '../support/signIn';

const DISTANT_PHOTO_PATH = path.join(__dirname, '../fixtures/distantDismissal.jpg');

const OTHER_DOCUMENT_KINDS = [
  'fixed_term_end',
  'termination_agreement',
  'warning',
  'resignation_confirmation',
  'other',
] as const;

const CHANGES_BY_STATE: Record<string, CaseChanges> = {
  'date-question': { receivedDate: '2025-02-20' },
  urgent: { factCorrections: { noticeDate: '2025-02-19' } },
  'last-day': { receivedDate: '2025-02-17', factCorrections: { noticeDate: '2025-02-17' } },
  'deadline-passed': { receivedDate: '2025-01-10', factCorrections: { noticeDate: '2025-01-10' } },
  'no-findings': {
    receivedDate: '2025-03-05',
    factCorrections: { noticeDate: '2025-03-04' },
    employmentStart: '2024-01-01',
    employerSize: 'up_to_10',
    worksCouncil: 'no',
    signerIsPrincipal: 'yes',
    monthlyGross: null,
  },
  protected: { specialProtections: ['pregnancy'], hasSpecialProtectionConsent: true },
};

test('result, evidence and corrections', async ({ page, app, t }) => {
  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user);
  await openAppAs(page, user, `/cases/${id}`);
  await app.capture('analysed', t('result.chances'));

  await app.press(t('common.moreActions'));
  await app.capture('menu');
  await app.press(t('caseScreen.delete'));
  await app.capture('delete', t('caseScreen.deleteTitle'));
  await app.press(t('common.cancel'));

  await app.press(new RegExp(`^${t('pool.checks.notice_period')}`));
  await app.press(t('result.notes'));
  await app.capture('expanded');
  await app.press(t('result.showPassage'));
  await page.getByTestId('highlight').last().waitFor();
  await app.capture('evidence');

  await app.press(t('evidence.correct'));
  await app.capture('correction-date', t('facts.topics.endDate.question'));
  await page.getByRole('textbox').fill('30.06.2025');
  await app.press(t('common.back'));
  await app.capture('correction-discard', t('common.discardTitle'));
  await app.press(t('common.keepEditing'));
  await app.press(t('common.save'));
  await app.capture('evidence-corrected', t('evidence.beforeCorrection'));

  await openPath(page, `/cases/${id}/facts`);
  await app.capture('facts', t('facts.fromLetter'));
  await app.press(t('facts.topics.kind.label'));
  await app.capture('correction-kind', t('facts.topics.kind.question'));
  await app.press(t('common.back'));
  await app.press(t('facts.changeAnswers.received'));
  await app.capture('correction-received', t('details.received.title'));
  await openPath(page, `/cases/${id}/evidence?subject=powerOfAttorney`);
  await app.capture('evidence-none', t('evidence.noPassageTitle'));

  const missingId = randomUUID();
  const missingCase = await holdRequests(page, `/cases/${missingId}`);
  await openPath(page, `/cases/${missingId}`);
  await app.capture('loading');
  await missingCase.fail();
  await app.capture('error', t('common.retry'));
  await missingCase.release();
  await app.press(t('common.retry'));
  await app.capture('missing', t('caseScreen.missingTitle'));
});

test('a photo from a distance, and a lost connection', async ({ page, context, app, t }) => {
  const user = await authenticateUser();
  const employerName = 'Gebäudereinigung Schmidt-Hohenlohe & Söhne GmbH & Co. KG';
  const { id } = await createAnalysedCase(user, { employerName }, [DISTANT_PHOTO_PATH]);
  await openAppAs(page, user, `/cases/${id}/evidence?subject=notice_period`);
  await page.getByTestId('highlight').last().waitFor();
  await app.capture('evidence-distant');

  await app.press(t('evidence.correct'));
  await app.waitForText(t('facts.topics.endDate.question'));
  await page.getByTestId('highlight').nth(1).waitFor({ state: 'attached' });
  await context.setOffline(true);
  await app.press(t('common.save'));
  await app.capture('correction-offline', t('errors.network'));
  await openPath(page, `/cases/${id}`);
  await app.capture('offline-long-name', t('result.chances'));
});

test.describe('changed case', () => {
  let changeCase: (changes: CaseChanges) => Promise<void>;
  let fileClaim: () => Promise<unknown>;

  test.beforeEach(async ({ page, app, t }) => {
    const user = await authenticateUser();
    const { id } = await createAnalysedCase(user);
    const request = { client: user.client, path: { case_id: id } };
    fileClaim = () => recordClaimFiling({ ...request, body: { filedDate: '2025-03-07' } });
    changeCase = async (body) => {
      const reload = page.waitForResponse((response) => response.url().endsWith(`/cases/${id}`));
      await updateCase({ ...request, body });
      await reload;
    };
    await openAppAs(page, user, `/cases/${id}`);
    await app.waitForText(t('result.chances'));
  });

  test('deadlines and findings', async ({ app, t }) => {
    for (const [name, changes] of Object.entries(CHANGES_BY_STATE)) {
      await changeCase(changes);
      await app.capture(name);
    }
    await fileClaim();
    await app.capture('claim-filed', t('deadline.claimFiled'));
  });

  test('an outdated calendar entry', async ({ page, app, t }) => {
    await app.press(new RegExp(t('steps.showMore', { count: 9 }).replace('9', '\\d+')));
    await app.press(t('steps.calendar.title'));
    await changeCase({ receivedDate: '2025-03-04' });
    await app.capture('calendar-outdated', t('steps.calendar.outdated.title'));
    await openPath(page, '/home');
    await app.capture('calendar-outdated-home', t('steps.calendar.outdated.title'));
  });

  test('document kinds', async ({ app }) => {
    for (const dismissalKind of DISMISSAL_KINDS.filter((kind) => kind !== 'ordinary')) {
      await changeCase({ factCorrections: { dismissalKind } });
      await app.capture(`kind-${dismissalKind}`);
    }
    for (const documentKind of OTHER_DOCUMENT_KINDS) {
      await changeCase({ factCorrections: { documentKind, dismissalKind: null } });
      await app.capture(`kind-${documentKind}`);
    }
  });
});
