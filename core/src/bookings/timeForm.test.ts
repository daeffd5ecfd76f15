import { expect, test } from 'vitest';
import { timeFormSchema, toFormValues, toRequest } from './timeForm';

const ROME = 'Europe/Rome';
const NOW = Date.parse('2027-03-20T23:30:00Z');

async function faultsOf(change) {
  const values = { ...toFormValues('session', ROME, NOW), ...change };
  const check = timeFormSchema('session', ROME, () => NOW).validate(values, { abortEarly: false });
  return check.then(
    () => [],
    ({ inner }) => inner.map(({ path }) => path),
  );
}

test.each([
  [{}, []],
  [{ date: '2027-03-21', time: '00:31', capacity: '12' }, []],
  [{ date: '2027-03-21', time: '00:30' }, ['time']],
  [{ date: '2027-03-20' }, ['date']],
  [{ date: '2030-01-01' }, ['date']],
  [{ date: '' }, ['date']],
  [{ time: '' }, ['time']],
  [{ date: '2027-03-28', time: '02:30' }, ['time']],
  [{ durationMin: '1,5' }, ['durationMin']],
  [{ capacity: '' }, ['capacity']],
])('half an hour after midnight in Rome, %o is faulted at %o', async (change, fields) => {
  expect(await faultsOf(change)).toEqual(fields);
});

test('editing the length of a slot in the hour that comes twice leaves its start alone', () => {
  const slot = { id: 'a', startsAt: '2027-10-31T01:30:00.000Z', durationMin: 60 };
  const values = toFormValues('slot', ROME, NOW, slot);
  expect(toRequest({ ...values, durationMin: 45 }, ROME, slot)).toEqual({ startsAt: slot.startsAt, durationMin: 45 });
  expect(toRequest({ ...values, time: '10:00' }, ROME, slot).startsAt).toBe('2027-10-31T09:00:00.000Z');
});
