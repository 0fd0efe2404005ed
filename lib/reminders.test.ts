import { format } from 'date-fns';

import { type CaseDeadlines, listCaseDeadlines, planReminders } from './reminders';

const NOW = new Date(2027, 0, 7, 12);
const DEADLINES = { caseId: 'case-1', deadlineDate: '2027-01-26', stepDates: [] };
const POOLED = { outcome: null, successorCaseId: null, isSelfFilingUrged: false };
const OPEN_CASE = {
  id: 'case-1',
  status: 'analysed',
  deadlineDate: '2027-01-26',
  claimFiledDate: null,
  handover: null,
  nextSteps: [],
};

function planTimes(deadlines: CaseDeadlines[], now = NOW): string[] {
  return planReminders(deadlines, 'en', now).map(({ triggerAt }) =>
    format(triggerAt, 'yyyy-MM-dd HH:mm'),
  );
}

describe('planReminders', () => {
  test('reminds at 09:00 when 14, 7, 3 and 1 days are left', () => {
    expect(planTimes([DEADLINES])).toEqual([
      '2027-01-12 09:00',
      '2027-01-19 09:00',
      '2027-01-23 09:00',
      '2027-01-25 09:00',
    ]);
  });

  test('plans nothing in the past', () => {
    expect(planTimes([DEADLINES], new Date(2027, 0, 23, 9))).toEqual(['2027-01-25 09:00']);
  });

  test('reminds on the last day once the reminder of the day before has passed', () => {
    expect(planReminders([DEADLINES], 'en', new Date(2027, 0, 25, 10))).toMatchObject([
      { triggerAt: new Date(2027, 0, 26, 9), title: 'Your deadline is today' },
    ]);
  });

  test('keeps 09:00 across the change to summer time', () => {
    expect(planTimes([{ ...DEADLINES, deadlineDate: '2027-03-29' }]).slice(2)).toEqual([
      '2027-03-26 09:00',
      '2027-03-28 09:00',
    ]);
  });

  test.each([
    ['the day before', '2027-01-12', '2027-01-11 09:00'],
    ['its last day once the day before has passed', '2027-01-08', '2027-01-08 09:00'],
  ])('reminds of a step on %s', (_title, stepDate, expectedTime) => {
    const deadlines = { ...DEADLINES, deadlineDate: null, stepDates: [stepDate] };

    expect(planTimes([deadlines])).toEqual([expectedTime]);
  });

  test('keeps the soonest 64', () => {
    const deadlines = Array.from({ length: 20 }, (_, index) => ({
      ...DEADLINES,
      caseId: `case-${index}`,
    }));

    const times = planTimes(deadlines);

    expect(times).toHaveLength(64);
    expect(times.filter((time) => time === '2027-01-23 09:00')).toHaveLength(20);
  });

  test('writes the text in the given language and links the case', () => {
    expect(planReminders([DEADLINES], 'de', NOW)[0]).toMatchObject({
      title: 'Noch 14 Tage bis zu Ihrer Frist',
      body: 'Sie endet am Di., 26.\u00a0Januar 2027. Tippen Sie, um zu sehen, was zu tun ist.',
      href: '/cases/case-1',
    });
  });
});

describe('listCaseDeadlines', () => {
  test.each([
    ['an analysed case', {}],
    ['a pooled case', { status: 'handed_over', handover: POOLED }],
    ['no mandate', { status: 'closed', handover: { ...POOLED, outcome: 'no_mandate' } }],
  ])('includes %s', (_title, changes) => {
    expect(listCaseDeadlines([{ ...OPEN_CASE, ...changes }], [])).toEqual([DEADLINES]);
  });

  test.each([
    ['a settled case', { status: 'closed', handover: { ...POOLED, outcome: 'settled' } }],
    [
      'a case with a successor',
      { status: 'closed', handover: { ...POOLED, outcome: 'no_mandate', successorCaseId: 'b' } },
    ],
  ])('excludes %s', (_title, changes) => {
    expect(listCaseDeadlines([{ ...OPEN_CASE, ...changes }], [])).toEqual([]);
  });

  test.each([
    ['a recorded claim', { claimFiledDate: '2027-01-07' }],
    ['an acceptance', { status: 'accepted', handover: POOLED }],
  ])('%s ends the filing deadline but not an open step', (_title, changes) => {
    const nextSteps = [{ date: '2027-01-19', isDone: false }];

    expect(listCaseDeadlines([{ ...OPEN_CASE, ...changes, nextSteps }], [])).toEqual([
      { caseId: 'case-1', deadlineDate: null, stepDates: ['2027-01-19'] },
    ]);
  });

  test('skips steps that are done, undated or due after the filing deadline', () => {
    const nextSteps = [
      { date: '2027-01-08', isDone: true },
      { date: null, isDone: false },
      { date: '2027-03-01', isDone: false },
    ];

    expect(listCaseDeadlines([{ ...OPEN_CASE, nextSteps }], [])).toEqual([DEADLINES]);
  });

  test('a draft replaces the stored case of the same id', () => {
    const draft = { caseId: 'case-1', deadlineDate: '2027-01-25' };

    expect(listCaseDeadlines([OPEN_CASE], [draft])).toEqual([{ ...draft, stepDates: [] }]);
  });
});
