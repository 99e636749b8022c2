import { WORD_GRID_SIZE } from '@/domain/games/engines';

import { getCellPosition } from '../shared/grid';
import { createRange, type Point } from '../shared/math';

export const RIGHT = { x: 1, y: 0 };
export const DOWN = { x: 0, y: 1 };
export const DOWN_RIGHT = { x: 1, y: 1 };
export const UP_RIGHT = { x: 1, y: -1 };

export const CELL_INDEXES = createRange(WORD_GRID_SIZE ** 2);

function isInGrid({ x, y }: Point): boolean {
  return Math.min(x, y) >= 0 && Math.max(x, y) < WORD_GRID_SIZE;
}

/** Returns up to `length` cells from `startIndex` along `step`, stopping at the grid's edge. */
export function getLine(startIndex: number, step: Point, length: number): number[] {
  const start = getCellPosition(startIndex, WORD_GRID_SIZE);
  return createRange(length)
    .map((offset) => ({ x: start.x + step.x * offset, y: start.y + step.y * offset }))
    .filter(isInGrid)
    .map(({ x, y }) => y * WORD_GRID_SIZE + x);
}

/** Returns the row, column or diagonal from `fromIndex` that comes closest to `toIndex`. */
export function snapLine(fromIndex: number, toIndex: number): number[] {
  const from = getCellPosition(fromIndex, WORD_GRID_SIZE);
  const to = getCellPosition(toIndex, WORD_GRID_SIZE);
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const distance = Math.max(Math.abs(deltaX), Math.abs(deltaY));
  const getStep = (delta: number): number => (Math.abs(delta) > distance / 2 ? Math.sign(delta) : 0);
  return getLine(fromIndex, { x: getStep(deltaX), y: getStep(deltaY) }, distance + 1);
}

/** Every row, column and diagonal from edge to edge, in both reading directions. */
export const FULL_LINES = [RIGHT, DOWN, DOWN_RIGHT, UP_RIGHT].flatMap((step) =>
  CELL_INDEXES.filter((cellIndex) => {
    const { x, y } = getCellPosition(cellIndex, WORD_GRID_SIZE);
    return !isInGrid({ x: x - step.x, y: y - step.y });
  })
    .map((cellIndex) => getLine(cellIndex, step, WORD_GRID_SIZE))
    .flatMap((line) => [line, [...line].reverse()]),
);

export function readLine(letters: string[], line: number[]): string {
  return line.map((cellIndex) => letters[cellIndex]).join('');
}
