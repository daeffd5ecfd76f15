import type { BankManifest } from '@quiz/core/bank/manifest';
import type { Question, Topic } from '@quiz/core/bank/question';
import type { Texts } from '@quiz/core/languages';

export type About = Pick<BankManifest, 'title' | 'edition' | 'sample'>;

/** A question together with its wording. */
export interface Statement extends Question {
  texts: Texts;
}

/** What an edition is made from. */
export interface BankContent {
  about: About;
  topics: Topic[];
  statements: Statement[];
  /** The size of each figure in use, by image key. */
  figureSizes: Map<string, number>;
}
