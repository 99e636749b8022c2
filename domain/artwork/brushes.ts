import { colord } from 'colord';

import {
  createCurvePath,
  createDotPath,
  getDirection,
  getPolylineLength,
  sampleCurve,
  splitPolyline,
  toPoints,
} from './geometry';
import type { Point } from './geometry';
import { ARTWORK_SIZE } from './limits';
import { createOutlinePaths } from './outline';
import { createRandomGenerator } from './random';
import type { Stroke, ToolId } from './schema';
import { createShape } from './shapes';
import type { Shape } from './shapes';

/** `points` is never empty. */
type ShapeFactory = (points: Point[], color: string, size: number) => Shape[];

const FILL_OUTLINE_WIDTH = 4;
const GRAIN_TILE_SIZE = 54;
const GRAIN_SPECK_COUNT = 380;
const RAINBOW_HUE_STEP = 9;
const RAINBOW_SAMPLES_PER_BAND = 3;
const SPRAY_DOTS_PER_BURST = 40;
const GLOW_HALOS = [
  { widthRatio: 2, opacity: 0.06 },
  { widthRatio: 1.65, opacity: 0.1 },
  { widthRatio: 1.35, opacity: 0.17 },
  { widthRatio: 1.05, opacity: 0.3 },
  { widthRatio: 0.75, opacity: 1 },
];

function createGrainPath(): string {
  const getRandom = createRandomGenerator(7919);
  return Array.from({ length: GRAIN_SPECK_COUNT }, () => {
    const width = 2 + Math.floor(getRandom() * 3);
    const height = 1 + Math.floor(getRandom() * 3);
    const x = Math.floor(getRandom() * GRAIN_TILE_SIZE) - 1;
    const y = Math.floor(getRandom() * GRAIN_TILE_SIZE) - 1;
    return `M${x} ${y}l${width} -1l1 ${height}l${-width} 1z`;
  }).join('');
}

/** The repeating tile of wax specks that a `grain` shape is painted with. */
export const GRAIN_TILE = { size: GRAIN_TILE_SIZE, path: createGrainPath() };

function getSampleSpacing(size: number): number {
  return 5 + size / 16;
}

const createPenShapes: ShapeFactory = (points, color, size) => [
  createShape(createCurvePath(points), color, { strokeWidth: size }),
];

/** Pointed ends, and heavier downstrokes, as in brush lettering. */
const createBrushShapes: ShapeFactory = (points, color, size) => {
  const length = getPolylineLength(points);
  if (length < size) return createPenShapes(points, color, size);
  const samples = sampleCurve(points, getSampleSpacing(size));
  const windowSize = Math.ceil(size / getSampleSpacing(size)) + 2;
  const lastIndex = samples.length - 1;
  const startTaperLength = Math.min(lastIndex * 0.3, windowSize * 1.5);
  const endTaperLength = Math.min(lastIndex * 0.5, windowSize * 4);
  const discs = samples.map((sample, index) => {
    const before = samples[Math.max(0, index - windowSize)] ?? sample;
    const after = samples[Math.min(lastIndex, index + windowSize)] ?? sample;
    const pressure = 1 + 0.3 * getDirection(before, after).y;
    const taper = Math.min(1, index / startTaperLength, (lastIndex - index) / endTaperLength);
    return { ...sample, radius: (size / 2) * pressure * (0.15 + 0.85 * Math.sin((taper * Math.PI) / 2)) };
  });
  return createOutlinePaths(discs).map((path) => createShape(path, color));
};

const createMarkerShapes: ShapeFactory = (points, color, size) => [
  createShape(createCurvePath(points), color, { strokeWidth: size, opacity: 0.55, lineCap: 'square' }),
];

const createCrayonShapes: ShapeFactory = (points, color, size) => {
  const path = createCurvePath(points);
  return [
    createShape(path, color, { strokeWidth: size * 0.8, opacity: 0.45 }),
    createShape(path, color, { strokeWidth: size + 2, paint: 'grain' }),
  ];
};

const createGlowShapes: ShapeFactory = (points, color, size) => {
  const path = createCurvePath(points);
  return [
    ...GLOW_HALOS.map(({ widthRatio, opacity }) =>
      createShape(path, color, { strokeWidth: size * widthRatio, opacity }),
    ),
    createShape(path, '#FFFFFF', { strokeWidth: size * 0.34, opacity: 0.9 }),
  ];
};

/** Opaque bands in drawing order. The first hue depends on the height, so dots differ and mirror images match. */
const createRainbowShapes: ShapeFactory = (points, _color, size) => {
  const samples = sampleCurve(points, getSampleSpacing(size));
  const firstHue = points[0]?.y ?? 0;
  return splitPolyline(samples, RAINBOW_SAMPLES_PER_BAND).map((band, index) => {
    const color = colord({ h: (firstHue + 360 + index * RAINBOW_HUE_STEP) % 360, s: 92, l: 61 }).toHex();
    return createShape(createCurvePath(band), color, { strokeWidth: size });
  });
};

/** The seed is the first point, so dots stay where they are while the stroke grows. */
const createSprayShapes: ShapeFactory = (points, color, size) => {
  const getRandom = createRandomGenerator(points[0] ? points[0].x * 7919 + points[0].y * 104_729 : 0);
  const radius = 10 + size * 0.55;
  const dots = sampleCurve(points, 12 + radius * 0.3).flatMap(({ x, y }) =>
    Array.from({ length: SPRAY_DOTS_PER_BURST }, () => {
      const angle = getRandom() * 2 * Math.PI;
      const distance = radius * getRandom() ** 0.7;
      return createDotPath({ x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) });
    }),
  );
  return [createShape(dots.join(''), color, { strokeWidth: 2.5 + size / 28, opacity: 0.85 })];
};

const createFillShapes: ShapeFactory = (points, color, size) => {
  if (points.length === 1) return createPenShapes(points, color, size);
  const path = `${createCurvePath(points)}Z`;
  return [createShape(path, color), createShape(path, color, { strokeWidth: FILL_OUTLINE_WIDTH })];
};

/** A filled outline rather than a stroked line, because a clip path ignores stroke width. */
const createEraserShapes: ShapeFactory = (points, color, size) => {
  const discs = sampleCurve(points, getSampleSpacing(size)).map((sample) => ({
    ...sample,
    radius: size / 2,
  }));
  return createOutlinePaths(discs).map((path) => createShape(path, color, { paint: 'background' }));
};

const SHAPE_FACTORIES: Record<ToolId, ShapeFactory> = {
  pen: createPenShapes,
  brush: createBrushShapes,
  marker: createMarkerShapes,
  crayon: createCrayonShapes,
  glow: createGlowShapes,
  rainbow: createRainbowShapes,
  spray: createSprayShapes,
  fill: createFillShapes,
  eraser: createEraserShapes,
};

/** Returns the shapes that draw `stroke`, bottom first. */
export function getStrokeShapes({ tool, color, size, isMirrored, points: coordinates }: Stroke): Shape[] {
  const points = toPoints(coordinates);
  const copies = isMirrored ? [points, points.map(({ x, y }) => ({ x: ARTWORK_SIZE - x, y }))] : [points];
  return copies.flatMap((copy) => SHAPE_FACTORIES[tool](copy, color, size));
}
