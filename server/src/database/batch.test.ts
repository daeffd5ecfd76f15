import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batched } from './batch';

test('calls that arrive while earlier batches run share the next one, and a failed batch frees its place', async () => {
  const started = [];
  const call = batched((inputs) => new Promise((resolve, reject) => started.push({ inputs, resolve, reject })));
  const calls = [];
  for (const input of [1, 2, 3, 4, 5, 6]) {
    calls.push(call(input).catch(({ message }) => message));
    await nextTurn().then(() => nextTurn());
  }
  expect(started.map(({ inputs }) => inputs)).toEqual([[1], [2], [3]]);

  started[1].reject(new Error('lost'));
  await expect.poll(() => started[3]?.inputs).toEqual([4, 5, 6]);
  for (const { inputs, resolve } of started) resolve(inputs.map((input) => input * 10));
  expect(await Promise.all(calls)).toEqual([10, 'lost', 30, 40, 50, 60]);
});
