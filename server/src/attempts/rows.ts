import { isSampleId } from '@quiz/core/bank/question';
import type { Attempt } from '@quiz/core/quiz/attempt';
import { gradeCard } from '@quiz/core/quiz/grading';
import type { Progress } from '@quiz/core/quiz/progress';
import type { AttemptRow, ProgressRow } from './tables';

const BLANK = '-';

function toLetter(given: boolean | null | undefined): string {
  if (typeof given !== 'boolean') return BLANK;
  return given ? 'T' : 'F';
}

export function toAttemptRow(attempt: Attempt, userId: string, seq: number): AttemptRow {
  const {
    id,
    mode,
    cardId = null,
    bankVersion,
    questionIds,
    answers,
    answerKey,
    errors,
    startedAt,
    finishedAt,
  } = attempt;
  return {
    userId,
    seq,
    id,
    mode,
    cardId,
    bankVersion,
    sample: questionIds.some(isSampleId) ? 1 : 0,
    questionIds: questionIds.join(' '),
    given: questionIds.map((questionId) => toLetter(answers[questionId])).join(''),
    answerKey,
    errors,
    startedAt,
    finishedAt,
    finishedAtMs: Date.parse(finishedAt),
  };
}

export function fromAttemptRow(row: AttemptRow): Attempt {
  const questionIds = row.questionIds.split(' ');
  const answers = questionIds.map((id, at) => [id, row.given[at] === BLANK ? null : row.given[at] === 'T']);
  return gradeCard({ ...row, questionIds, answers: Object.fromEntries(answers) }, row.answerKey);
}

export function fromProgressRow({ questionId, wrongCount, lastWrongAt, lastCorrectAt }: ProgressRow): Progress {
  return [questionId, wrongCount, lastWrongAt, lastCorrectAt];
}
