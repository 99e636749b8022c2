import { clampValue } from '@/domain/artwork/geometry';
import {
  type Artwork,
  ARTWORK_LIMITS,
  ARTWORK_SIZE,
  type Background,
  createEmptyArtwork,
  type GifPlacement,
  type Placement,
  type StickerPlacement,
  type Stroke,
} from '@/domain/artwork/schema';
import type { GifId } from '@/domain/gifs';
import type { StickerId } from '@/domain/pictures';
import type { TopicId } from '@/domain/topics';

import { flattenMarks, type Mark, type Marks } from './marks';

const GRID_SIZE = 100;

export interface DemoDrawing {
  artwork: Artwork;
  caption: string;
  tags: string[];
}

interface Sketch {
  caption: string;
  tags: [TopicId, ...string[]];
  background: Background;
  marks: Marks;
  stickers?: StickerPlacement[];
  gifs?: GifPlacement[];
}

function toArtworkUnits(gridUnits: number): number {
  return Math.round((gridUnits * ARTWORK_SIZE) / GRID_SIZE);
}

function toStroke({ tool, color, size, points }: Mark): Stroke {
  const stride = Math.ceil(points.length / ARTWORK_LIMITS.maxPointsPerStroke);
  return {
    tool,
    color,
    size: clampValue(toArtworkUnits(size), ARTWORK_LIMITS.strokeSize),
    isMirrored: false,
    points: points
      .filter((_, index) => index % stride === 0)
      .flat()
      .map((coordinate) => clampValue(toArtworkUnits(coordinate), ARTWORK_LIMITS.coordinate)),
  };
}

function toPlacement(x: number, y: number, size: number, rotation: number): Placement {
  return { x: toArtworkUnits(x), y: toArtworkUnits(y), size: toArtworkUnits(size), rotation };
}

export function placeSticker(
  stickerId: StickerId,
  x: number,
  y: number,
  size: number,
  rotation = 0,
): StickerPlacement {
  return { stickerId, ...toPlacement(x, y, size, rotation) };
}

export function placeGif(gifId: GifId, x: number, y: number, size: number, rotation = 0): GifPlacement {
  return { gifId, ...toPlacement(x, y, size, rotation) };
}

export function createDrawing({ caption, tags, marks, ...layers }: Sketch): DemoDrawing {
  const strokes = flattenMarks(marks).map(toStroke);
  return { caption, tags, artwork: { ...createEmptyArtwork(), ...layers, strokes } };
}
