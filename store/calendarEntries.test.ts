import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { toAnswerValues } from '@/lib/answers';
import { buildAnalysedCase, buildHandover } from '@/test/caseFixtures';
import { startAppWithCases } from '@/test/caseScreens';
import { ANSWERS, PHOTO } from '@/test/draftFixtures';
import { serveCase } from '@/test/fakeCaseServer';
import type { TestApp } from '@/test/testApp';

let app: TestApp;

const getEntries = () => app.getAccountStores().calendarEntries.getState();
const getCases = () => app.getAccountStores().cases.getState();
const getDrafts = () => app.getAccountStores().drafts.getState();

describe('the recorded date of a case', () => {
  const caseView = buildAnalysedCase();

  beforeEach(async () => {
    app = await startAppWithCases([caseView]);
    await getEntries().recordEntry('case-1', '2027-01-26');
  });

  test('is kept after a restart', async () => {
    await app.restart();

    expect(getEntries().datesByCaseId).toEqual({ 'case-1': ['2027-01-26'] });
  });

  test('is stored once when it is recorded twice', async () => {
    await getEntries().recordEntry('case-1', '2027-01-26');

    expect(getEntries().datesByCaseId).toEqual({ 'case-1': ['2027-01-26'] });
  });

  test('is copied to the successor case', () => {
    const handover = buildHandover({ outcome: 'no_mandate', successorCaseId: 'case-2' });

    getCases().storeCase({ ...caseView, handover });
    getCases().storeCase({ ...caseView, id: 'case-2' });

    expect(getEntries().datesByCaseId).toEqual({
      'case-1': ['2027-01-26'],
      'case-2': ['2027-01-26'],
    });
  });

  test('is not copied again after the successor has dismissed it', async () => {
    const handover = buildHandover({ outcome: 'no_mandate', successorCaseId: 'case-2' });
    getCases().storeCase({ ...caseView, handover });
    getCases().storeCase({ ...caseView, id: 'case-2' });
    await getEntries().dismissOutdatedEntries('case-2', '2027-01-25');

    getCases().storeCase({ ...caseView, handover });

    expect(getEntries().datesByCaseId['case-2']).toEqual(['2027-01-25']);
  });

  test('is deleted with the case', () => {
    getCases().removeCase('case-1');

    expect(getEntries().datesByCaseId).toEqual({});
  });

  test('is deleted at sign-out', async () => {
    await app.stores.session.getState().signOut();

    expect(await AsyncStorage.getItem('accounts/account-1/calendarEntries')).toBeNull();
  });
});

describe('the recorded date of a draft', () => {
  beforeEach(async () => {
    app = await startAppWithCases([]);
    serveCase(app);
    await getDrafts().addPage('case-1', PHOTO);
    await getDrafts().saveValues('case-1', toAnswerValues(ANSWERS, 'en'));
    await getEntries().recordEntry('case-1', '2025-03-26');
  });

  test('is kept after a restart, although the case list lacks its id', async () => {
    await app.restart();
    await getCases().loadCases();

    expect(getEntries().datesByCaseId).toEqual({ 'case-1': ['2025-03-26'] });
  });

  test('is kept when the draft becomes a case', async () => {
    await getDrafts().submitDraft('case-1', ANSWERS);
    await waitFor(() => expect(getDrafts().draftsById).toEqual({}));

    expect(getEntries().datesByCaseId).toEqual({ 'case-1': ['2025-03-26'] });
  });

  test('is deleted when the draft is discarded', async () => {
    await getDrafts().discardDraft('case-1');

    expect(getEntries().datesByCaseId).toEqual({});
  });
});
