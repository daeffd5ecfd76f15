import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Category } from '@quiz/core/accounts/user';
import type { Language } from '@quiz/core/languages';
import { parse } from 'csv-parse/sync';
import { SAMPLE_BANK_DIR } from '../../scripts/lib/paths';

/** The bank that tests and benchmarks run on: the BANK_DIR setting, or else the sample. */
export const CONFIGURED_BANK_DIR = process.env.BANK_DIR ? resolve(process.env.BANK_DIR) : SAMPLE_BANK_DIR;

export interface Statement {
  id: string;
  group: string;
  categories: Category[];
  topicId: string;
  correct: boolean;
  /** The figure's name in the bank's folder, or '' for none. */
  figure: string;
  it: string;
}

type QuestionRow = Record<'id' | 'group' | 'categories' | 'topic' | 'answer' | 'figure' | 'it', string>;

/** A bank read straight from its files, so that tests do not take the right answers from the code under test. */
export class BankFiles {
  readonly statements: Statement[];
  private readonly byId: Map<string, Statement>;

  constructor(readonly dir: string) {
    this.statements = this.rows<QuestionRow>('questions.csv').map(({ categories, topic, answer, ...row }) => ({
      ...row,
      categories: categories.split('|') as Category[],
      topicId: topic,
      correct: answer === 'true',
    }));
    this.byId = new Map(this.statements.map((statement) => [statement.id, statement]));
  }

  get sample(): boolean {
    return this.dir === SAMPLE_BANK_DIR;
  }

  statement(id: string): Statement {
    const statement = this.byId.get(id);
    if (!statement) throw new Error(`The bank in ${this.dir} has no question ${id}`);
    return statement;
  }

  ofCategory(category: Category): Statement[] {
    return this.statements.filter(({ categories }) => categories.includes(category));
  }

  /** Wording by question id; empty for a language that the bank lacks. */
  translation(language: Exclude<Language, 'it'>): Map<string, string> {
    const file = `translations/${language}.csv`;
    const rows = existsSync(join(this.dir, file)) ? this.rows<{ id: string; text: string }>(file) : [];
    return new Map(rows.map(({ id, text }) => [id, text]));
  }

  topicName(topicId: string, language: Language = 'en'): string {
    const name = this.rows<Record<string, string>>('topics.csv').find(({ id }) => id === topicId)?.[language];
    if (!name) throw new Error(`The bank in ${this.dir} has no ${language} name for topic ${topicId}`);
    return name;
  }

  private rows<Row>(file: string): Row[] {
    return parse(readFileSync(join(this.dir, file)), { columns: true, bom: true }) as Row[];
  }
}
