import { format, getYear, isExists, parseISO } from 'date-fns';

import type { ErrorCode } from '@/locales/translateError';

import { toCalendarDate } from './calendarDate';

type DateInputResult =
  { date: string; errorCode?: undefined } | { date?: undefined; errorCode: ErrorCode };

/** Dates are `yyyy-MM-dd`. */
export interface DateInputOptions {
  today: string;
  minimumDate?: string;
  maximumDate?: string;
}

interface DateParts {
  day: string;
  month: string;
  year: string;
  separator?: string;
}

const MIN_YEAR = 1900;
/** A two-digit year at most this far ahead is in the future; any other is in the past. */
const MAX_YEARS_AHEAD = 10;

const DATE_FORMATS = [
  /^(?<year>\d{4})-(?<month>\d{1,2})-(?<day>\d{1,2})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{2}|\d{4})$/,
  /^(?<day>\d{1,2}) ?(?<separator>[.,/ -]) ?(?<month>\d{1,2}) ?[.,/ -] ?(?<year>\d+)\.?$/,
  /^(?:[a-z]+\.?,? )?(?<day>\d{1,2})\.? ?(?<month>[a-zä]{3,})\.?,? ?(?<year>\d+)\.?$/,
  /^(?:[a-z]+\.?,? )?(?<month>[a-z]{3,})\.? (?<day>\d{1,2}),? (?<year>\d{4})$/,
];

// The starts of the German and English month names.
const MONTH_PATTERNS = 'jan feb m(är|aer|ar|rz) apr ma[iy] jun jul aug sep o[ck]t nov de[cz]'
  .split(' ')
  .map((prefix) => new RegExp(`^${prefix}`));

function matchDateParts(text: string): DateParts | undefined {
  const match = DATE_FORMATS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match?.groups as DateParts | undefined;
}

function parseMonth(month: string): number {
  return Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1;
}

function parseYear(year: string, today: string): number {
  if (year.length !== 2) return Number(year);
  const latestYear = getYear(parseISO(today)) + MAX_YEARS_AHEAD;
  return latestYear - ((latestYear - Number(year)) % 100);
}

/** Reads a typed or pasted date, day first. Empty text yields the code `required`. */
export function parseDateInput(text: string, options: DateInputOptions): DateInputResult {
  const { today, minimumDate, maximumDate } = options;
  const normalizedText = text.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
  if (!normalizedText) return { errorCode: 'required' };
  const parts = matchDateParts(normalizedText);
  if (!parts) return { errorCode: 'date_incomplete' };

  const day = Number(parts.day);
  const month = parseMonth(parts.month);
  const year = parseYear(parts.year, today);
  if (month < 1 || month > 12) return { errorCode: 'date_month_invalid' };
  if (year < MIN_YEAR || parts.year.length > 4) return { errorCode: 'date_year_invalid' };
  if (!isExists(year, month - 1, day)) return { errorCode: 'date_does_not_exist' };
  // With slashes, American usage puts the month first.
  if (parts.separator === '/' && day <= 12 && day !== month) return { errorCode: 'date_ambiguous' };

  const date = toCalendarDate(new Date(year, month - 1, day));
  if (minimumDate && date < minimumDate) return { errorCode: 'date_too_old' };
  if (maximumDate && date > maximumDate) {
    return { errorCode: maximumDate === today ? 'date_in_future' : 'date_too_late' };
  }
  return { date };
}

/** Returns the text that a date field shows for a `yyyy-MM-dd` date. */
export function formatDateInput(date: string): string {
  return format(parseISO(date), 'dd.MM.yyyy');
}

/** Adds the dots while digits are typed, and turns the comma of a German number pad into a dot. */
export function insertDateSeparators(text: string, previousText: string): string {
  const isAppending = text.startsWith(previousText);
  if (!isAppending || !/^[\d.,]+$/.test(text)) return text;
  return text
    .replace(/[.,]+/g, '.')
    .replace(/^(\d{2})(\d+)$/, '$1.$2')
    .replace(/^(\d{1,2}\.\d{2})(\d+)$/, '$1.$2');
}
