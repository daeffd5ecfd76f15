import type { Translator } from './translator';

export interface Outcome {
  label: string;
  tone: 'success' | 'danger' | 'primary';
}

/** "fail, 4 errors", or just the count where there is no pass mark. */
export function describeOutcome(passed: boolean | null, count: number, t: Translator): Outcome {
  const errors = t('common.errors', { count });
  if (passed === null) return { label: errors, tone: 'primary' };
  return { label: t(passed ? 'outcome.pass' : 'outcome.fail', { errors }), tone: passed ? 'success' : 'danger' };
}
