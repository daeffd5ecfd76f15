import { expect, test } from 'vitest';
import { QuestionIndex } from '../bank/QuestionIndex';
import { rowsOfDraft, toggleQuestion, withErrors } from './draft';
import { drawPractice } from './practice';

const question = (id, details?) => ({ id, group: 'g', categories: ['B'], correct: true, imageKey: null, ...details });
const EMPTY = { category: 'B', passed: true, errors: 0, wrong: [] };
const tick = (entry, ...ids) => ids.map((id) => question(id)).reduce(toggleQuestion, entry);

test('the count and result follow the ticks, and a higher count stays until the ticks pass it', () => {
  expect(tick(EMPTY, 'a', 'b', 'c', 'd')).toMatchObject({ errors: 4, passed: false });
  expect(tick(EMPTY, 'a', 'b', 'c', 'd', 'b')).toMatchObject({ errors: 3, passed: true });
  const counted = withErrors(EMPTY, 2);
  expect(
    [tick(counted, 'a'), tick(counted, 'a', 'a'), tick(counted, 'a', 'b', 'c')].map(({ errors }) => errors),
  ).toEqual([2, 2, 3]);
});

test('swapping a row under a higher count does not turn a fail into a pass', () => {
  const oneUnlisted = withErrors(tick(EMPTY, 'a', 'b', 'c'), 4);
  expect(tick(oneUnlisted, 'd', 'a')).toMatchObject({ errors: 4, passed: false });
  expect(tick(withErrors(tick(oneUnlisted, 'd', 'a'), 3), 'b')).toMatchObject({ errors: 2, passed: true });
});

test("a draft follows a flipped answer, except for a question of the sheet's own", () => {
  const flipped = new QuestionIndex(['a', 'b'].map((id) => question(id, { correct: false })));
  const original = { wrong: [{ ...question('a'), questionId: 'a', given: false }] };
  const rows = rowsOfDraft({ entry: tick(EMPTY, 'a', 'b'), original }, flipped);
  expect(rows.map(({ given }) => given)).toEqual([false, true]);
});

test('practice has every wrong question still asked, then others of their groups, up to a card', () => {
  const all = Array.from({ length: 120 }, (_, n) => question(`${n}`, { group: `g${n % 12}`, retired: n === 0 }));
  const draw = (count) => {
    const wrong = all.slice(0, count).map((each) => ({ ...each, questionId: each.id }));
    return drawPractice({ category: 'B', wrong }, new QuestionIndex(all), () => 0.5);
  };
  expect(
    draw(2)
      .map(({ group }) => group)
      .sort(),
  ).toEqual([...Array(4).fill('g0'), ...Array(5).fill('g1')]);
  expect(new Set(draw(12)).size).toBe(30);
  expect(draw(12)).toEqual(expect.arrayContaining(all.slice(1, 12)));
});
