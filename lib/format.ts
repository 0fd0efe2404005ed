import { format, parseISO } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

import type { Language } from '@/locales';

const DATE_LOCALES = { de, en: enGB };
const NUMBER_LOCALES = { de: 'de-DE', en: 'en-GB' };
const BYTES_PER_KILOBYTE = 1024;

// A no-break space keeps the day and the month on one line.
const DATE_PATTERNS = {
  /** 26. Januar 2027 */
  long: { de: 'd.\u00A0MMMM yyyy', en: 'd\u00A0MMMM yyyy' },
  /** Di., 26. Januar 2027 */
  longWithWeekday: { de: 'EEE, d.\u00A0MMMM yyyy', en: 'EEE, d\u00A0MMMM yyyy' },
  /** 26. Jan. */
  short: { de: 'd.\u00A0MMM', en: 'd\u00A0MMM' },
  /** Di., 26. Jan. */
  shortWithWeekday: { de: 'EEE, d.\u00A0MMM', en: 'EEE, d\u00A0MMM' },
  /** Dienstag */
  weekdayName: { de: 'EEEE', en: 'EEEE' },
};

/** Formats a `yyyy-MM-dd` date as that same day, or a timestamp as its day in the device's zone. */
export function formatDate(
  value: string,
  language: Language,
  style: keyof typeof DATE_PATTERNS = 'long',
): string {
  return format(parseISO(value), DATE_PATTERNS[style][language], {
    locale: DATE_LOCALES[language],
  });
}

/** Formats a timestamp as 24-hour time in the device's zone. */
export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'HH:mm');
}

/** Returns "3 days left", "Last day" or "Deadline passed". */
export function formatDaysLeft(t: TFunction, daysLeft: number): string {
  if (daysLeft < 0) return t('deadline.passed');
  return daysLeft === 0 ? t('deadline.lastDay') : t('deadline.daysLeft', { count: daysLeft });
}

export function formatNumber(value: number, language: Language, maximumFractionDigits = 0): string {
  return new Intl.NumberFormat(NUMBER_LOCALES[language], { maximumFractionDigits }).format(value);
}

/** Formats euros, given as a number or the API's decimal string. Whole amounts show no cents. */
export function formatMoney(amount: number | string, language: Language): string {
  const fractionDigits = Number.isInteger(Number(amount)) ? 0 : 2;
  return new Intl.NumberFormat(NUMBER_LOCALES[language], {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(Number(amount));
}

/** Returns "21.000 – 42.000 €" or "€21,000 – €42,000". */
export function formatMoneyRange(
  minimum: number | string,
  maximum: number | string,
  language: Language,
): string {
  const start = formatMoney(minimum, language).replace(/\s€$/, '');
  return `${start} – ${formatMoney(maximum, language)}`;
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return `${formatNumber(kilobytes, language)} KB`;
  return `${formatNumber(kilobytes / BYTES_PER_KILOBYTE, language, 1)} MB`;
}
