import type { Published } from '@quiz/core/publishing/published';

export interface SlideTables {
  /** A deck has its school's id. `slides` is JSON. */
  slideDecks: Published & { slides: string };
}
