import { millisecondsInDay } from 'date-fns/constants';
import type { Instant } from './rules';

/** What a calendar and a clock on the school's wall show. */
export interface WallTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

const FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};
const formats = new Map<string, Intl.DateTimeFormat>();

export function wallTimeOf(instant: Instant, timeZone: string): WallTime {
  // @date-fns/tz reads zone offsets from an Intl option that needs a polyfill on Hermes; plain fields need none.
  const format = formats.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { ...FIELDS, timeZone });
  formats.set(timeZone, format);
  const [day, month, year, hour, minute] = format.format(new Date(instant)).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function readAsUtc({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Null for a time that does not exist, as when the clocks go forward. One that comes twice means the first. */
export function instantOf(wall: WallTime, timeZone: string): number | null {
  const typed = readAsUtc(wall);
  if (Number.isNaN(typed)) return null;
  for (const nearby of [typed - millisecondsInDay, typed + millisecondsInDay]) {
    const instant = typed - (readAsUtc(wallTimeOf(nearby, timeZone)) - nearby);
    if (!Number.isNaN(instant) && isSameWallTime(wallTimeOf(instant, timeZone), wall)) return instant;
  }
  return null;
}

export function isSameWallTime(a: WallTime, b: WallTime): boolean {
  return a.date === b.date && a.time === b.time;
}
