import fc from 'fast-check';

import { createRandom } from '../shared/random';

import { countLockedTiles, scrambleTiles, swapTiles } from './rules';

const scrambledTiles = fc
  .tuple(fc.integer({ min: 3, max: 5 }), fc.integer())
  .map(([gridSize, seed]) => scrambleTiles(gridSize, createRandom(seed)));

test('a swap exchanges two tiles', () => {
  expect(swapTiles([1, 2, 3, 0], 0, 3)).toEqual([0, 2, 3, 1]);
});

test('a tile in its own cell does not move', () => {
  expect(swapTiles([0, 2, 3, 1], 1, 0)).toEqual([0, 2, 3, 1]);
});

test('no tile starts in its own cell', () => {
  fc.assert(
    fc.property(scrambledTiles, (tiles) => countLockedTiles(tiles) === 0),
    { seed: 1 },
  );
});

test('every scramble can be solved', () => {
  const property = fc.property(scrambledTiles, (start) => {
    const end = start.reduce((tiles, _, tileId) => swapTiles(tiles, tiles.indexOf(tileId), tileId), start);
    return countLockedTiles(end) === start.length;
  });

  fc.assert(property, { seed: 1 });
});
