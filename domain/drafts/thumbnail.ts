import type { Artwork, Stroke } from '../artwork/schema';
import { getInkUsage } from '../artwork/usage';

const MAX_STROKES = 250;
const TARGET_POINT_COUNT = 5000;
/** A stroke with fewer points than this would lose its shape. */
const MIN_POINTS_PER_STROKE = 8;

function getLargestStrokes(strokes: Stroke[]): Stroke[] {
  const getArea = (stroke: Stroke): number => getInkUsage([stroke]).pathLength * stroke.size;
  const largest = new Set([...strokes].sort((a, b) => getArea(b) - getArea(a)).slice(0, MAX_STROKES));
  return strokes.filter((stroke) => largest.has(stroke));
}

/** Keeps every `maxStep`-th point, and the last one. */
function thinStroke(stroke: Stroke, maxStep: number): Stroke {
  const pointCount = stroke.points.length / 2;
  const step = Math.max(1, Math.min(maxStep, Math.floor(pointCount / MIN_POINTS_PER_STROKE)));
  const isKept = (pointIndex: number): boolean => pointIndex % step === 0 || pointIndex === pointCount - 1;
  return { ...stroke, points: stroke.points.filter((_, index) => isKept(Math.floor(index / 2))) };
}

/** Bounds what a gallery tile parses and draws. A drawing within both limits is unchanged. */
export function createThumbnailArtwork(artwork: Artwork): Artwork {
  const strokes = getLargestStrokes(artwork.strokes);
  const maxStep = Math.ceil(getInkUsage(strokes).pointCount / TARGET_POINT_COUNT);
  return { ...artwork, strokes: strokes.map((stroke) => thinStroke(stroke, maxStep)) };
}
