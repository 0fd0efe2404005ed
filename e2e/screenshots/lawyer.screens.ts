import { acceptCase, type Account, deleteCase, updateCase } from '@/api/generated';

import { buildFirmCases, buildPoolCases } from './support/lawyerLists';
import { sendMessage } from './support/messages';
import { holdRequests, stubResponse } from '../support/requests';
import { test } from './support/test';
import { createAnalysedCase } from '../support/cases';
import { createAcceptedCase, handOverToPool } from '../support/handover';
import { authenticateUser, openAppAs } from '../support/signIn';

test('pool and mandates', async ({ page, context, app, t }) => {
  const lawyer = await authenticateUser('lawyer-c@example.com');
  const pool = await holdRequests(page, '/pool');
  await openAppAs(page, lawyer);
  await app.capture('pool-loading', t('pool.title'));
  await pool.fail();
  await app.capture('pool-error', t('common.retry'));
  await context.setOffline(true);
  await app.capture('pool-offline', t('pool.offline.title'));
  await context.setOffline(false);
  await pool.release();
  await page.reload();
  await app.capture('pool-empty', t('pool.emptyTitles.running'));
  await app.selectTab(t('lawyer.tabs.mandates'));
  await app.capture('mandates-empty', t('mandates.empty.open.title'));
  const mandates = await holdRequests(page, '/firm/cases');
  await app.selectTab(t('mandates.lists.closed'));
  await app.capture('mandates-loading');
  await mandates.fail();
  await app.capture('mandates-error', t('common.retry'));

  let poolCases = buildPoolCases(0, 40);
  await stubResponse(page, '/pool', (query) => ({
    items: query.get('expired') === 'true' ? buildPoolCases(-30, 2) : poolCases,
    nextCursor: null,
  }));
  await stubResponse(page, '/firm/cases', (query) => {
    const items =
      query.get('status') === 'closed'
        ? buildFirmCases('closed', 3)
        : buildFirmCases('accepted', 40);
    return { items: query.get('search') ? [] : items, nextCursor: null };
  });
  await stubResponse(page, '/firm/unread-count', () => ({ unreadCount: 130 }));
  await page.reload();
  await app.capture('mandates-40', t('mandates.conflictPending'));
  await context.setOffline(true);
  await app.findControl('checkbox', t('mandates.unreadLabel')).click();
  await page.getByRole('searchbox').fill('muster a1b2c30');
  await app.capture('mandates-offline-filtered', t('common.offline'));
  await context.setOffline(false);
  await page.reload();
  await app.selectTab(t('mandates.lists.closed'));
  await app.capture('mandates-closed', t('lawyer.outcomes.settled.label'));
  await page.getByRole('searchbox').fill('xyz');
  await app.capture('mandates-no-match', t('mandates.empty.filtered.title'));

  await app.selectTab(t('lawyer.tabs.pool'));
  await app.capture('pool-40', t('deadline.lastDay'));
  poolCases = buildPoolCases(0, 2);
  await page.reload();
  await app.waitForText(t('deadline.lastDay'));
  const refuseAcceptance = () => {
    poolCases = buildPoolCases(0, 2).slice(1);
    return { code: 'already_taken', message: '' };
  };
  await stubResponse(page, '/cases/pool-0-0/accept', refuseAcceptance, 409);
  await stubResponse(page, '/firm/cases/pool-0-0', () => ({ code: 'not_found', message: '' }), 404);
  await page.getByTestId('pool-case-pool-0-0').getByRole('button').click();
  await app.capture('pool-taken', new RegExp(`^${t('pool.unavailable')}$`));
  await app.selectTab(t('pool.lists.expired'));
  await app.waitForText(t('deadline.passed'));
  await context.setOffline(true);
  await app.capture('pool-expired-offline', t('common.offline'));
  await context.setOffline(false);
  await app.selectTab(t('lawyer.tabs.settings'));
  await app.capture('settings', t('settings.lock.title'));
});

