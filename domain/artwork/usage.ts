import { getPolylineLength, toPoints } from './geometry';
import { ARTWORK_LIMITS } from './limits';
import type { Stroke, ToolId } from './schema';

/** The render time of one unit of path, relative to the pen's. */
const PATH_LENGTH_WEIGHTS: Record<ToolId, number> = {
  pen: 1,
  brush: 1,
  marker: 1,
  crayon: 2,
  glow: 5,
  rainbow: 1.5,
  spray: 4,
  fill: 1,
  eraser: 1,
};

/** A stroke of this width takes about twice as long to render as a hairline. */
const DOUBLE_COST_SIZE = 80;

export interface InkUsage {
  strokeCount: number;
  pointCount: number;
  pathLength: number;
}

const usageCache = new WeakMap<Stroke, InkUsage>();

function measureStroke({ tool, size, isMirrored, points }: Stroke): InkUsage {
  const copyCount = isMirrored ? 2 : 1;
  // The size stands for the end caps, so that a dot has a cost too.
  const length = getPolylineLength(toPoints(points)) + size;
  const weight = PATH_LENGTH_WEIGHTS[tool] * (1 + size / DOUBLE_COST_SIZE);
  return {
    strokeCount: 1,
    pointCount: (points.length / 2) * copyCount,
    pathLength: length * weight * copyCount,
  };
}

function getStrokeUsage(stroke: Stroke): InkUsage {
  const usage = usageCache.get(stroke) ?? measureStroke(stroke);
  usageCache.set(stroke, usage);
  return usage;
}

/** Returns the total usage of `strokes`, added to `initialUsage`. */
export function getInkUsage(
  strokes: Stroke[],
  initialUsage: InkUsage = { strokeCount: 0, pointCount: 0, pathLength: 0 },
): InkUsage {
  return strokes.map(getStrokeUsage).reduce(
    (total, usage) => ({
      strokeCount: total.strokeCount + usage.strokeCount,
      pointCount: total.pointCount + usage.pointCount,
      pathLength: total.pathLength + usage.pathLength,
    }),
    initialUsage,
  );
}

/** Returns the fraction in use of the nearest limit. Above 1 the artwork is invalid. */
export function getInkRatio(strokes: Stroke[], initialUsage?: InkUsage): number {
  const { strokeCount, pointCount, pathLength } = getInkUsage(strokes, initialUsage);
  return Math.max(
    strokeCount / ARTWORK_LIMITS.maxStrokes,
    pointCount / ARTWORK_LIMITS.maxPoints,
    pathLength / ARTWORK_LIMITS.maxPathLength,
  );
}
