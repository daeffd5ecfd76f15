/** Anything earlier is a slip in the year. */
export const EARLIEST_DAY = '2000-01-01';

/** The calendar day (`YYYY-MM-DD`) that it is in a time zone at an instant. */
export function dayIn(timeZone: string, instant: number): string {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function isDay(text: string): boolean {
  // The round trip catches a day that the month lacks, which `Date` would carry over.
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(`${text}T00:00:00Z`).toJSON()?.slice(0, 10) === text;
}
