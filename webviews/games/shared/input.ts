import { getCellIndex } from './grid';
import type { Point } from './math';

/** Each point is a fraction of the element's size, and is outside 0 to 1 beyond its edges. */
interface DragHandlers {
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
  onEnd?: (point: Point) => void;
  onCancel?: () => void;
}

interface CellPairHandlers {
  canStartAt?: (cellIndex: number) => boolean;
  /** Reports the first cell of a pair, or `undefined` when there no longer is one. */
  onAnchorChange: (cellIndex: number | undefined) => void;
  onDrag: (cellIndex: number, point: Point) => void;
  onPair: (fromIndex: number, toIndex: number) => void;
}

/** Keyboards and switch controls activate a button with a click that has no pointer. */
function addKeyboardClickListener(element: HTMLElement, onClick: () => void): void {
  element.addEventListener('click', (event) => {
    if (event.detail === 0) onClick();
  });
}

/** Responds on touch-down, because a moving target is gone by the time a finger lifts. */
export function addPressListener(button: HTMLElement, onPress: () => void): void {
  button.addEventListener('pointerdown', onPress);
  addKeyboardClickListener(button, onPress);
}

/** Follows the latest finger, so a palm that rests on the screen does not block the game. */
export function addDragListener(element: HTMLElement, handlers: DragHandlers): void {
  let pointerId: number | undefined;

  function getPoint({ clientX, clientY }: PointerEvent): Point {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: (clientX - left) / width, y: (clientY - top) / height };
  }

  element.addEventListener('pointerdown', (event) => {
    if (pointerId !== undefined) handlers.onCancel?.();
    pointerId = event.pointerId;
    element.setPointerCapture(pointerId);
    handlers.onStart(getPoint(event));
  });
  element.addEventListener('pointermove', (event) => {
    if (event.pointerId === pointerId) handlers.onMove(getPoint(event));
  });
  element.addEventListener('pointerup', (event) => {
    if (event.pointerId !== pointerId) return;
    pointerId = undefined;
    handlers.onEnd?.(getPoint(event));
  });
  element.addEventListener('pointercancel', (event) => {
    if (event.pointerId !== pointerId) return;
    pointerId = undefined;
    handlers.onCancel?.();
  });
}

/**
 * Lets the player choose two cells of a square `board`: by dragging from one to the other, by
 * tapping both, or by activating two of `cellButtons` with a keyboard.
 */
export function addCellPairListener(
  board: HTMLElement,
  cellButtons: HTMLElement[],
  handlers: CellPairHandlers,
): void {
  const gridSize = Math.sqrt(cellButtons.length);
  const { canStartAt = () => true } = handlers;
  let anchorIndex: number | undefined;
  let pressedIndex = 0;
  let isDragging = false;

  function setAnchor(cellIndex: number | undefined): void {
    anchorIndex = cellIndex;
    handlers.onAnchorChange(cellIndex);
  }

  function selectCell(cellIndex: number): void {
    const fromIndex = anchorIndex;
    setAnchor(fromIndex === undefined && canStartAt(cellIndex) ? cellIndex : undefined);
    if (fromIndex !== undefined && fromIndex !== cellIndex) handlers.onPair(fromIndex, cellIndex);
  }

  addDragListener(board, {
    onStart(point) {
      pressedIndex = getCellIndex(point, gridSize);
      isDragging = false;
      if (anchorIndex === undefined && canStartAt(pressedIndex)) handlers.onAnchorChange(pressedIndex);
    },
    onMove(point) {
      if (!isDragging && canStartAt(pressedIndex) && getCellIndex(point, gridSize) !== pressedIndex) {
        isDragging = true;
        setAnchor(pressedIndex);
      }
      if (isDragging) handlers.onDrag(pressedIndex, point);
    },
    onEnd: (point) => selectCell(isDragging ? getCellIndex(point, gridSize) : pressedIndex),
    onCancel: () => setAnchor(undefined),
  });
  cellButtons.forEach((button, cellIndex) => addKeyboardClickListener(button, () => selectCell(cellIndex)));
}
