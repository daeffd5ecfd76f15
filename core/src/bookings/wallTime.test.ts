import { expect, test } from 'vitest';
import { instantOf, wallTimeOf } from './wallTime';

test.each([
  ['2027-01-15', '00:00', 'Europe/Rome', '2027-01-14T23:00Z'],
  ['2027-03-28', '01:59', 'Europe/Rome', '2027-03-28T00:59Z'],
  ['2027-03-28', '03:00', 'Europe/Rome', '2027-03-28T01:00Z'],
  ['2027-10-31', '02:30', 'Europe/Rome', '2027-10-31T00:30Z'],
  ['2027-10-31', '03:00', 'Europe/Rome', '2027-10-31T02:00Z'],
  ['2027-07-01', '09:00', 'Asia/Kathmandu', '2027-07-01T03:15Z'],
])('%s %s in %s is %s', (date, time, timeZone, instant) => {
  expect(instantOf({ date, time }, timeZone)).toBe(Date.parse(instant));
  expect(wallTimeOf(instant, timeZone)).toEqual({ date, time });
});

test.each([
  ['2027-03-28', '02:30'],
  ['2027-02-30', '10:00'],
  ['0002-01-01', '10:00'],
  ['2027-03-01', ''],
])('%s %s is no time in Rome', (date, time) => {
  expect(instantOf({ date, time }, 'Europe/Rome')).toBeNull();
});

test.each(['Europe/Rome', 'America/Santiago', 'Australia/Lord_Howe'])(
  'every hour of a year in %s reads back',
  (timeZone) => {
    for (let instant = Date.UTC(2027, 0); instant < Date.UTC(2028, 0); instant += 3_600_000) {
      const early = instant - (instantOf(wallTimeOf(instant, timeZone), timeZone) ?? NaN);
      // A time that comes twice reads as the first.
      if (early !== 0) expect(wallTimeOf(instant - early, timeZone)).toEqual(wallTimeOf(instant, timeZone));
      if (early < 0) expect.fail(`${new Date(instant).toISOString()} read as its second coming`);
    }
  },
);
