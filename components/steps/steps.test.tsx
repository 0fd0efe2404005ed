import { screen } from 'expo-router/testing-library';

import type { CaseView } from '@/api/generated';
import { createDraft } from '@/store/drafts/draft';
import { buildAnalysedCase, buildHandover } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { buildStep } from '@/test/filingFixtures';
import { pressButton } from '@/test/userActions';

import { DraftSteps } from './DraftSteps';

const LATE_STEP = buildStep({
  code: 'unemployment_registration',
  title: 'Register as unemployed',
  date: '2027-03-01',
});

async function openScreen(url: string, changes: Partial<CaseView> = {}) {
  const caseView = buildAnalysedCase({ nextSteps: [buildStep(), LATE_STEP], ...changes });
  const app = await startAppWithCases([caseView]);
  return { app, caseView, view: await renderCaseScreens(app, url) };
}

const queryOffer = () => screen.queryByRole('button', { name: 'File the claim yourself' });

test('a step says what to do, why, and its legal reference', async () => {
  await openScreen('/home');

  await pressButton(/^Report your pregnancy/);

  expect(screen.getByText('Tell your employer in writing.')).toBeOnTheScreen();
  expect(screen.getByText('Otherwise you can lose your protection.')).toBeOnTheScreen();
  expect(screen.getByText('§ 17 Abs. 1 MuSchG')).toBeOnTheScreen();
});

test('a cached step whose date has passed reads "Overdue: do it now anyway"', async () => {
  await openScreen('/home', { nextSteps: [buildStep({ date: '2027-01-06' })] });

  expect(screen.getByText('Overdue: do it now anyway')).toBeOnTheScreen();
});

test('a step can be marked as done', async () => {
  const { app, caseView } = await openScreen('/home');
  app.server.on('PUT /cases/case-1/steps/pregnancy_notice', ({ body }) => ({
    ...caseView,
    nextSteps: [buildStep(body)],
  }));

  await pressButton(/^Report your pregnancy/);
  await pressButton('Mark as done');

  expect(
    screen.getByRole('button', { name: 'Report your pregnancy, Completed' }),
  ).toBeOnTheScreen();
});

test('a done mark that fails is reported', async () => {
  await openScreen('/home');

  await pressButton(/^Report your pregnancy/);
  await pressButton('Mark as done');

  expect(screen.getByRole('alert')).toHaveTextContent(/connection/);
});

test('Result keeps later steps one tap away', async () => {
  await openScreen('/cases/case-1');
  expect(screen.queryByText('Register as unemployed')).toBeNull();

  await pressButton('Show 2 more steps');

  expect(screen.getByText('Register as unemployed')).toBeOnTheScreen();
});

test('the calendar entry holds the deadline and nothing personal', async () => {
  const { app } = await openScreen('/home');

  await pressButton(/^Add deadline to calendar/);

  expect(app.adapters.calendar.openEventDialog).toHaveBeenCalledWith({
    title: 'Last day of the deadline',
    notes: 'What counts is arrival by midnight German time, not posting. The app has the details.',
    date: '2027-01-26',
  });
});

test('a draft shows the steps that hold for everyone', async () => {
  const app = await startAppWithCases([]);

  app.render(<DraftSteps draft={createDraft('draft-1', undefined)} />);

  expect(screen.getByText('Register as job-seeking')).toBeOnTheScreen();
  expect(screen.getByText('Sign nothing')).toBeOnTheScreen();
});

test.each(['/home', '/cases/case-1', '/cases/case-1?tab=chat'])(
  '%s offers self-filing when the server urges it',
  async (url) => {
    const handover = buildHandover({ isSelfFilingUrged: true });

    await openScreen(url, { status: 'handed_over', handover });

    expect(queryOffer()).toBeOnTheScreen();
  },
);

test('a passed deadline is not presented as one to keep', async () => {
  await openScreen('/home', {
    status: 'handed_over',
    handover: buildHandover(),
    deadlineDate: '2027-01-06',
  });

  expect(screen.getByText('The court can admit a late claim')).toBeOnTheScreen();
});

test('the last day advises against the post', async () => {
  await openScreen('/home', { deadlineDate: '2027-01-07' });

  expect(screen.getByText(/The post is too slow now/)).toBeOnTheScreen();
});

test('five days left offer self-filing without a handover', async () => {
  await openScreen('/home', { deadlineDate: '2027-01-12' });

  expect(queryOffer()).toBeOnTheScreen();
});

test.each<[string, Partial<CaseView>]>([
  ['six days left', { deadlineDate: '2027-01-13' }],
  ['a recorded claim', { claimFiledDate: '2027-01-06' }],
  ['an accepted case', { status: 'accepted', handover: buildHandover() }],
])('self-filing is not urged with %s', async (_title, changes) => {
  await openScreen('/home', { deadlineDate: '2027-01-12', ...changes });

  expect(queryOffer()).toBeNull();
});
