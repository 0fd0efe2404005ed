import { closeCase } from '@/api/generated';

import { sendMessage } from './support/messages';
import { holdRequests } from '../support/requests';
import { test } from './support/test';
import { createAnalysedCase, DISMISSAL_PATH } from '../support/cases';
import { createPdf, pickFile } from '../support/files';
import { createAcceptedCase } from '../support/handover';
import { openPath } from '../support/navigation';
import { authenticateUser, openAppAs } from '../support/signIn';

const LONG_FILE_NAME = 'Gehaltsabrechnung Dezember mit Weihnachtsgeld und Zulagen.pdf';

test('chat', async ({ page, context, app, t }) => {
  const { employee, lawyer, caseId } = await createAcceptedCase();
  const messageList = await holdRequests(page, `/cases/${caseId}/messages`);
  await openAppAs(page, employee, `/cases/${caseId}?tab=chat`);
  await app.findControl('textbox', t('chat.input')).waitFor();
  await app.capture('loading');
  await messageList.fail();
  await app.capture('error', t('common.retry'));
  await messageList.release();
  await app.press(t('common.retry'));
  await app.capture('empty', t('chat.introForClient'));

  const greeting = 'Guten Tag Frau Beispiel, haben Sie eine Rechtsschutzversicherung?';
  await sendMessage(page, lawyer, { caseId, body: greeting });
  await sendMessage(page, employee, { caseId, body: 'Ja, seit 2021.' });
  await sendMessage(page, lawyer, { caseId, kind: 'document_request', body: 'Arbeitsvertrag' });
  await app.press(t('chat.attach'));
  await app.capture('attach', t('documents.source.files'));
  await pickFile(page, new RegExp(t('documents.source.gallery')), DISMISSAL_PATH);
  await app.findControl('button', t('chat.removeFile')).waitFor();
  await app.capture('file-staged');
  await app.press(t('chat.send'));
  await app.findControl('button', new RegExp(t('documents.open', { name: '.+jpg' }))).waitFor();

  const upload = await holdRequests(page, `/cases/${caseId}/attachments`);
  await app.press(t('chat.attach'));
  await pickFile(page, new RegExp(t('documents.source.files')), createPdf(LONG_FILE_NAME));
  await app.findControl('button', t('chat.removeFile')).waitFor();
  await app.press(t('chat.send'));
  await app.capture('uploading', LONG_FILE_NAME);
  await upload.fail();
  await app.capture('not-sent', t('chat.resend'));
  await upload.release();
  await app.press(t('chat.resend'));

  await app.fill(t('chat.input'), 'Sehr lang. '.repeat(366));
  await app.capture('too-long', t('chat.tooLong'));
  await app.fill(t('chat.input'), 'Wann ist der Termin?');
  await context.setOffline(true);
  await app.capture('offline', t('chat.offline'));
  await context.setOffline(false);

  await app.press(t('common.moreActions'));
  await app.press(t('report.action'));
  await app.capture('report', t('report.explanation'));
  await app.press(t('common.close'));
  const documentList = await holdRequests(page, `/cases/${caseId}/document-requests`);
  await app.selectTab(t('caseScreen.tabs.documents'));
  await app.capture('documents-loading', t('documents.letter'));
  await documentList.fail();
  await app.capture('documents-error', t('common.retry'));
  await documentList.release();
  await app.press(t('common.retry'));
  await app.capture('documents', t('documents.request.requestedByFirm'));

  await app.selectTab(t('caseScreen.tabs.chat'));
  const request = { client: lawyer.client, path: { case_id: caseId } };
  await closeCase({ ...request, body: { outcome: 'settled' } });
  await app.capture('closed', t('handover.outcomes.settled.title'));
  await app.selectTab(t('caseScreen.tabs.result'));
  await app.capture('result-settled', t('result.chances'));
  await openPath(page, '/home');
  await app.capture('home-settled', t('home.finishedCases'));
});

test('documents before a handover', async ({ page, app, t }) => {
  const user = await authenticateUser();
  const { id } = await createAnalysedCase(user);
  await openAppAs(page, user, `/cases/${id}?tab=documents`);
  await app.capture('documents-empty', t('documents.emptyTitle'));

  const upload = await holdRequests(page, `/cases/${id}/attachments`);
  await app.press(t('documents.add'));
  await pickFile(page, new RegExp(t('documents.source.files')), createPdf('Vertrag.pdf'));
  await app.capture('documents-uploading', t('common.cancel'));
  await upload.release();
  await app.press(t('documents.remove', { name: 'Vertrag.pdf' }));
  await app.capture('documents-remove', t('documents.removeTitle'));
  await app.press(t('common.cancel'));
  await app.press(t('documents.page', { number: 1 }));
  await app.capture('page-viewer');
});
