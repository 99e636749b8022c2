import type { VideoDefinition } from '@/domain/videos/schema';

import { createEllipsePath, mirrorPath } from './paths';

export const COLORS = {
  ink: '#33202E',
  white: '#FFFFFF',
  cream: '#FFF3DC',
  yellow: '#FFD34E',
  orange: '#FFAA5C',
  red: '#FF6B6B',
  pink: '#FF9DBB',
  lightPink: '#FFD0DF',
  violet: '#A98FF3',
  navy: '#6577C4',
  blue: '#62BDF8',
  lightBlue: '#C9ECFF',
  mint: '#8FE3CF',
  green: '#86D98C',
  darkGreen: '#55BB73',
};

export const BACKGROUNDS = {
  peach: '#FFE3CC',
  blue: '#D5EEFE',
  violet: '#E9E3FA',
  green: '#DAF3E3',
  pink: '#FFDFE9',
  yellow: '#FFF1C2',
};

export type Shape = {
  /** The line that the pencil draws, in the syntax that `samplePath` accepts. */
  path: string;
  /** Path commands that close the shape along a line drawn earlier, which the pencil does not retrace. */
  sharedEdge?: string;
  fill?: string;
  /** Paints the shape under all earlier ones, so that its ends tuck behind them. */
  isBehind?: boolean;
};

export type Lesson = Pick<VideoDefinition, 'title' | 'topicId' | 'tags'> & {
  id: string;
  background: string;
  steps: { caption: string; shapes: Shape[] }[];
  /** Patches of color without an outline, such as cheeks. They appear in the coloring step. */
  accents: { path: string; fill: string }[];
};

/** Returns `shape` and its reflection across the vertical center line. */
export function createMirroredPair<Item extends { path: string }>(shape: Item): Item[] {
  return [shape, { ...shape, path: mirrorPath(shape.path) }];
}

/** The point midway between the eyes, and each eye's distance from it. */
type Face = { x: number; y: number; eyeOffset: number };

export function createEyes({ x, y, eyeOffset }: Face): Shape[] {
  return [x - eyeOffset, x + eyeOffset].flatMap((eyeX) => [
    { path: createEllipsePath(eyeX, y, 16, 19), fill: COLORS.ink },
    { path: createEllipsePath(eyeX + 4, y - 7, 9.5), fill: COLORS.white },
  ]);
}

export function createSmile({ x, y }: Face): Shape {
  const [left, right, top, bottom] = [x - 19, x + 19, y + 16, y + 48];
  return {
    path: `M${left},${top} Q${x},${top + 5} ${right},${top} C${right},${bottom} ${left},${bottom} ${left},${top}`,
    fill: COLORS.red,
  };
}

export function createCheeks({ x, y, eyeOffset }: Face): Lesson['accents'] {
  return [x - eyeOffset - 20, x + eyeOffset + 20].map((cheekX) => ({
    path: createEllipsePath(cheekX, y + 34, 18, 11),
    fill: COLORS.pink,
  }));
}
