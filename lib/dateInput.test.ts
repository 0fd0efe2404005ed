import { insertDateSeparators, parseDateInput } from './dateInput';

const today = '2027-01-10';

test.each([
  '01.03.2017',
  '1.3.17',
  '1,3,17',
  ' 1. 3. 2017\n',
  '01-03-2017',
  '01032017',
  '010317',
  '2017-03-01',
  '1. März 2017',
  '1. Ma\u0308rz 2017',
  'Mittwoch, 1. März 2017',
  '1 March 2017',
  'March 1, 2017',
])('reads %p as 1 March 2017', (text) => {
  expect(parseDateInput(text, { today })).toEqual({ date: '2017-03-01' });
});

test.each([
  ['1.3.98', '1998-03-01'],
  ['1.3.75', '1975-03-01'],
  ['28.2.28', '2028-02-28'],
])('completes the two-digit year of %s', (text, date) => {
  expect(parseDateInput(text, { today })).toEqual({ date });
});

test('reads slashes where only the first number can be the day', () => {
  expect(parseDateInput('25/03/2017', { today })).toEqual({ date: '2017-03-25' });
});

test.each([
  ['  ', 'required'],
  ['01.03', 'date_incomplete'],
  ['gestern', 'date_incomplete'],
  ['03.25.2017', 'date_month_invalid'],
  ['01.00.2017', 'date_month_invalid'],
  ['01.03.201', 'date_year_invalid'],
  ['01.03.20177', 'date_year_invalid'],
  ['29.02.2027', 'date_does_not_exist'],
  ['00.02.2027', 'date_does_not_exist'],
  ['01/03/2017', 'date_ambiguous'],
])('names the cause for %p', (text, errorCode) => {
  expect(parseDateInput(text, { today })).toEqual({ errorCode });
});

test.each([
  ['09.01.2026', { errorCode: 'date_too_old' }],
  ['10.01.2026', { date: '2026-01-10' }],
  ['10.01.2027', { date: '2027-01-10' }],
  ['11.01.2027', { errorCode: 'date_in_future' }],
])('checks %s against an inclusive range', (text, expected) => {
  const options = { today, minimumDate: '2026-01-10', maximumDate: today };

  expect(parseDateInput(text, options)).toEqual(expected);
});

describe('insertDateSeparators', () => {
  test.each([
    ['01032017', '01.03.2017'],
    ['01.03.2017', '01.03.2017'],
    ['1,3,17', '1.3.17'],
  ])('turns the keystrokes %s into %s', (keystrokes, expected) => {
    const text = [...keystrokes].reduce(
      (previousText, key) => insertDateSeparators(previousText + key, previousText),
      '',
    );

    expect(text).toBe(expected);
  });

  test('leaves an edit in the middle as it is', () => {
    expect(insertDateSeparators('01.032017', '01.03.2017')).toBe('01.032017');
  });
});
