import type { GameDifficulty } from '@/domain/games/schema';

import { createRange, getCyclicItem } from '../shared/math';
import { shuffleItems, type Random } from '../shared/random';

export const ROUND_GRID_SIZES: Record<GameDifficulty, number[]> = { easy: [3, 3, 4], hard: [3, 4, 5] };

/** The tile in each cell. A tile's id is the index of the cell in which it belongs. */
type Tiles = number[];

/** Returns one random cycle through all cells, so no tile starts in its own cell. */
export function scrambleTiles(gridSize: number, random: Random): Tiles {
  const cycle = shuffleItems(createRange(gridSize ** 2), random);
  return cycle.map((_, cellIndex) => getCyclicItem(cycle, cycle.indexOf(cellIndex) + 1));
}

/** A tile in its own cell is locked, so progress is never lost. */
export function isLocked(tiles: Tiles, cellIndex: number): boolean {
  return tiles[cellIndex] === cellIndex;
}

export function countLockedTiles(tiles: Tiles): number {
  return tiles.filter((_, cellIndex) => isLocked(tiles, cellIndex)).length;
}

/** Returns `tiles` itself if either cell is locked. */
export function swapTiles(tiles: Tiles, firstIndex: number, secondIndex: number): Tiles {
  if (isLocked(tiles, firstIndex) || isLocked(tiles, secondIndex)) return tiles;
  const swapped = [...tiles];
  swapped[firstIndex] = getCyclicItem(tiles, secondIndex);
  swapped[secondIndex] = getCyclicItem(tiles, firstIndex);
  return swapped;
}
