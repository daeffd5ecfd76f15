import { expect, test } from 'vitest';
import type { Texts } from '../languages';
import { chooseWording } from './wording';

test.each([
  ['de', 'it', { it: 'i', de: 'd' }, ['de', undefined, false]],
  ['en', 'de', { it: 'i', de: 'd', en: 'e' }, ['en', 'de', false]],
  ['en', 'de', { it: 'i', en: 'e' }, ['en', 'it', false]],
  ['ar', 'fr', { it: 'i', fr: 'f' }, ['fr', undefined, true]],
  ['de', 'fr', { it: 'i' }, ['it', undefined, true]],
] as const)('choosing %s with default %s among %o', (chosen, fallback, texts: Texts, expected) => {
  const { shown, official, fellBack } = chooseWording((language) => texts[language], chosen, fallback)!;
  expect([shown.language, official?.language, fellBack]).toEqual(expected);
  expect(shown.text).toBe(texts[shown.language]);
});
