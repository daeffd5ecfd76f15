import { expect, test } from 'vitest';
import { glyphsMentioned } from './fonts';

test('keeps the glyphs that the source names in any kind of quotes', () => {
  const glyphs = { home: 1, 'home-outline': 2, play: 3, pause: 4, close: 5, book: 6 };
  const source = `<Icon name="home-outline" />; const name = on ? 'play' : \`pause\`; close(); // don't book`;
  expect(glyphsMentioned(glyphs, source)).toEqual({ 'home-outline': 2, play: 3, pause: 4 });
});
