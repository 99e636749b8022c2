import { clamp, type Point } from './math';

/** Returns the column as `x` and the row as `y`. */
export function getCellPosition(cellIndex: number, gridSize: number): Point {
  return { x: cellIndex % gridSize, y: Math.floor(cellIndex / gridSize) };
}

/** Returns the cell nearest to `point`, whose coordinates are fractions of the grid's size. */
export function getCellIndex(point: Point, gridSize: number): number {
  const getLineIndex = (fraction: number): number => clamp(Math.floor(fraction * gridSize), 0, gridSize - 1);
  return getLineIndex(point.y) * gridSize + getLineIndex(point.x);
}

export function getCellLabel(cellIndex: number, gridSize: number): string {
  const { x, y } = getCellPosition(cellIndex, gridSize);
  return `row ${y + 1}, column ${x + 1}`;
}
