import type { Category } from '../accounts/user';
import { SAMPLE_ID_PREFIX, type Question } from '../bank/question';
import { isAskedIn, type QuestionIndex } from '../bank/QuestionIndex';
import type { OfficialLanguage } from '../languages';
import type { WordIndex } from './WordIndex';
import { queryWords } from './words';

/** Twice the longest statement, and room for a sheet's 30 numbers. */
export const MAX_QUERY_LENGTH = 600;

const NUMBER = new RegExp(`${SAMPLE_ID_PREFIX}\\d+|\\d+`, 'g');
/** Statements hold speeds and weights, which are shorter. */
const SHORTEST_UNKNOWN_NUMBER = 4;
/** Longer than the "and" or "no." that may stand between numbers. */
const REAL_WORD = /\p{L}{4}/u;

export interface Scope {
  category: Category;
  topicId?: string;
  imageKey?: string;
}

export interface Findings {
  kind: 'numbers' | 'words' | 'everything';
  /** Best first. */
  hits: Question[];
  /** The language that the words were found in. */
  language?: OfficialLanguage;
  /** The folded words to mark. */
  matched?: ReadonlySet<string>;
  /** Typed numbers that the bank does not have. */
  unknown?: string[];
  /** Typed numbers that belong to another category. */
  elsewhere?: string[];
}

/** For each language that is ready, an index of the bank's statements in the bank's order. */
export type WordIndexes = ReadonlyMap<OfficialLanguage, WordIndex>;

/** A number names one question, so the topic and figure do not narrow it. */
function byNumbers(bank: QuestionIndex, query: string, category: Category): Findings | null {
  const numbers = [...new Set(query.match(NUMBER))];
  if (numbers.length === 0 || REAL_WORD.test(query.replace(NUMBER, ' '))) return null;
  const known = bank.current(numbers);
  if (known.length === 0 && numbers.every(({ length }) => length < SHORTEST_UNKNOWN_NUMBER)) return null;
  return {
    kind: 'numbers',
    hits: known.filter((question) => isAskedIn(question, category)),
    unknown: numbers.filter((number) => !known.some(({ id }) => id === number)),
    elsewhere: known.filter((question) => !isAskedIn(question, category)).map(({ id }) => id),
  };
}

function likeliestFirst(indexes: WordIndexes, words: string[]): { language: OfficialLanguage; index: WordIndex }[] {
  const languages = [...indexes].map(([language, index]) => ({ language, index, known: index.lettersKnown(words) }));
  const most = Math.max(...languages.map(({ known }) => known));
  const undecided = most < words.join('').length && languages.filter(({ known }) => known === most).length > 1;
  return languages
    .map((each) => ({ ...each, near: undecided ? each.index.wordsNear(words) : 0 }))
    .sort((a, b) => b.known - a.known || b.near - a.near);
}

/** Finds questions by their numbers, or by their words in the language that knows most of them and has a hit. */
export function findQuestions(bank: QuestionIndex, indexes: WordIndexes, typed: string, scope: Scope): Findings {
  const { category, topicId, imageKey } = scope;
  const isWanted = (question: Question): boolean =>
    isAskedIn(question, category) &&
    (!topicId || question.topicId === topicId) &&
    (!imageKey || question.imageKey === imageKey);
  const query = typed.slice(0, MAX_QUERY_LENGTH);
  const words = queryWords(query);
  if (words.length === 0) return { kind: 'everything', hits: bank.all.filter(isWanted) };
  const numbered = byNumbers(bank, query.toLowerCase(), category);
  if (numbered) return numbered;

  for (const { language, index } of likeliestFirst(indexes, words)) {
    const { positions, matched } = index.rank(words, (position) => isWanted(bank.all[position]!));
    const hits = positions.map((position) => bank.all[position]!);
    if (hits.length > 0) return { kind: 'words', hits, language, matched };
  }
  return { kind: 'words', hits: [] };
}
