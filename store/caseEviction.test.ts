import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { type ChatApp, PDF_FILE, startChatApp } from '@/test/chatFixtures';
import { FakeFailure } from '@/test/fakeServer';

describe("after a lawyer's session expired", () => {
  let app: ChatApp;

  const signInAgain = () => app.signIn({ role: 'lawyer', id: 'lawyer-1' });
  const getTypedTexts = () => app.getAccountStores().composer.getState().textsByCaseId;

  beforeEach(async () => {
    app = await startChatApp({ role: 'lawyer' });
    const { composer, outbox } = app.getAccountStores();
    composer.getState().setText('case-1', 'Not sent yet');
    await outbox.getState().sendMessage({ caseId: 'case-1', body: 'Claim', file: PDF_FILE });
    app.server.closeSockets(4401);
    await waitFor(async () => expect(`${await AsyncStorage.getAllKeys()}`).not.toMatch('/cache/'));
  });

  test('the next sign-in keeps the typed text', async () => {
    app.server.on('GET /cases/case-1', () => app.caseView);

    await signInAgain();

    expect(getTypedTexts()).toEqual({ 'case-1': 'Not sent yet' });
  });

  test('the next sign-in keeps an unsent message', async () => {
    app.server.on('GET /cases/case-1', () => app.caseView);

    await signInAgain();

    const { outgoingMessages } = app.getAccountStores().outbox.getState();
    expect(outgoingMessages).toMatchObject([{ body: 'Claim' }]);
  });

  test('a restored case does not mark the list as loaded', async () => {
    app.server.on('GET /cases/case-1', () => app.caseView);

    await signInAgain();

    expect(app.getAccountStores().cases.getState()).toMatchObject({
      isLawyerCacheRestored: true,
      isListLoaded: false,
    });
  });

  test('the typed text stays while its case fails to load', async () => {
    app.server.on('GET /cases/case-1', () => new FakeFailure(503));

    await signInAgain();

    expect(getTypedTexts()).toEqual({ 'case-1': 'Not sent yet' });
  });

  test.each([403, 404])('status %i for the case deletes its unsent content', async (status) => {
    app.server.on('GET /cases/case-1', () => new FakeFailure(status));

    await signInAgain();

    expect(getTypedTexts()).toEqual({});
    expect(app.device.files.size).toBe(0);
  });
});
