import { expect, test } from 'vitest';
import { passagesOf, PICTURE_MARK, withoutPicture, withPassage, withPicture } from './lesson';
import { passageHtml } from './passageHtml';

test('pictures keep their place between passages as both are edited', () => {
  let page = withPicture({ body: 'one', imageKeys: [] }, 0, 'b');
  page = withPassage(page, 1, `three${PICTURE_MARK}`);
  page = withPassage(withPicture(page, 0, 'a'), 1, 'two');
  expect([passagesOf(page), page.imageKeys]).toEqual([
    ['one', 'two', 'three'],
    ['a', 'b'],
  ]);
  expect(withoutPicture(page, 0)).toEqual({ body: `one\n\ntwo${PICTURE_MARK}three`, imageKeys: ['b'] });
});

test('pictures without a mark follow the text', () => {
  expect(passagesOf({ body: 'text', imageKeys: ['a', 'b'] })).toEqual(['text', '', '']);
});

test('lines become headings, lists and paragraphs', () => {
  expect(passageHtml('# Stop\r\n\nSlow down.\n- look\n- go\n-5 °C')).toBe(
    '<h2>Stop</h2><p>Slow down.</p><ul><li>look</li><li>go</li></ul><p>-5 °C</p>',
  );
});

test('typed markup stays text', () => {
  expect(passageHtml('- </ul><ul><img src=x> &lt;')).toBe(
    '<ul><li>&#60;/ul&#62;&#60;ul&#62;&#60;img src=x&#62; &#38;lt;</li></ul>',
  );
});
