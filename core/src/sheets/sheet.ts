import type { Category } from '../accounts/user';
import type { Question } from '../bank/question';
import type { Texts } from '../languages';
import { CARD_SIZE } from '../quiz/attempt';

/** The exam has as many questions as a simulation. */
export const MAX_SHEET_ERRORS = CARD_SIZE;

export interface WrongAnswer {
  questionId: string;
  /** Null for a blank. */
  given: boolean | null;
}

/** A wrong answer with the sheet's own copy of its question, which no bank update changes. */
export interface WrongRow extends WrongAnswer, Omit<Question, 'id' | 'retired'> {
  texts: Texts;
}

/** What a teacher enters from the printout. */
export interface SheetEntry {
  id: string;
  studentId: string;
  category: Category;
  /** A calendar day, `YYYY-MM-DD`. */
  date: string;
  passed: boolean;
  /** May be more than the rows, where the school knows only the count. */
  errors: number;
  wrong: WrongAnswer[];
}

/** A sheet as lists show it. */
export interface SheetSummary extends Omit<SheetEntry, 'wrong'> {
  studentName: string;
  /** 1 as first recorded; each correction or withdrawal adds one. */
  version: number;
  withdrawn: boolean;
}

export interface Sheet extends SheetSummary {
  wrong: WrongRow[];
  /** Who saved this version, and when. */
  authorName: string;
  savedAt: string;
}

export function isSameEntry(a: SheetEntry, b: SheetEntry): boolean {
  const contentOf = ({ studentId, category, date, passed, errors, wrong }: SheetEntry): string =>
    JSON.stringify([studentId, category, date, passed, errors, wrong.map((row) => [row.questionId, row.given])]);
  return contentOf(a) === contentOf(b);
}
