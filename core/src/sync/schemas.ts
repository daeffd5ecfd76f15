import { array, mixed, number, object, string } from 'yup';
import { ATTEMPT_MODES, MAX_CARD_SIZE, type Answers } from '../quiz/attempt';

const ID = /^[^\p{C}\s]{1,100}$/u;
/** Any year, since a wrong clock must not block a sync; always with an offset, so that it means one instant. */
const INSTANT = /^(\d{4}|[+-]\d{6})-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

function isId(value: unknown): value is string {
  return typeof value === 'string' && ID.test(value);
}

function isInstant(value: unknown): value is string {
  return typeof value === 'string' && INSTANT.test(value) && !Number.isNaN(Date.parse(value));
}

function isQuestionList(value: unknown): value is string[] {
  if (!Array.isArray(value) || value.length === 0 || value.length > MAX_CARD_SIZE) return false;
  return value.every(isId) && new Set(value).size === value.length;
}

function isAnswers(value: unknown): value is Answers {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  return Object.values(value).every((given) => given === null || typeof given === 'boolean');
}

// Whole-value checks, because a schema for each of a card's answers would cost more than storing the attempt.
const id = mixed(isId);
const instant = mixed(isInstant);

export const answeredCardSchema = object({
  id: id.required(),
  mode: string().required().oneOf(ATTEMPT_MODES),
  cardId: id.nullable(),
  bankVersion: id.required(),
  questionIds: mixed(isQuestionList).required(),
  answers: mixed(isAnswers).required(),
  startedAt: instant.required(),
  finishedAt: instant.required(),
}).required();

const errorRecordSchema = object({
  questionId: id.required(),
  wrongCount: number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER),
  lastWrongAt: instant.required(),
  lastCorrectAt: instant.nullable(),
}).required();

/** Attempts are checked one by one, against `answeredCardSchema`, so that a bad one blocks no other. */
export const syncRequestSchema = object({
  attempts: array(),
  errorRecords: array(errorRecordSchema),
  cursor: string().nullable(),
});
