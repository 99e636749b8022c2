import { artworkSchema, createEmptyArtwork } from '../artwork/schema';
import { getInkUsage } from '../artwork/usage';

import { createThumbnailArtwork } from './thumbnail';

function buildArtwork(strokeCount, pointCount) {
  const points = Array.from({ length: pointCount * 2 }, (_, index) => Math.floor(index / 4));
  const stroke = { tool: 'pen', color: '#112233', size: 4, isMirrored: false, points };
  return { ...createEmptyArtwork(), strokes: Array.from({ length: strokeCount }, () => ({ ...stroke })) };
}

test('a drawing within the limits is its own thumbnail', () => {
  const artwork = buildArtwork(100, 40);

  expect(createThumbnailArtwork(artwork)).toEqual(artwork);
});

test.each([
  [2000, 30],
  [30, 2000],
])('%i strokes of %i points shrink to a valid, bounded thumbnail', (strokeCount, pointCount) => {
  const thumbnail = artworkSchema.parse(createThumbnailArtwork(buildArtwork(strokeCount, pointCount)));

  expect(thumbnail.strokes.length).toBeLessThanOrEqual(250);
  expect(getInkUsage(thumbnail.strokes).pointCount).toBeLessThan(6000);
});

test('the largest stroke survives, still on top', () => {
  const artwork = buildArtwork(400, 4);
  artwork.strokes[399].size = 100;

  expect(createThumbnailArtwork(artwork).strokes.at(-1).size).toBe(100);
});
