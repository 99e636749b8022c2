import { colord } from 'colord';

import { createCirclePath, createPolylinePath } from './geometry';
import type { Point } from './geometry';
import { ARTWORK_SIZE } from './limits';
import type { Background, PatternId } from './schema';
import { createShape } from './shapes';
import type { Shape } from './shapes';

function repeatAlongAxis(spacing: number, createPath: (offset: number, index: number) => string): string {
  const count = ARTWORK_SIZE / spacing + 1;
  return Array.from({ length: count }, (_, index) => createPath(index * spacing, index)).join('');
}

/** Repeats a motif on a grid whose odd rows are shifted by half a cell. */
function repeatMotif(spacing: number, createPath: (center: Point) => string): string {
  return repeatAlongAxis(spacing, (y, rowIndex) =>
    repeatAlongAxis(spacing, (x) =>
      createPath({ x: x + ((rowIndex % 2) * spacing) / 2, y: y + spacing / 2 }),
    ),
  );
}

function createStarPath({ x, y }: Point): string {
  const vertices = Array.from({ length: 10 }, (_, index) => {
    const radius = index % 2 === 0 ? 28 : 13;
    const angle = (index * Math.PI) / 5;
    return { x: x + radius * Math.sin(angle), y: y - radius * Math.cos(angle) };
  });
  return `${createPolylinePath(vertices)}Z`;
}

function createHeartPath({ x, y }: Point): string {
  return `M${x} ${y + 24}c-48 -30 -20 -62 0 -37c20 -25 48 7 0 37Z`;
}

function createSprinklePath({ x, y }: Point): string {
  const angle = x * 7 + y * 13;
  const offset = { x: 14 * Math.cos(angle), y: 14 * Math.sin(angle) };
  return createPolylinePath([
    { x: x - offset.x, y: y - offset.y },
    { x: x + offset.x, y: y + offset.y },
  ]);
}

const PATTERN_GEOMETRY: Record<PatternId, Pick<Shape, 'path' | 'strokeWidth'>> = {
  dots: { path: repeatMotif(90, (center) => createCirclePath(center, 12)), strokeWidth: 0 },
  grid: {
    path: repeatAlongAxis(72, (offset) => `M${offset} 0v${ARTWORK_SIZE}M0 ${offset}h${ARTWORK_SIZE}`),
    strokeWidth: 4,
  },
  lines: { path: repeatAlongAxis(90, (y) => `M0 ${y}h${ARTWORK_SIZE}`), strokeWidth: 6 },
  stripes: { path: repeatAlongAxis(90, (offset) => `M${2 * offset} 0L0 ${2 * offset}`), strokeWidth: 56 },
  checks: {
    path: repeatAlongAxis(216, (y) => repeatAlongAxis(216, (x) => `M${x} ${y}h108v216h108v-108h-216Z`)),
    strokeWidth: 0,
  },
  waves: {
    path: repeatAlongAxis(90, (y) => `M0 ${y + 45}q45 -36 90 0${'t90 0'.repeat(11)}`),
    strokeWidth: 10,
  },
  stars: { path: repeatMotif(135, createStarPath), strokeWidth: 0 },
  hearts: { path: repeatMotif(135, createHeartPath), strokeWidth: 0 },
  sprinkles: { path: repeatMotif(90, createSprinklePath), strokeWidth: 12 },
};

/** Returns the shapes of the background; the pattern is a shade of the background's own color. */
export function getBackgroundShapes({ color, pattern }: Background): Shape[] {
  const paper = createShape(`M0 0H${ARTWORK_SIZE}V${ARTWORK_SIZE}H0Z`, color);
  if (!pattern) return [paper];
  const base = colord(color);
  const patternColor = (base.isDark() ? base.lighten(0.14) : base.darken(0.08)).toHex();
  const { path, strokeWidth } = PATTERN_GEOMETRY[pattern];
  return [paper, createShape(path, patternColor, { strokeWidth })];
}
