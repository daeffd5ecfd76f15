import type { Published } from '../publishing/published';

export const MAX_SLIDES = 100;
export const MAX_CAPTION_LENGTH = 500;

export interface Slide {
  imageKey: string;
  caption: string;
}

export interface DeckContent {
  slides: Slide[];
}

/** A school has one deck, which starts empty. */
export interface SlideDeck extends Published, DeckContent {}
