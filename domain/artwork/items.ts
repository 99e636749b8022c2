import type { GifId } from '../gifs';
import type { StickerId } from '../pictures';

import { clampValue, getDistance } from './geometry';
import type { Point } from './geometry';
import { ARTWORK_LIMITS, ARTWORK_SIZE } from './limits';
import type { Artwork, GifPlacement, Placement, StickerPlacement } from './schema';

/** Identifies a sticker or a GIF by its list in the artwork and its index there. */
export interface ItemKey {
  list: 'stickers' | 'gifs';
  index: number;
}

export interface Item extends ItemKey {
  placement: StickerPlacement | GifPlacement;
}

/** A relative change: an offset in canvas units, a size factor and clockwise degrees. */
export interface PlacementChange {
  x?: number;
  y?: number;
  scale?: number;
  rotation?: number;
}

const SIZE_RANGES = { stickers: ARTWORK_LIMITS.stickerSize, gifs: ARTWORK_LIMITS.gifSize };
const POSITION_RANGE = { min: 0, max: ARTWORK_SIZE };
const NEW_STICKER_SIZE = 260;
const NEW_GIF_SIZE = 360;
/** Half of a 44 pt touch target on a phone, in canvas units. */
const MIN_HIT_RADIUS = 66;
const GOLDEN_ANGLE = 2.4;

/** Returns the stickers and GIFs in drawing order. */
export function listItems({ stickers, gifs }: Artwork): Item[] {
  return [
    ...stickers.map((placement, index): Item => ({ list: 'stickers', index, placement })),
    ...gifs.map((placement, index): Item => ({ list: 'gifs', index, placement })),
  ];
}

export function isSameItem(key: ItemKey, other: ItemKey | null): boolean {
  return key.list === other?.list && key.index === other.index;
}

/** Returns the topmost item under `point`. The hit area is round, since an image's corners are empty. */
export function findItemAt(artwork: Artwork, point: Point): Item | undefined {
  return listItems(artwork)
    .reverse()
    .find(
      ({ placement }) => getDistance(placement, point) <= Math.max(MIN_HIT_RADIUS, placement.size * 0.45),
    );
}

/** New items spiral out from the center, so that none hides the one before. */
function getNewPlacement(artwork: Artwork, size: number): Placement {
  const itemCount = listItems(artwork).length;
  const distance = 150 * Math.sqrt(itemCount % 8);
  return {
    x: Math.round(ARTWORK_SIZE / 2 + distance * Math.cos(itemCount * GOLDEN_ANGLE)),
    y: Math.round(ARTWORK_SIZE / 2 + distance * Math.sin(itemCount * GOLDEN_ANGLE)),
    size,
    rotation: 0,
  };
}

export function getFreeItemCount(artwork: Artwork, list: ItemKey['list']): number {
  return (list === 'stickers' ? ARTWORK_LIMITS.maxStickers : ARTWORK_LIMITS.maxGifs) - artwork[list].length;
}

/** Returns `artwork` itself when it holds the maximum number of stickers. */
export function addSticker(artwork: Artwork, stickerId: StickerId): Artwork {
  if (getFreeItemCount(artwork, 'stickers') === 0) return artwork;
  return {
    ...artwork,
    stickers: [...artwork.stickers, { stickerId, ...getNewPlacement(artwork, NEW_STICKER_SIZE) }],
  };
}

/** Returns `artwork` itself when it holds the maximum number of GIFs. */
export function addGif(artwork: Artwork, gifId: GifId): Artwork {
  if (getFreeItemCount(artwork, 'gifs') === 0) return artwork;
  return { ...artwork, gifs: [...artwork.gifs, { gifId, ...getNewPlacement(artwork, NEW_GIF_SIZE) }] };
}

export function removeItem(artwork: Artwork, { list, index }: ItemKey): Artwork {
  return { ...artwork, [list]: artwork[list].filter((_, otherIndex) => otherIndex !== index) };
}

/** Returns `item` after `change`, within the limits. Values stay fractional until `replaceItem`. */
export function transformItem(item: Item, { x = 0, y = 0, scale = 1, rotation = 0 }: PlacementChange): Item {
  const { placement } = item;
  const angle = placement.rotation + rotation;
  return {
    ...item,
    placement: {
      ...placement,
      x: clampValue(placement.x + x, POSITION_RANGE),
      y: clampValue(placement.y + y, POSITION_RANGE),
      size: clampValue(placement.size * scale, SIZE_RANGES[item.list]),
      rotation: angle - 360 * Math.round(angle / 360),
    },
  };
}

/** Returns the change that makes the item's bottom right corner follow a drag of `offset`. */
export function getCornerDragChange({ size, rotation }: Placement, offset: Point): PlacementChange {
  const cornerDistance = size / Math.SQRT2;
  const cornerAngle = ((rotation + 45) * Math.PI) / 180;
  const x = cornerDistance * Math.cos(cornerAngle) + offset.x;
  const y = cornerDistance * Math.sin(cornerAngle) + offset.y;
  return {
    scale: Math.hypot(x, y) / cornerDistance,
    rotation: ((Math.atan2(y, x) - cornerAngle) * 180) / Math.PI,
  };
}

/** Stores `item` with integer values. Returns `artwork` itself when the item has not moved. */
export function replaceItem(artwork: Artwork, { list, index, placement }: Item): Artwork {
  const stored = artwork[list][index];
  const fields = ['x', 'y', 'size', 'rotation'] as const;
  if (!stored || fields.every((field) => stored[field] === Math.round(placement[field]))) return artwork;
  const updated = { ...stored };
  for (const field of fields) updated[field] = Math.round(placement[field]);
  return { ...artwork, [list]: artwork[list].map((other) => (other === stored ? updated : other)) };
}
