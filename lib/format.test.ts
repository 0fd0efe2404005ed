import { i18n } from '@/locales';

import {
  formatDate,
  formatDaysLeft,
  formatFileSize,
  formatMoney,
  formatMoneyRange,
} from './format';

test.each([
  ['de', 'long', '26.\u00a0Januar 2027'],
  ['de', 'longWithWeekday', 'Di., 26.\u00a0Januar 2027'],
  ['de', 'shortWithWeekday', 'Di., 26.\u00a0Jan.'],
  ['de', 'short', '26.\u00a0Jan.'],
  ['en', 'long', '26\u00a0January 2027'],
  ['en', 'shortWithWeekday', 'Tue, 26\u00a0Jan'],
  ['en', 'longWithWeekday', 'Tue, 26\u00a0January 2027'],
  ['en', 'short', '26\u00a0Jan'],
] as const)('formats a date in %s as %s', (language, style, expected) => {
  expect(formatDate('2027-01-26', language, style)).toBe(expected);
});

test.each([
  [2, '2 days left'],
  [1, '1 day left'],
  [0, 'Last day'],
  [-1, 'Deadline passed'],
])('words %i days left as "%s"', (daysLeft, expected) => {
  expect(formatDaysLeft(i18n.getFixedT('en'), daysLeft)).toBe(expected);
});

test('a whole amount shows no cents', () => {
  expect(formatMoney('4200.00', 'de')).toBe('4.200\u00a0€');
});

test('an amount with cents shows two decimals', () => {
  expect(formatMoney(4200.5, 'en')).toBe('€4,200.50');
});

test.each([
  ['de', '21.000 – 42.000\u00a0€'],
  ['en', '€21,000 – €42,000'],
] as const)('formats a range in %s', (language, expected) => {
  expect(formatMoneyRange(21000, 42000, language)).toBe(expected);
});

test.each([
  [12, '1 KB'],
  [86_000, '84 KB'],
  [1_040_000, '1 MB'],
  [2_200_000, '2,1 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes, 'de')).toBe(expected);
});
