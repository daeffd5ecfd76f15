import type { Translator } from './translator';

/** A calendar day (`YYYY-MM-DD`) in words. It is no instant, so the device's time zone must not move it. */
export function describeDay(day: string, t: Translator, dateStyle: 'medium' | 'long' | 'full' = 'long'): string {
  return t.dateTime(`${day}T00:00:00Z`, { dateStyle, timeZone: 'UTC' });
}
