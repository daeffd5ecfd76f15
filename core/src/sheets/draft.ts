import type { Question } from '../bank/question';
import type { QuestionIndex } from '../bank/QuestionIndex';
import type { Texts } from '../languages';
import { passesExam } from '../quiz/grading';
import { isSameEntry, type Sheet, type SheetEntry, type WrongAnswer } from './sheet';

interface DraftEntry extends SheetEntry {
  /** A count that the teacher set above the rows. It outlasts the rows reaching it, so a swap of rows keeps the result. */
  stated?: number;
}

/** A sheet that is being entered or corrected. */
export interface SheetDraft {
  id: string;
  entry: DraftEntry;
  /** The sheet as it was when its correction began. */
  original?: Sheet;
  /** The student whose sheet was saved just before, by "Save and next student". */
  savedFor?: string;
}

/** A wrong answer with its question: the sheet's own copy, which has `texts`, or else the bank's. */
export interface ShownRow extends WrongAnswer {
  question: (Question & { texts?: Texts }) | undefined;
}

/** Whether discarding the draft would lose anything that was read off a printout. */
export function holdsWork({ entry, original }: SheetDraft): boolean {
  return original ? !isSameEntry(entry, original) : entry.errors > 0;
}

export function entryOf({ id, studentId, category, date, passed, errors, wrong }: SheetEntry): SheetEntry {
  const answers = wrong.map(({ questionId, given }) => ({ questionId, given }));
  return { id, studentId, category, date, passed, errors, wrong: answers };
}

/** A new count proposes its result. */
export function withErrors(entry: DraftEntry, errors: number, stated?: number): DraftEntry {
  return { ...entry, errors, stated, passed: errors === entry.errors ? entry.passed : passesExam(errors) };
}

/** Ticks or unticks. The count follows the rows, unless the teacher has set it higher. */
export function toggleQuestion(entry: DraftEntry, { id, correct }: Pick<Question, 'id' | 'correct'>): DraftEntry {
  const others = entry.wrong.filter(({ questionId }) => questionId !== id);
  const wrong = others.length < entry.wrong.length ? others : [...others, { questionId: id, given: !correct }];
  const stated = entry.errors > entry.wrong.length ? entry.errors : entry.stated;
  return withErrors({ ...entry, wrong }, Math.max(stated ?? 0, wrong.length), stated);
}

export function withAnswer(entry: SheetEntry, answer: WrongAnswer): SheetEntry {
  return { ...entry, wrong: entry.wrong.map((row) => (row.questionId === answer.questionId ? answer : row)) };
}

export function rowsOfSheet({ wrong }: Sheet): ShownRow[] {
  return wrong.map(({ questionId, given, ...copy }) => ({
    questionId,
    given,
    question: { ...copy, id: questionId, retired: false },
  }));
}

/** The given answers are worked out again, since a bank update may flip a question while a draft is open. */
export function rowsOfDraft({ entry, original }: SheetDraft, bank: QuestionIndex): ShownRow[] {
  const copies = original ? rowsOfSheet(original) : [];
  return entry.wrong.map(({ questionId, given }) => {
    const question = copies.find((copy) => copy.questionId === questionId)?.question ?? bank.get(questionId);
    return { questionId, given: given === null || !question ? given : !question.correct, question };
  });
}
