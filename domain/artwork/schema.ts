import { z } from 'zod';

import { gifIdSchema } from '../gifs';
import { stickerIdSchema } from '../pictures';

import { ARTWORK_LIMITS, ARTWORK_SIZE } from './limits';
import { getInkRatio } from './usage';

export { ARTWORK_LIMITS, ARTWORK_SIZE };

export const TOOL_IDS = [
  'pen',
  'brush',
  'marker',
  'crayon',
  'glow',
  'rainbow',
  'spray',
  'fill',
  'eraser',
] as const;
export const PATTERN_IDS = [
  'dots',
  'grid',
  'lines',
  'stripes',
  'checks',
  'waves',
  'stars',
  'hearts',
  'sprinkles',
] as const;

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

/** Checks the length before the items, so that an oversized array costs one issue and no iteration. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
  return z
    .custom<unknown[]>((value) => Array.isArray(value) && value.length <= maxLength)
    .pipe(z.array(itemSchema));
}

/** One check for the whole array: a schema per number is slow, and would report each invalid one. */
function isPointList(value: unknown): boolean {
  const { coordinate, maxPointsPerStroke } = ARTWORK_LIMITS;
  return (
    Array.isArray(value) &&
    value.length >= 2 &&
    value.length <= maxPointsPerStroke * 2 &&
    value.length % 2 === 0 &&
    value.every((item) => Number.isInteger(item) && item >= coordinate.min && item <= coordinate.max)
  );
}

/** Colors are written into SVG attributes unescaped, so only `#RRGGBB` is accepted. */
const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);

const strokeSchema = z.strictObject({
  tool: z.enum(TOOL_IDS),
  /** The rainbow and the eraser ignore it. */
  color: colorSchema,
  /** The stroke's width. */
  size: createRangeSchema(ARTWORK_LIMITS.strokeSize),
  /** Draws the stroke a second time, reflected in the vertical center line. */
  isMirrored: z.boolean(),
  /** `[x0, y0, x1, y1, …]`. A curve passes through each point; a turn of over 80° is a corner. */
  points: z.custom<number[]>(isPointList),
});

/** `x` and `y` locate the image's center; `rotation` is in clockwise degrees. */
const positionFields = {
  x: createRangeSchema({ min: 0, max: ARTWORK_SIZE }),
  y: createRangeSchema({ min: 0, max: ARTWORK_SIZE }),
  rotation: createRangeSchema({ min: -180, max: 180 }),
};

const stickerPlacementSchema = z.strictObject({
  stickerId: stickerIdSchema,
  ...positionFields,
  size: createRangeSchema(ARTWORK_LIMITS.stickerSize),
});

export const gifPlacementSchema = z.strictObject({
  gifId: gifIdSchema,
  ...positionFields,
  size: createRangeSchema(ARTWORK_LIMITS.gifSize),
});

/** Layers from bottom to top: background (or photo), strokes, stickers, GIFs. */
export const artworkSchema = z
  .strictObject({
    version: z.literal(1),
    background: z.strictObject({ color: colorSchema, pattern: z.enum(PATTERN_IDS).optional() }),
    /** The photo travels beside the document as a square JPEG, and covers the background. */
    hasPhoto: z.boolean(),
    strokes: createListSchema(strokeSchema, ARTWORK_LIMITS.maxStrokes),
    stickers: createListSchema(stickerPlacementSchema, ARTWORK_LIMITS.maxStickers),
    gifs: createListSchema(gifPlacementSchema, ARTWORK_LIMITS.maxGifs),
  })
  .refine(({ strokes }): boolean => getInkRatio(strokes) <= 1, {
    path: ['strokes'],
    error: `strokes exceed ${ARTWORK_LIMITS.maxStrokes} strokes, ${ARTWORK_LIMITS.maxPoints} points or a path length of ${ARTWORK_LIMITS.maxPathLength}`,
  });

export type Artwork = z.infer<typeof artworkSchema>;
export type Background = Artwork['background'];
export type Stroke = z.infer<typeof strokeSchema>;
export type StickerPlacement = z.infer<typeof stickerPlacementSchema>;
export type GifPlacement = z.infer<typeof gifPlacementSchema>;
export type Placement = Omit<GifPlacement, 'gifId'>;
export type ToolId = (typeof TOOL_IDS)[number];
export type PatternId = (typeof PATTERN_IDS)[number];

export function createEmptyArtwork(): Artwork {
  return {
    version: 1,
    background: { color: '#FFFFFF' },
    hasPhoto: false,
    strokes: [],
    stickers: [],
    gifs: [],
  };
}

/** A background color or pattern alone is not a picture, and neither are eraser strokes. */
export function isArtworkEmpty({ hasPhoto, strokes, stickers, gifs }: Artwork): boolean {
  return (
    !hasPhoto && stickers.length === 0 && gifs.length === 0 && strokes.every(({ tool }) => tool === 'eraser')
  );
}
