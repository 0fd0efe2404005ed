import { addDays, differenceInCalendarDays, format, getYear, isWeekend, parseISO } from 'date-fns';

import { toCalendarDate } from './calendarDate';

export type DeadlineStatus = 'open' | 'urgent' | 'last_day' | 'passed';

const FILING_PERIOD_DAYS = 21;
const URGENT_DAYS_LEFT = 5;

// State holidays count only at the court's seat. Ignoring them can make the deadline early, never late.
const FIXED_HOLIDAYS = ['01-01', '05-01', '10-03', '12-25', '12-26'];
const EASTER_OFFSETS = { goodFriday: -2, easterMonday: 1, ascension: 39, whitMonday: 50 };

/** Gauss's Easter formula in Lichtenberg's form, valid for every Gregorian year. */
function computeEasterSunday(year: number): Date {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarCorrection - Math.floor((8 * century + 13) / 25);
  const lunarCycleYear = year % 19;
  const fullMoonOffset = (19 * lunarCycleYear + lunarShift) % 30;
  const fullMoonCorrection = Math.floor((fullMoonOffset + Math.floor(lunarCycleYear / 11)) / 29);
  const fullMoonMarchDay = 21 + fullMoonOffset - fullMoonCorrection;
  const firstSundayMarchDay = 7 - ((year + Math.floor(year / 4) + 2 - solarCorrection) % 7);
  const easterMarchDay = fullMoonMarchDay + 7 - ((fullMoonMarchDay - firstSundayMarchDay) % 7);
  return new Date(year, 2, easterMarchDay); // A day past 31 rolls over into April.
}

function isNationwideHoliday(date: Date): boolean {
  const easterOffset = differenceInCalendarDays(date, computeEasterSunday(getYear(date)));
  return (
    FIXED_HOLIDAYS.includes(format(date, 'MM-dd')) ||
    Object.values(EASTER_OFFSETS).includes(easterOffset)
  );
}

/** Returns the last day on which a claim can be filed (§ 4 KSchG, § 222(2) ZPO). */
export function computeFilingDeadline(receivedDate: string): string {
  let deadline = addDays(parseISO(receivedDate), FILING_PERIOD_DAYS);
  while (isWeekend(deadline) || isNationwideHoliday(deadline)) deadline = addDays(deadline, 1);
  return toCalendarDate(deadline);
}

/** Returns 0 on the deadline itself and a negative number after it. */
export function countDaysLeft(deadlineDate: string, today: string): number {
  return differenceInCalendarDays(parseISO(deadlineDate), parseISO(today));
}

export function getDeadlineStatus(daysLeft: number): DeadlineStatus {
  if (daysLeft < 0) return 'passed';
  if (daysLeft === 0) return 'last_day';
  return daysLeft <= URGENT_DAYS_LEFT ? 'urgent' : 'open';
}