test('case', async ({ page, app, t }) => {
  const employee = await authenticateUser();
  const lawyer = await authenticateUser('lawyer-b@example.com');
  const { id: caseId } = await createAnalysedCase(employee);
  const ownerRequest = { client: employee.client, path: { case_id: caseId } };
  await handOverToPool(employee, caseId);
  await acceptCase({ ...ownerRequest, client: lawyer.client });
  const firmCase = await holdRequests(page, `/firm/cases/${caseId}`);
  await openAppAs(page, lawyer, `/cases/${caseId}`);
  await app.findControl('button', t('common.back')).waitFor();
  await app.capture('case-loading');
  await firmCase.fail();
  await app.capture('case-error', t('common.retry'));
  await firmCase.release();
  await app.press(t('common.retry'));
  await app.capture('conflict', t('lawyer.conflict.title'));
  await app.press(t('lawyer.conflict.report'));
  await app.capture('conflict-confirm', t('lawyer.conflict.confirmTitle'));
  await app.press(t('common.cancel'));

  await app.press(t('lawyer.conflict.clear'));
  await app.capture('file', t('lawyer.file.letter'));
  await app.press(t('common.moreActions'));
  await app.capture('menu', t('report.action'));
  await app.press(new RegExp(`^${t('common.close')}$`));
  const factCorrections = { effectiveDate: '2025-03-31' };
  await updateCase({ ...ownerRequest, body: { factCorrections, receivedDate: '2025-03-06' } });
  await app.capture('file-corrected', t('lawyer.file.correctedMessage'));

  await sendMessage(page, employee, { caseId, body: 'Welche Unterlagen brauchen Sie von mir?' });
  await app.selectTab(t('caseScreen.tabs.chat'));
  await app.capture('chat', 'Welche Unterlagen');
  await app.press(t('chat.attach'));
  await app.press(t('documents.request.action'));
  await app.findControl('checkbox', t('documents.request.suggestions.contract')).click();
  await app.capture('request-document');
  await app.press(t('common.close'));

  await app.selectTab(t('lawyer.tabs.file'));
  await app.press(t('lawyer.closing.title'));
  await app.findControl('radio', t('lawyer.outcomes.settled.label')).click();
  await app.capture('close');
  await app.press(t('lawyer.closing.confirm'));
  await app.capture('file-closed', t('lawyer.closing.done'));

  await deleteCase(ownerRequest);
  await app.capture('case-deleted', t('lawyer.deleted.title'));
  await app.press(t('lawyer.toMandates'));
  await app.capture('mandates-deletion-notice', t('mandates.showDeletions'));
  await app.selectTab(t('mandates.lists.deleted'));
  await app.capture('mandates-deleted', t('lawyer.deleted.title'));
});

test('long texts at the deadline', async ({ page, app, t }) => {
  const employerName = 'Gebäudereinigung Schmidt-Hohenlohe & Söhne GmbH & Co. KG';
  const name = 'Maximiliane-Charlotte Muster-Hohenzollern';
  const note = 'Ich bin werktags erst ab 16 Uhr erreichbar und habe zwei Abmahnungen erhalten.';
  const { employee, lawyer, caseId } = await createAcceptedCase(
    { employerName, receivedDate: '2025-02-17' },
    { name, note, phone: '+49 40 123456-789' },
  );
  await openAppAs(page, lawyer, `/cases/${caseId}`);
  await sendMessage(page, employee, {
    caseId,
    body: `${note}\nhttps://example.com/${'a'.repeat(60)}`,
  });
  await sendMessage(page, lawyer, { caseId, kind: 'document_request', body: 'Abmahnungen' });
  await app.capture('file-long-last-day', t('lawyer.file.note'));
  await app.selectTab(t('caseScreen.tabs.documents'));
  await app.capture('documents', t('documents.request.isOpen'));
  await app.selectTab(t('caseScreen.tabs.chat'));
  await app.capture('chat-long-last-day', t('documents.request.requested'));

  const body = { receivedDate: '2025-02-10' };
  await updateCase({ client: employee.client, path: { case_id: caseId }, body });
  await app.capture('chat-deadline-passed', t('deadline.passed'));
});

test('verification', async ({ page, app, t }) => {
  const lawyer = await authenticateUser('lawyer-c@example.com');
  const firm = { ...lawyer.account.firm!, isSpecialistTitleVerified: false };

  async function openAs(changes: Partial<Account>): Promise<void> {
    const account = { ...lawyer.account, ...changes };
    await stubResponse(page, '/account', () => account);
    await openAppAs(page, { ...lawyer, account });
  }

  await openAs({ displayName: null, firm: { ...firm, verificationStatus: 'pending' } });
  await app.capture('verification-pending', t('lawyer.verification.title'));
  await openAs({ firm: { ...firm, verificationStatus: 'revoked' } });
  await app.capture('verification-revoked', t('lawyer.verification.revokedTitle'));
});
