import { recordClaimFiling } from '@/api/generated';

import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { createAcceptedCase } from '../support/handover';
import { openPath } from '../support/navigation';
import { holdRequests } from '../support/requests';
import { chooseAnswer } from '../support/scan';
import { authenticateUser, openAppAs } from '../support/signIn';

const LETTER_KINDS = ['authority_rejection', 'pregnancy_notice', 'disability_notice'] as const;

test('next steps, the claim and letters to the employer', async ({ page, context, app, t }) => {
  async function fillAddress(street: string, postcode: string): Promise<void> {
    await app.fill(t('filing.labels.employeeStreet'), street);
    await app.fill(t('filing.labels.employeePostcode'), postcode);
    await app.fill(t('filing.labels.employeeCity'), 'Hamburg');
  }

  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user, {
    specialProtections: ['pregnancy', 'severe_disability'],
    hasSpecialProtectionConsent: true,
  });
  await openAppAs(page, user, `/cases/${id}`);
  await app.press(t('steps.universal.job_seeker_registration.title'));
  await app.capture('step', t('steps.markDone'));
  await app.press(t('common.close'));
  await app.press(t('steps.claim.orFileYourself'));
  await app.capture('claim-choice', t('steps.claim.choiceTitle'));
  await app.press(t('filing.templateAndInstructions'));
  await app.capture('claim', t('filing.instructions'));
  await app.press(t('filing.record.open.title'));
  await app.capture('claim-arrival', t('filing.record.explanation'));
  await app.press(t('common.close'));

  await app.press(t('filing.fillIn'));
  await app.press(t('common.continue'));
  await app.capture('form-employee-invalid', t('errors.required'));
  await app.fill(t('filing.labels.employeeName'), 'Jana Beispiel');
  await fillAddress('Lindenweg 12', '20257');
  await app.press(t('common.continue'));
  await app.capture('form-employer', t('filing.steps.employer.explanation'));
  await app.fill(t('filing.labels.employerRepresentative'), 'Geschäftsführerin Eva Muster');
  await fillAddress('Hafenstraße 1', '20457');
  await app.press(t('common.continue'));
  await app.capture('form-court', t('filing.steps.court.explanation'));
  await app.fill(t('filing.labels.courtName'), 'Arbeitsgericht Hamburg');
  await fillAddress('Osterbekstraße 96', '22083');
  await app.press(t('common.continue'));
  await app.capture('form-job', t('filing.steps.job.explanation'));
  await app.fill(t('filing.labels.jobTitle'), 'Disponentin');
  await app.press(t('common.continue'));
  await app.capture('form-dismissal', t('filing.steps.dismissal.explanation'));
  await chooseAnswer(page, t('filing.labels.isSignedOriginalMissing'), t('common.no'));
  await context.setOffline(true);
  await app.press(t('filing.createPdf'));
  await app.capture('form-offline', t('errors.network'));
  await context.setOffline(false);
  await app.press(t('filing.createPdf'));
  await app.capture('claim-ready', t('filing.ready.title'));

  for (const kind of LETTER_KINDS) {
    await openPath(page, `/cases/${id}/filing?kind=${kind}`);
    await app.capture(kind, t('filing.instructions'));
    await app.press(t('filing.fillIn'));
    await app.press(t('common.continue'));
    await app.waitForText(t('filing.steps.employer.explanation'));
    await app.press(t('common.continue'));
    await app.capture(`${kind}-form`, t('filing.createPdf'));
    await openPath(page, '/home');
  }
});

test('the claim after the deadline', async ({ page, app, t }) => {
  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user, { receivedDate: '2025-01-10' });
  const overview = await holdRequests(page, `/cases/${id}/filing`);
  await openAppAs(page, user, `/cases/${id}/filing`);
  await app.capture('loading', t('filing.kinds.claim'));
  await overview.fail();
  await app.capture('error', t('filing.courtOfficeFallback'));
  await overview.release();
  await app.press(t('common.retry'));
  await app.capture('claim-deadline-passed', t('filing.instructions'));

  const body = { filedDate: '2025-03-07' };
  await recordClaimFiling({ client: user.client, path: { case_id: id }, body });
  await app.capture('claim-filed-late', t('deadline.claimFiled'));
  await openPath(page, `/cases/${id}/filing?kind=pregnancy_notice`);
  await app.capture('not-applicable', t('filing.notApplicable'));
});

test('the claim while a firm holds the case', async ({ page, app, t }) => {
  const { employee, caseId } = await createAcceptedCase();
  await openAppAs(page, employee, `/cases/${caseId}/filing`);
  await app.capture('claim-with-firm', t('filing.heldByFirm'));
});
