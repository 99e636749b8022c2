import type { PictureId } from '@/domain/pictures';

import { getPictureUrl, getTint } from '../shared/dom';
import { getCyclicItem } from '../shared/math';

/** Tints that blend well with the next one. */
const ROUND_TINT_INDEXES = [1, 3, 4];

/** The CSS position and size of each picture. They reach every cell, so no two tiles look alike. */
const PICTURE_SLOTS = [
  '50% 50% / 52%',
  '4% 5% / 25%',
  '50% 1% / 22%',
  '96% 5% / 25%',
  '1% 50% / 22%',
  '99% 50% / 22%',
  '4% 95% / 25%',
  '50% 99% / 22%',
  '96% 95% / 25%',
];

/** Returns a CSS `background` that arranges `pictureIds` on a sunburst, the first in its center. */
export function createArtwork(pictureIds: PictureId[], roundIndex: number): string {
  const tintIndex = getCyclicItem(ROUND_TINT_INDEXES, roundIndex);
  const pictures = PICTURE_SLOTS.map(
    (slot, index) => `url(${getPictureUrl(getCyclicItem(pictureIds, index))}) ${slot} no-repeat`,
  );
  const [topColor, bottomColor] = [tintIndex, tintIndex + 1].map((index) => getTint(index)['tint-strong']);
  return [
    ...pictures,
    'radial-gradient(closest-side, #fffd 56%, #fff6 56.5% 68%, #0000 68.5%)',
    'repeating-conic-gradient(#fff7 0 15deg, #fff3 15.3deg 30deg)',
    `linear-gradient(160deg, ${topColor} 20%, ${bottomColor} 80%)`,
  ].join();
}
