import fc from 'fast-check';

import { screenText } from '@/domain/screening/screenText';

import { createRandom } from '../shared/random';

import { FULL_LINES, readLine, snapLine } from './lines';
import { createWordPuzzle, findWord } from './rules';

const WORD_POOL = ['PANDA', 'KOALA', 'FROG', 'TIGER', 'LION', 'RABBIT', 'MONKEY', 'ZEBRA'];
const CAT = { text: 'CAT', line: [0, 1, 2] };

const anyPuzzle = fc
  .tuple(
    fc.uniqueArray(fc.stringMatching(/^[A-Z]{3,8}$/), { minLength: 6, maxLength: 20 }),
    fc.constantFrom('easy' as const, 'hard' as const),
    fc.integer(),
  )
  .map(([words, difficulty, seed]) => createWordPuzzle(words, difficulty, createRandom(seed)));

test('every listed word is found by dragging from its first letter to its last', () => {
  const property = fc.property(anyPuzzle, ({ letters, words }) => {
    const isFindable = (word) => findWord(letters, [word], snapLine(word.line[0], word.line.at(-1))) === word;
    return words.length > 0 && words.every(isFindable);
  });

  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('every cell holds a letter', () => {
  fc.assert(
    fc.property(anyPuzzle, ({ letters }) => /^[A-Z]{64}$/.test(letters.join(''))),
    { seed: 1, numRuns: 20 },
  );
});

test('six words are hidden', () => {
  expect(createWordPuzzle(WORD_POOL, 'easy', createRandom(1)).words).toHaveLength(6);
});

test('an easy puzzle hides words only across and down', () => {
  const { words } = createWordPuzzle(WORD_POOL, 'easy', createRandom(1));

  expect(new Set(words.map(({ line }) => line[1] - line[0]))).toEqual(new Set([1, 8]));
});

test('a word is found from its last letter too', () => {
  expect(findWord([...'CATS'], [CAT], [2, 1, 0])).toBe(CAT);
});

test('a line with an extra letter finds nothing', () => {
  expect(findWord([...'CATS'], [CAT], [0, 1, 2, 3])).toBeUndefined();
});

test('no line of a grid is blocked by text screening', () => {
  const property = fc.property(fc.integer(), (seed) => {
    const { letters } = createWordPuzzle(WORD_POOL, 'hard', createRandom(seed));
    const lines = FULL_LINES.map((line) => readLine(letters, line).toLowerCase());

    expect(lines.filter((line) => screenText(line).verdict === 'block')).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 40 });
});
