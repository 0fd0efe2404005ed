import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { serveCase } from '@/test/fakeCaseServer';
import { startTestApp, type TestApp } from '@/test/testApp';

// These literals are what released apps have stored. Never edit one: when a test fails, raise the
// store's `version` and add a `migrate`, since the server has no copy of this data.

const DRAFTS_V1 = {
  draftsById: {
    'case-1': {
      id: 'case-1',
      pages: [{ kind: 'image', id: 'page-1', mimeType: 'image/jpeg', width: 1800, height: 2400 }],
      values: {
        receivedDate: '05.03.2025',
        employerName: '',
        employmentStart: '',
        employerSize: 'over_20',
        worksCouncil: 'yes',
        signerIsPrincipal: 'no',
        monthlyGross: '',
        age: '',
        specialProtections: [],
        hasSpecialProtectionConsent: false,
        hasLegalInsurance: null,
      },
      deadlineDate: '2025-03-26',
      mayExistOnServer: false,
      status: {
        kind: 'submitted',
        requestId: 'request-1',
        answers: {
          receivedDate: '2025-03-05',
          employerName: null,
          employmentStart: null,
          employerSize: 'over_20',
          worksCouncil: 'yes',
          signerIsPrincipal: 'no',
          monthlyGross: null,
          age: null,
          specialProtections: [],
          hasSpecialProtectionConsent: false,
          hasLegalInsurance: 'unknown',
        },
      },
    },
  },
};

const OUTGOING_MESSAGE_V1 = {
  id: 'message-1',
  caseId: 'case-1',
  body: 'My contract',
  file: { name: 'Vertrag.pdf', mimeType: 'application/pdf' },
  isFileUploaded: false,
};

const HANDOVER_TEXTS_V1 = { name: 'Jana Beispiel', postcode: '20257', phone: '', note: 'Urgent' };

const FIRM_CASES_V1 = {
  cachedOpenCases: [{ id: 'case-1', clientName: 'Jana Beispiel' }],
  seenDeletionTime: '2027-01-06T12:00:00Z',
};

const writeVersion1 = (name: string, state: object) =>
  AsyncStorage.setItem(`accounts/account-1/${name}`, JSON.stringify({ version: 1, state }));

test('a draft of version 1 is uploaded and analysed', async () => {
  const app = await startTestApp();
  const backend = serveCase(app);
  await writeVersion1('drafts', DRAFTS_V1);
  app.device.files.set('accounts/account-1/drafts/case-1/page-1.jpg', 'file:///page.jpg');

  await app.signIn();

  await waitFor(() => expect(backend.startedRequestIds).toEqual(['request-1']));
  expect(backend.storedCase).toMatchObject({ worksCouncil: 'yes', pages: [{ id: 'page-1' }] });
});

test.each([
  ['composer', 'chat-composer', { textsByCaseId: { 'case-1': 'Not sent yet' } }],
  ['outbox', 'chat-outbox', { outgoingMessages: [OUTGOING_MESSAGE_V1] }],
  ['handover', 'handover', { textsByCaseId: { 'case-1': HANDOVER_TEXTS_V1 } }],
  ['filing', 'filing', { editsByCaseId: { 'case-1': { employeeStreet: 'Hafenweg 1' } } }],
  ['calendarEntries', 'calendarEntries', { datesByCaseId: { 'case-1': ['2025-03-26'] } }],
  ['appLock', 'appLock', { isEnabled: true }],
  ['reminders', 'reminders', { isEnabled: false, isPromptAnswered: true }],
] as const)('the %s store opens version 1', async (storeName, storageName, state) => {
  const app = await startTestApp();
  await writeVersion1(storageName, state);

  await app.signIn();

  expect(app.getAccountStores()[storeName].getState()).toMatchObject(state);
});

test('a cached case of version 1 has no corrected answers', async () => {
  const app = await startTestApp();
  await writeVersion1('cache/cases', { casesById: { a: { id: 'a' } }, isListLoaded: false });

  await app.signIn({ role: 'lawyer' });

  expect(app.getAccountStores().cases.getState().casesById).toEqual({
    a: { id: 'a', correctedAnswerNames: [] },
  });
});

test.each(['employee', 'lawyer'] as const)(
  'the cached cases of version 2 open for the role %s',
  async (role) => {
    const app = await startTestApp();
    const state = {
      casesById: { a: { id: 'a', correctedAnswerNames: ['age'] } },
      isListLoaded: true,
    };
    await AsyncStorage.setItem(
      'accounts/account-1/cache/cases',
      JSON.stringify({ version: 2, state }),
    );

    await app.signIn({ role });

    expect(app.getAccountStores().cases.getState()).toMatchObject(state);
  },
);

describe("a firm's cases of version 1, without a server", () => {
  let app: TestApp;

  const getFirmCases = () => app.getAccountStores().firmCases.getState();

  beforeEach(async () => {
    app = await startTestApp();
    await writeVersion1('firmCases', FIRM_CASES_V1);
    await app.signIn({ role: 'lawyer' });
  });

  test('keep the time of the last seen deletion', () => {
    expect(getFirmCases().seenDeletionTime).toBe('2027-01-06T12:00:00Z');
  });

  test('are listed, also after a restart', async () => {
    await app.restart();

    expect(getFirmCases().openList.getState().items).toEqual(FIRM_CASES_V1.cachedOpenCases);
  });

  test('leave the phone when the session expires', async () => {
    app.server.closeSockets(4401);

    await waitFor(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(JSON.stringify(entries)).not.toContain('Jana Beispiel');
    });
  });
});
