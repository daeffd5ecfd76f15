export const ATTEMPT_MODES = ['simulation', 'subject', 'errors', 'teacher'] as const;
export type AttemptMode = (typeof ATTEMPT_MODES)[number];

/** The size of a simulation, and the most that a by-subject or errors card holds. */
export const CARD_SIZE = 30;
/** The most that any attempt holds; only a teacher's card, or a retry of its errors, can pass `CARD_SIZE`. */
export const MAX_CARD_SIZE = 100;
export const MAX_ERRORS_TO_PASS = 3;

/** The answer given to each question; null or absent is a blank. */
export type Answers = Record<string, boolean | null>;

/** What a student did, before any grading. */
export interface AnsweredCard {
  id: string;
  mode: AttemptMode;
  cardId?: string | null;
  bankVersion: string;
  questionIds: string[];
  answers: Answers;
  startedAt: string;
  finishedAt: string;
}

/** A finished attempt, which never changes. */
export interface Attempt extends AnsweredCard {
  state: 'finished';
  /** "T" or "F" for each question in order, so the attempt reads the same under any later edition. */
  answerKey: string;
  errors: number;
  passed: boolean | null;
}
