import fc from 'fast-check';

import { STICKER_IDS } from '@/domain/pictures';

import { createRandom } from '../shared/random';

import { dealCards, flipCard, isBoardCleared, type MemoryState } from './rules';

const BOARD: MemoryState = {
  cards: ['cat', 'dog', 'fox', 'cat', 'dog', 'fox'],
  matchedIndexes: [],
  openIndexes: [],
  seenIndexes: [],
  mistakeCount: 0,
};

function flipCards(cardIndexes: number[], board = BOARD) {
  return cardIndexes.reduce((state, cardIndex) => flipCard(state, cardIndex).state, board);
}

test('two equal cards match', () => {
  expect(flipCards([0, 3]).matchedIndexes).toEqual([0, 3]);
});

test('a card does not match itself', () => {
  expect(flipCards([0, 0]).matchedIndexes).toEqual([]);
});

test('a matched card does not flip again', () => {
  expect(flipCards([0, 3, 0]).openIndexes).toEqual([]);
});

test('a third flip closes a mismatch', () => {
  expect(flipCards([0, 1, 2]).openIndexes).toEqual([2]);
});

test('a blind guess is not a mistake', () => {
  expect(flipCards([0, 1]).mistakeCount).toBe(0);
});

test('forgetting a card that was seen is a mistake', () => {
  expect(flipCards([0, 1, 3, 2]).mistakeCount).toBe(1);
});

test('every deal can be cleared', () => {
  const property = fc.property(fc.integer(), fc.constantFrom(3, 6, 8, 10), (seed, pairCount) => {
    const board = dealCards(STICKER_IDS.slice(0, 10), pairCount, createRandom(seed));
    const moves = [...new Set(board.cards)].flatMap((id) => [
      board.cards.indexOf(id),
      board.cards.lastIndexOf(id),
    ]);
    return moves.length === 2 * pairCount && isBoardCleared(flipCards(moves, board));
  });

  fc.assert(property, { seed: 1 });
});
