import { isCaseFinished, sortCasesByUrgency } from './cases';

const buildProgress = (deadlineDate: string, claimFiledDate: string | null = null) => ({
  deadlineDate,
  claimFiledDate,
  handover: null,
});

test('running deadlines come first, then passed ones, then filed claims', () => {
  const cases = [
    buildProgress('2027-01-08', '2027-01-05'),
    buildProgress('2026-11-02'),
    buildProgress('2027-01-26'),
    buildProgress('2027-01-06'),
    buildProgress('2027-01-07'),
  ];

  const deadlineDates = sortCasesByUrgency(cases, '2027-01-07').map((item) => item.deadlineDate);

  expect(deadlineDates).toEqual([
    '2027-01-07',
    '2027-01-26',
    '2027-01-06',
    '2026-11-02',
    '2027-01-08',
  ]);
});

test.each([
  { outcome: null, successorCaseId: null, expected: false },
  { outcome: 'settled', successorCaseId: null, expected: true },
  { outcome: 'no_mandate', successorCaseId: null, expected: false },
  { outcome: 'no_mandate', successorCaseId: 'case-2', expected: true },
])(
  'outcome $outcome with successor $successorCaseId is finished: $expected',
  ({ expected, ...handover }) => {
    expect(isCaseFinished({ ...buildProgress('2027-01-26'), handover })).toBe(expected);
  },
);
