export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

export const NO_TESTS: Tally = { passed: 0, failed: 0, skipped: 0 };

/** Vitest writes its JSON report in Jest's format. */
export function readJestReport(json: string): Tally {
  const report: Record<'numPassedTests' | 'numFailedTests' | 'numTotalTests', number> = JSON.parse(json);
  const { numPassedTests: passed, numFailedTests: failed, numTotalTests: total } = report;
  return { passed, failed, skipped: total - passed - failed };
}

export function readPlaywrightReport(json: string): Tally {
  const { stats }: { stats: Record<'expected' | 'unexpected' | 'flaky' | 'skipped', number> } = JSON.parse(json);
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped };
}

/** A runner that crashed, or ran no test, counts as one failure even when its report lists none. */
export function settle(reported: Tally, exitedWell: boolean): Tally {
  return exitedWell && reported.passed > 0 ? reported : { ...reported, failed: Math.max(1, reported.failed) };
}

export function sum(tallies: Tally[]): Tally {
  const total = (key: keyof Tally): number => tallies.reduce((count, tally) => count + tally[key], 0);
  return { passed: total('passed'), failed: total('failed'), skipped: total('skipped') };
}

export function describeTally({ passed, failed, skipped }: Tally): string {
  return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`;
}
