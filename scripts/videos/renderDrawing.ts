import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

import { COLORS, type Lesson, type Shape } from './lesson';
import type { Point } from './paths';
import type { Frame } from './timeline';

extend([mixPlugin]);

const LINE_WIDTH = 7;
const SPARKLE_PATH = 'M0,-20 Q3,-3 20,0 Q3,3 0,20 Q-3,3 -20,0 Q-3,-3 0,-20';
const SPARKLES = [
  { x: 40, y: 70, scale: 1.2, fill: COLORS.yellow },
  { x: 78, y: 32, scale: 0.6, fill: COLORS.white },
  { x: 562, y: 56, scale: 0.9, fill: COLORS.violet },
  { x: 36, y: 480, scale: 0.8, fill: COLORS.pink },
];

/** Returns `color` as it appears in `frame`. The lesson's colors fade in one by one, the background last. */
export function getFadedColor(lesson: Lesson, frame: Frame, color: string): string {
  // Pupils are filled by the pencil.
  if (color === COLORS.ink) return color;
  const fills = lesson.steps.flatMap((step) => step.shapes).flatMap((shape) => shape.fill ?? []);
  const colors = [...new Set([...fills, lesson.background])].filter(
    (fill) => fill !== COLORS.ink && fill !== COLORS.white,
  );
  const ratio = clampRatio(frame.colorProgress * colors.length - colors.indexOf(color));
  return ratio === 1 ? color : colord(COLORS.white).mix(color, ratio).toHex();
}

function clampRatio(ratio: number): number {
  return Math.min(1, Math.max(0, ratio));
}

function renderShape(lesson: Lesson, frame: Frame, shape: Shape): string {
  if (shape === frame.partialLine?.shape) {
    const points = frame.partialLine.points.map(({ x, y }) => `${x},${y}`).join(' ');
    return `<polyline points="${points}" fill="none" stroke="${COLORS.ink}"/>`;
  }
  const fill = shape.fill ? getFadedColor(lesson, frame, shape.fill) : 'none';
  return `<path d="${shape.path} ${shape.sharedEdge ?? ''}" fill="${fill}" stroke="${COLORS.ink}"/>`;
}

function renderAccents(lesson: Lesson, frame: Frame): string {
  const accents = lesson.accents.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`);
  const sparkles = SPARKLES.map(
    ({ x, y, scale, fill }) =>
      `<path d="${SPARKLE_PATH}" fill="${fill}" transform="translate(${x} ${y}) scale(${scale})"/>`,
  );
  const opacityInLastQuarter = clampRatio(frame.colorProgress * 4 - 3);
  return `<g fill-opacity="${opacityInLastQuarter}">${accents.join('')}${sparkles.join('')}</g>`;
}

function renderPencil({ x, y }: Point): string {
  return `<g transform="translate(${x} ${y}) rotate(-48)">
    <path d="M0,0 L30,-12 V12Z" fill="#F6D3A5"/>
    <path d="M-2,0 L11,-4.5 V4.5Z" fill="${COLORS.ink}"/>
    <rect x="92" y="-12" width="36" height="24" rx="9" fill="${COLORS.pink}"/>
    <rect x="30" y="-12" width="72" height="24" fill="${COLORS.yellow}"/>
    <rect x="30" y="4" width="72" height="8" fill="#F2B327"/>
    <rect x="100" y="-12" width="10" height="24" fill="#B9C0CF"/>
  </g>`;
}

/** Returns the SVG elements of the drawing and the pencil, in the coordinates of `DRAWING_SIZE`. */
export function renderDrawing(lesson: Lesson, frame: Frame): string {
  const shapes = frame.partialLine
    ? [...frame.finishedShapes, frame.partialLine.shape]
    : frame.finishedShapes;
  const backToFront = [
    ...shapes.filter((shape) => shape.isBehind).reverse(),
    ...shapes.filter((shape) => !shape.isBehind),
  ];
  return `<g stroke-width="${LINE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
    ${backToFront.map((shape) => renderShape(lesson, frame, shape)).join('')}
  </g>
  ${renderAccents(lesson, frame)}
  ${frame.pencilTip ? renderPencil(frame.pencilTip) : ''}`;
}
