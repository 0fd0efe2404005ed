import { addDays, addYears, format, parseISO } from 'date-fns';

// A calendar date is a `yyyy-MM-dd` string, so two of them compare with `<`. date-fns parses and
// formats it in the same zone, so the device's zone never shifts the day.

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarYears(date: string, yearCount: number): string {
  return toCalendarDate(addYears(parseISO(date), yearCount));
}
