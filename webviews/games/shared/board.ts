import { createElement, observeSize, setVariables } from './dom';

/**
 * Returns a container that centers `board` and keeps its cells as large as fit. A cell is square, or
 * up to `maxHeightRatio` times as tall as it is wide.
 */
export function createBoardFrame(
  board: HTMLElement,
  columnCount: number,
  rowCount: number,
  maxHeightRatio = 1,
): HTMLElement {
  const frame = createElement('div', 'board-frame', board);
  board.classList.add('board');
  setVariables(board, { 'column-count': columnCount, 'row-count': rowCount });
  observeSize(frame, (width, height) => {
    const cellWidth = Math.floor(Math.min(width / columnCount, height / rowCount));
    const cellHeight = Math.floor(Math.min(cellWidth * maxHeightRatio, height / rowCount));
    setVariables(board, { cell: `${cellWidth}px`, 'cell-height': `${cellHeight}px` });
  });
  return frame;
}

/** Returns a bar that is `completedCount / totalCount` full, under `text`. */
export function createProgressBar(text: string, completedCount: number, totalCount: number): HTMLElement {
  const bar = createElement('div', 'progress-bar');
  setVariables(bar, { progress: completedCount / totalCount });
  return createElement('div', 'progress', text, bar);
}
