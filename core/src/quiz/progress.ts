import type { Attempt } from './attempt';
import { isWrong, markAnswers } from './grading';

/**
 * What is known of one question that a student has met. Stamps are epoch milliseconds, 0 for never.
 * Every field only grows, so copies merge to the same value in any order and any number of times.
 */
export type Progress = readonly [questionId: string, wrongCount: number, lastWrongAt: number, lastCorrectAt: number];

/** Progress on a question that has been wrong at least once, as the API carries it. */
export interface ErrorRecord {
  questionId: string;
  wrongCount: number;
  lastWrongAt: string;
  lastCorrectAt: string | null;
  cleared: boolean;
}

export function mergeProgress(known: Progress | undefined, other: Progress): Progress {
  if (!known) return other;
  return [known[0], Math.max(known[1], other[1]), Math.max(known[2], other[2]), Math.max(known[3], other[3])];
}

export function wasEverWrong(progress: Progress): boolean {
  return progress[1] > 0;
}

export function isPendingError(progress: Progress): boolean {
  return wasEverWrong(progress) && progress[3] <= progress[2];
}

/** The progress that finishing an attempt on this device gives. Stamps pass every known one, whatever the clock says. */
export function progressAfter(attempt: Attempt, known: ReadonlyMap<string, Progress>): Progress[] {
  const finishedAt = Date.parse(attempt.finishedAt);
  return markAnswers(attempt).map((answer) => {
    const { questionId } = answer;
    const [, wrongCount, lastWrongAt, lastCorrectAt] = known.get(questionId) ?? [questionId, 0, 0, 0];
    const stamp = Math.max(finishedAt, lastWrongAt + 1, lastCorrectAt + 1);
    if (isWrong(answer)) return [questionId, wrongCount + 1, stamp, lastCorrectAt];
    // With no error there is no record to send, so the stamp must be one that other devices can read off the attempt.
    return [questionId, wrongCount, lastWrongAt, wrongCount > 0 ? stamp : Math.max(finishedAt, lastCorrectAt)];
  });
}

/** What an attempt proves without its device's records: when each question was answered, and how. */
export function progressShownBy(attempt: Attempt): Progress[] {
  return progressAfter(attempt, new Map());
}

export function toErrorRecord(progress: Progress): ErrorRecord {
  const [questionId, wrongCount, lastWrongAt, lastCorrectAt] = progress;
  return {
    questionId,
    wrongCount,
    lastWrongAt: new Date(lastWrongAt).toISOString(),
    lastCorrectAt: lastCorrectAt > 0 ? new Date(lastCorrectAt).toISOString() : null,
    cleared: !isPendingError(progress),
  };
}

export function fromErrorRecord(record: Omit<ErrorRecord, 'cleared'>): Progress {
  const { questionId, wrongCount, lastWrongAt, lastCorrectAt } = record;
  return [questionId, wrongCount, Date.parse(lastWrongAt), lastCorrectAt ? Date.parse(lastCorrectAt) : 0];
}
