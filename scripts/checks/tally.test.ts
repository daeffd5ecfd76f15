import { expect, test } from 'vitest';
import { describeTally, NO_TESTS, readJestReport, readPlaywrightReport, settle, sum } from './tally';

test('adds the reports of different runners into one closing line', () => {
  const jest = readJestReport('{"numPassedTests":5,"numFailedTests":1,"numTotalTests":8}');
  const playwright = readPlaywrightReport('{"stats":{"expected":3,"unexpected":1,"flaky":1,"skipped":0}}');
  expect(describeTally(sum([jest, playwright]))).toBe('8 passed, 3 failed, 2 skipped');
  expect(describeTally(playwright)).toBe('3 passed, 2 failed');
});

test('a runner that crashes or runs nothing is a failure', () => {
  const clean = { passed: 4, failed: 0, skipped: 0 };
  expect(settle(clean, true)).toEqual(clean);
  expect(settle(clean, false).failed).toBe(1);
  expect(settle({ ...clean, failed: 3 }, false).failed).toBe(3);
  expect(settle(NO_TESTS, true).failed).toBe(1);
});
