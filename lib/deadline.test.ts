import { readFileSync } from 'node:fs';

import { computeFilingDeadline, countDaysLeft, getDeadlineStatus } from './deadline';

interface Vector {
  rule: string;
  description: string;
  input: { received_date: string; today: string };
  expected: object;
}

const vectorsPath = `${__dirname}/../server/tests/fixtures/rule-vectors.json`;
const vectors: Vector[] = JSON.parse(readFileSync(vectorsPath, 'utf8')).vectors;

test.each(vectors.filter(({ rule }) => rule === 'filing_deadline'))(
  'agrees with the server: $description',
  ({ input, expected }) => {
    const deadlineDate = computeFilingDeadline(input.received_date);
    const daysLeft = countDaysLeft(deadlineDate, input.today);

    expect(expected).toMatchObject({
      deadline_date: deadlineDate,
      days_left: daysLeft,
      deadline_status: getDeadlineStatus(daysLeft),
    });
  },
);

test.each([
  ['2008-02-29', '2008-03-25'], // Easter on 23 March
  ['2038-04-02', '2038-04-27'], // The latest possible Easter, 25 April
  ['2049-03-26', '2049-04-20'], // One of the exceptions to Gauss's original formula
])('a deadline on Good Friday moves past Easter Monday (received %s)', (received, expected) => {
  expect(computeFilingDeadline(received)).toBe(expected);
});
