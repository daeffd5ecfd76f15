import type { Question } from '../bank/question';
import type { Answers, Attempt, AttemptMode } from './attempt';
import { gradeCard, markAnswers, toAnswerKey } from './grading';
import type { Timer } from './timer';

/** A card ready to start. */
export interface CardPlan {
  mode: AttemptMode;
  questions: readonly Question[];
  cardId?: string;
}

/** An attempt in progress. It carries its answer key, so it is graded by the edition that it started with. */
export interface OpenQuiz {
  id: string;
  state: 'inProgress';
  mode: AttemptMode;
  cardId: string | null;
  bankVersion: string;
  questionIds: string[];
  answerKey: string;
  answers: Answers;
  /** Questions whose answer has been shown as right or wrong, and so cannot change. */
  checkedIds: string[];
  position: number;
  startedAt: number;
  limitMs: number | null;
}

export function openCard(
  { mode, questions, cardId }: CardPlan,
  start: { id: string; bankVersion: string; now: number; simulationMinutes: number },
): OpenQuiz {
  return {
    id: start.id,
    state: 'inProgress',
    mode,
    cardId: cardId ?? null,
    bankVersion: start.bankVersion,
    questionIds: questions.map(({ id }) => id),
    answerKey: toAnswerKey(questions.map(({ correct }) => correct)),
    answers: {},
    checkedIds: [],
    position: 0,
    startedAt: start.now,
    limitMs: mode === 'simulation' ? start.simulationMinutes * 60_000 : null,
  };
}

export function currentQuestionId(quiz: OpenQuiz): string {
  return quiz.questionIds[quiz.position] as string;
}

export function answerCurrent(quiz: OpenQuiz, given: boolean, checkAtOnce: boolean): OpenQuiz {
  const questionId = currentQuestionId(quiz);
  if (quiz.checkedIds.includes(questionId)) return quiz;
  const checked = checkAtOnce && quiz.limitMs === null;
  return {
    ...quiz,
    answers: { ...quiz.answers, [questionId]: given },
    checkedIds: checked ? [...quiz.checkedIds, questionId] : quiz.checkedIds,
  };
}

/** The current question's correct answer, once it has been checked. */
export function revealedAnswer(quiz: OpenQuiz): boolean | null {
  if (!quiz.checkedIds.includes(currentQuestionId(quiz))) return null;
  return markAnswers(quiz)[quiz.position]?.correct ?? null;
}

export function moveTo(quiz: OpenQuiz, position: number): OpenQuiz {
  return position in quiz.questionIds ? { ...quiz, position } : quiz;
}

export function countBlanks(quiz: OpenQuiz): number {
  return quiz.questionIds.length - Object.keys(quiz.answers).length;
}

export function finishQuiz(quiz: OpenQuiz, timer: Timer | null, now: number): Attempt {
  // The deadline moves with a clock that was set back, so counting from it keeps the duration true.
  const startedAt = timer && quiz.limitMs !== null ? timer.deadline - quiz.limitMs : Math.min(quiz.startedAt, now);
  const finishedAt = timer ? Math.min(timer.seenAt, timer.deadline) : now;
  const times = { startedAt: new Date(startedAt).toISOString(), finishedAt: new Date(finishedAt).toISOString() };
  return gradeCard({ ...quiz, ...times }, quiz.answerKey);
}
