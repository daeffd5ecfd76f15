import type { QuestionIndex } from '../bank/QuestionIndex';
import { inChunksOf } from '../collections';
import type { AttemptSummary } from './History';

export interface TopicErrors {
  topicId: string;
  errors: number;
}

export interface SimulationTally {
  taken: number;
  passed: number;
  meanErrors: number | null;
}

/** Oldest first. Attempts on the sample count only while the sample is the bank. */
export function countedAttempts(attempts: Iterable<AttemptSummary>, bankIsSample: boolean): AttemptSummary[] {
  return [...attempts]
    .filter(({ sample }) => sample === bankIsSample)
    .sort((a, b) => a.finishedAt - b.finishedAt || (a.id < b.id ? -1 : 1));
}

function meanErrors(attempts: readonly AttemptSummary[]): number {
  return attempts.reduce((sum, { wrongIds }) => sum + wrongIds.length, 0) / attempts.length;
}

export function tallySimulations(attempts: readonly AttemptSummary[]): SimulationTally {
  const simulations = attempts.filter(({ mode }) => mode === 'simulation');
  return {
    taken: simulations.length,
    passed: simulations.filter(({ passed }) => passed).length,
    meanErrors: simulations.length > 0 ? meanErrors(simulations) : null,
  };
}

/** Every wrong answer counts, cleared or not. The hardest topic comes first. */
export function errorsByTopic(attempts: readonly AttemptSummary[], index: QuestionIndex): TopicErrors[] {
  const counts = new Map<string, number>();
  for (const { wrongIds } of attempts) {
    for (const questionId of wrongIds) {
      const topicId = index.get(questionId)?.topicId;
      if (topicId) counts.set(topicId, (counts.get(topicId) ?? 0) + 1);
    }
  }
  return Array.from(counts, ([topicId, errors]) => ({ topicId, errors })).sort(
    (a, b) => b.errors - a.errors || (a.topicId < b.topicId ? -1 : 1),
  );
}

/** Errors per attempt; past `maxPoints`, the mean of each run of neighbouring attempts. */
export function errorLine(attempts: readonly AttemptSummary[], maxPoints: number): { run: number; points: number[] } {
  const run = Math.max(1, Math.ceil(attempts.length / maxPoints));
  return { run, points: inChunksOf(run, attempts).map(meanErrors) };
}
