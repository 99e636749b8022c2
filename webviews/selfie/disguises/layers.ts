import type { PictureId } from '@/domain/pictures';
import type { Pose } from '@/domain/selfie/geometry';

/** A raised shape is shaded like the Fluent pictures; a flat one is a marking on the layer below. */
export interface ShapeLayer {
  type: 'shape';
  path: string;
  color: string;
  style: 'raised' | 'flat';
}

/** Coordinates and SVG path data are in face units; see `domain/selfie/filterPose.ts`. */
export type Layer = { isMirrored?: boolean } & (
  | ShapeLayer
  | { type: 'line'; path: string; color: string; width: number }
  | { type: 'picture'; pictureId: PictureId; pose: Pose }
);

export const INK = '#2b1b3d';
export const WHITE = '#ffffff';

export function createPicture(pictureId: PictureId, x: number, y: number, size: number, degrees = 0): Layer {
  return { type: 'picture', pictureId, pose: { x, y, scale: size, angle: (degrees * Math.PI) / 180 } };
}

export function createShape(color: string, path: string): Layer {
  return { type: 'shape', path, color, style: 'raised' };
}

export function createMarking(color: string, path: string): Layer {
  return { type: 'shape', path, color, style: 'flat' };
}

export function createLine(color: string, width: number, path: string): Layer {
  return { type: 'line', path, color, width };
}

/** Returns each layer followed by its reflection across the middle of the face. */
export function createPair(...layers: Layer[]): Layer[] {
  return layers.flatMap((layer) => [layer, { ...layer, isMirrored: true }]);
}

export function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

/** Returns an ellipse whose edge is `tuftCount` rounded tufts of fur. */
export function getFurPath(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  tuftCount: number,
): string {
  const getEdgePoint = (index: number, extent: number): string => {
    const angle = (2 * Math.PI * index) / tuftCount;
    return `${x + Math.cos(angle) * radiusX * extent} ${y + Math.sin(angle) * radiusY * extent}`;
  };
  const tufts = Array.from(
    { length: tuftCount },
    (_, index) => `Q${getEdgePoint(index + 0.7, 1.24)} ${getEdgePoint(index + 1, 1)}`,
  );
  return `M${getEdgePoint(0, 1)}${tufts.join('')}Z`;
}

/** Returns a toy eye whose pupil is offset toward `gazeDegrees`, clockwise from the right. */
export function createGooglyEye(x: number, y: number, radius: number, gazeDegrees: number): Layer[] {
  const angle = (gazeDegrees * Math.PI) / 180;
  const pupilX = x + Math.cos(angle) * radius * 0.38;
  const pupilY = y + Math.sin(angle) * radius * 0.38;
  return [
    createShape(WHITE, getEllipsePath(x, y, radius)),
    createMarking(INK, getEllipsePath(pupilX, pupilY, radius * 0.48)),
    createMarking(WHITE, getEllipsePath(pupilX + radius * 0.17, pupilY - radius * 0.18, radius * 0.15)),
  ];
}
