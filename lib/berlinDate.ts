const berlinFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Berlin',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the calendar date (`yyyy-MM-dd`) in Europe/Berlin, whatever the device's time zone. */
export function getBerlinDate(instant: Date): string {
  const [month, day, year] = berlinFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}
