import { clampValue, getDistance, getPolylineLength, toPoints } from './geometry';
import type { Point } from './geometry';
import { ARTWORK_LIMITS } from './limits';
import type { Stroke, ToolId } from './schema';
import { getInkRatio } from './usage';
import type { InkUsage } from './usage';

export type Brush = Omit<Stroke, 'points'>;

/** One touch of the canvas, from finger down to finger up. */
export interface Recording {
  /** A long touch is split into several strokes, and only the last one grows. */
  strokes: Stroke[];
  /** The usage of the strokes that the artwork already holds. */
  artworkUsage: InkUsage;
  /** True once a point has been refused, because the artwork would exceed its limits. */
  isOutOfInk: boolean;
}

/** Closer points record a slow finger's tremor, not its path. */
const MIN_POINT_DISTANCE = 9;
/** A touch move rebuilds the last stroke, so tools whose seams are invisible start a new one early. */
const SPLIT_LENGTHS: Partial<Record<ToolId, number>> = { spray: 800, pen: 4000, eraser: 4000 };

function toCoordinates({ x, y }: Point): number[] {
  return [x, y].map((value) => Math.round(clampValue(value, ARTWORK_LIMITS.coordinate)));
}

function acceptStrokes(recording: Recording, strokes: Stroke[]): Recording {
  if (getInkRatio(strokes, recording.artworkUsage) > 1) return { ...recording, isOutOfInk: true };
  return { ...recording, strokes };
}

export function startRecording(brush: Brush, point: Point, artworkUsage: InkUsage): Recording {
  return acceptStrokes({ strokes: [], artworkUsage, isOutOfInk: false }, [
    { ...brush, points: toCoordinates(point) },
  ]);
}

/** Returns `recording` itself when `point` adds nothing. Its cost is independent of the artwork's size. */
export function extendRecording(recording: Recording, point: Point): Recording {
  const stroke = recording.strokes[recording.strokes.length - 1];
  if (!stroke || recording.isOutOfInk) return recording;
  const points = toPoints(stroke.points);
  const lastPoint = points[points.length - 1] ?? point;
  const [x = 0, y = 0] = toCoordinates(point);
  if (getDistance(lastPoint, { x, y }) < MIN_POINT_DISTANCE) return recording;

  const shouldSplit =
    points.length >= ARTWORK_LIMITS.maxPointsPerStroke ||
    getPolylineLength(points) >= (SPLIT_LENGTHS[stroke.tool] ?? Infinity);
  return acceptStrokes(
    recording,
    shouldSplit
      ? [...recording.strokes, { ...stroke, points: [lastPoint.x, lastPoint.y, x, y] }]
      : [...recording.strokes.slice(0, -1), { ...stroke, points: [...stroke.points, x, y] }],
  );
}
