import type { Point } from '@/domain/selfie/geometry';

/** Calls `onMove` with the pressed pointers' positions, from 0 to `size`, before and after each move. */
export function trackPointers(
  canvas: HTMLCanvasElement,
  size: number,
  onMove: (from: Point[], to: Point[]) => void,
): void {
  const pointers = new Map<number, Point>();
  const storePointer = ({ pointerId, offsetX, offsetY }: PointerEvent): void => {
    const ratio = size / canvas.clientWidth;
    pointers.set(pointerId, { x: offsetX * ratio, y: offsetY * ratio });
  };

  canvas.addEventListener('pointerdown', (event) => {
    canvas.setPointerCapture(event.pointerId);
    storePointer(event);
  });
  canvas.addEventListener('pointermove', (event) => {
    if (!pointers.has(event.pointerId)) return;
    const from = [...pointers.values()];
    storePointer(event);
    onMove(from, [...pointers.values()]);
  });
  canvas.addEventListener('pointerup', (event) => pointers.delete(event.pointerId));
  canvas.addEventListener('pointercancel', (event) => pointers.delete(event.pointerId));
}
