import { createRandom, shuffleItems } from './random';

const ITEMS = [1, 2, 3, 4, 5, 6, 7, 8];

test('the same seed gives the same shuffle', () => {
  expect(shuffleItems(ITEMS, createRandom(5))).toEqual(shuffleItems(ITEMS, createRandom(5)));
});

test('another seed gives another shuffle', () => {
  expect(shuffleItems(ITEMS, createRandom(5))).not.toEqual(shuffleItems(ITEMS, createRandom(6)));
});

test('a shuffle keeps every item', () => {
  expect(shuffleItems(ITEMS, createRandom(5)).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});
