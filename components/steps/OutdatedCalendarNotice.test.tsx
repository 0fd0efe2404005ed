import { act, screen } from 'expo-router/testing-library';

import type { CaseView } from '@/api/generated';
import { toAnswerValues } from '@/lib/answers';
import { buildAnalysedCase } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { ANSWERS } from '@/test/draftFixtures';
import type { TestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

const SCREEN_URLS = ['/home', '/cases/case-1'];
const WARNING = /may still show 26 January 2027\. The deadline is now 25 January 2027\./;

let app: TestApp;

const addEntry = () => pressButton(/^Add deadline to calendar/);
const queryNotice = () => screen.queryByText('Your deadline has changed');

describe('a case with the deadline 26 January', () => {
  const caseView = buildAnalysedCase({ nextSteps: [] });

  async function openCase(url = '/cases/case-1') {
    app = await startAppWithCases([caseView]);
    await renderCaseScreens(app, url);
  }

  function changeCase(changes: Partial<CaseView>) {
    const { storeCase } = app.getAccountStores().cases.getState();
    act(() => storeCase({ ...caseView, ...changes }));
  }

  async function openCaseWithOutdatedEntry(url?: string) {
    await openCase(url);
    await addEntry();
    changeCase({ deadlineDate: '2027-01-25' });
  }

  test.each(SCREEN_URLS)('%s names the old and the corrected deadline', async (url) => {
    await openCaseWithOutdatedEntry(url);

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('an entry with the current deadline causes no notice', async () => {
    await openCase();

    await addEntry();

    expect(queryNotice()).toBeNull();
  });

  test.each(['cancelled', 'denied'] as const)('a %s dialog causes no notice', async (result) => {
    await openCase();
    jest.mocked(app.adapters.calendar.openEventDialog).mockResolvedValue(result);
    await addEntry();

    changeCase({ deadlineDate: '2027-01-25' });

    expect(queryNotice()).toBeNull();
  });

  test.each<[string, Partial<CaseView>]>([
    ['a filed claim', { deadlineDate: '2027-01-25', claimFiledDate: '2027-01-06' }],
    ['a passed deadline', { deadlineDate: '2027-01-06' }],
    ['a reverted correction', { deadlineDate: '2027-01-26' }],
  ])('%s ends the notice', async (_title, changes) => {
    await openCaseWithOutdatedEntry();

    changeCase(changes);

    expect(queryNotice()).toBeNull();
  });

  test('the notice opens the dialog with the corrected deadline', async () => {
    await openCaseWithOutdatedEntry();

    await pressButton('Add the new deadline');

    expect(app.adapters.calendar.openEventDialog).toHaveBeenLastCalledWith(
      expect.objectContaining({ date: '2027-01-25' }),
    );
  });

  test('the notice stays after the new entry, since the old one remains', async () => {
    await openCaseWithOutdatedEntry();

    await pressButton('Add the new deadline');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('the notice names each outdated entry', async () => {
    await openCaseWithOutdatedEntry();
    await pressButton('Add the new deadline');

    changeCase({ deadlineDate: '2027-01-22' });

    expect(screen.getByText(/show 26 January 2027 or 25 January 2027\./)).toBeOnTheScreen();
  });

  test('the notice can be dismissed', async () => {
    await openCaseWithOutdatedEntry();

    await pressButton('My calendar is correct');

    expect(queryNotice()).toBeNull();
  });

  test('a correction after a dismissal is reported again', async () => {
    await openCaseWithOutdatedEntry();
    await pressButton('My calendar is correct');

    changeCase({ deadlineDate: '2027-01-22' });

    expect(screen.getByText(/show 25 January 2027\. .* now 22 January 2027/)).toBeOnTheScreen();
  });
});

describe('a draft with the deadline 26 January', () => {
  function saveReceivedDate(receivedDate: string) {
    const { saveValues } = app.getAccountStores().drafts.getState();
    return act(() => saveValues('case-1', toAnswerValues({ ...ANSWERS, receivedDate }, 'en')));
  }

  async function openDraftWithEntry(url: string) {
    app = await startAppWithCases([]);
    await saveReceivedDate('2027-01-05');
    await renderCaseScreens(app, url);
    await addEntry();
  }

  test.each(SCREEN_URLS)('%s names the old and the corrected deadline', async (url) => {
    await openDraftWithEntry(url);

    await saveReceivedDate('2027-01-04');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('a passed deadline causes no notice', async () => {
    await openDraftWithEntry('/cases/case-1');

    await saveReceivedDate('2026-12-01');

    expect(queryNotice()).toBeNull();
  });
});
