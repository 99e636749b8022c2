import fc from 'fast-check';

import { artworkSchema, createEmptyArtwork, isArtworkEmpty } from './schema';

const DOT = { tool: 'pen', color: '#112233', size: 10, isMirrored: false, points: [5, 5] };
const GIF = { gifId: 'wow', x: 540, y: 540, size: 300, rotation: 0 };
const STICKER = { stickerId: 'koala', x: 540, y: 540, size: 300, rotation: 0 };

function createArtwork(fields) {
  return { ...createEmptyArtwork(), ...fields };
}

function createZigzag(pointCount, width) {
  return {
    ...DOT,
    points: Array.from({ length: pointCount }, (_, index) => [(index % 2) * width, 0]).flat(),
  };
}

test.each([
  ['a stroke, a sticker and a GIF', { strokes: [DOT], stickers: [STICKER], gifs: [GIF] }],
  ['2,000 strokes', { strokes: Array(2000).fill(DOT) }],
  ['60,000 points', { strokes: Array(30).fill(createZigzag(2000, 1)) }],
])('the schema accepts %s', (_, fields) => {
  expect(artworkSchema.safeParse(createArtwork(fields)).success).toBe(true);
});

test.each([
  ['another version', { version: 2 }],
  ['an unknown field', { title: 'Whale' }],
  ['markup in a stroke color', { strokes: [{ ...DOT, color: '#112233"/><g' }] }],
  ['a background color that is not hex', { background: { color: 'red' } }],
  ['a stroke without points', { strokes: [{ ...DOT, points: [] }] }],
  ['an odd number of coordinates', { strokes: [{ ...DOT, points: [1, 2, 3] }] }],
  ['a fractional coordinate', { strokes: [{ ...DOT, points: [1.5, 2] }] }],
  ['a point far outside the canvas', { strokes: [{ ...DOT, points: [5000, 2] }] }],
  ['2,001 strokes', { strokes: Array(2001).fill(DOT) }],
  ['60,001 points', { strokes: [...Array(30).fill(createZigzag(2000, 1)), DOT] }],
  ['a path longer than 1,000,000 units', { strokes: [createZigzag(1002, 1000)] }],
  ['a sticker outside the catalogue', { stickers: [{ ...STICKER, stickerId: 'beer' }] }],
  ['31 stickers', { stickers: Array(31).fill(STICKER) }],
  ['7 GIFs', { gifs: Array(7).fill(GIF) }],
  ['a GIF that covers the canvas', { gifs: [{ ...GIF, size: 1080 }] }],
  ['a GIF centered outside the canvas', { gifs: [{ ...GIF, x: -1 }] }],
])('the schema refuses %s', (_, fields) => {
  expect(artworkSchema.safeParse(createArtwork(fields)).success).toBe(false);
});

test.each([
  ['only a background', { background: { color: '#000000', pattern: 'stars' } }, true],
  ['only eraser strokes', { strokes: [{ ...DOT, tool: 'eraser' }] }, true],
  ['a dot', { strokes: [DOT] }, false],
  ['a sticker', { stickers: [STICKER] }, false],
  ['a GIF', { gifs: [GIF] }, false],
  ['a photo', { hasPhoto: true }, false],
])('isArtworkEmpty judges an artwork with %s', (_, fields, expected) => {
  expect(isArtworkEmpty(createArtwork(fields))).toBe(expected);
});

test.each([
  ['strokes', { strokes: Array(1_000_000).fill(0) }],
  ['stickers', { stickers: Array(1_000_000).fill(0) }],
  ['GIFs', { gifs: Array(1_000_000).fill(0) }],
  ['coordinates', { strokes: [{ ...DOT, points: Array(1_000_000).fill('') }] }],
])('a million invalid %s cost one issue', (_, fields) => {
  expect(artworkSchema.safeParse(createArtwork(fields)).error.issues).toHaveLength(1);
});

test('any JSON value in any field is refused, or parsed unchanged', () => {
  const replaceField = (object) =>
    fc
      .tuple(fc.constantFrom(...Object.keys(object)), fc.jsonValue())
      .map(([key, value]) => ({ ...object, [key]: value }));
  const artworks = fc.oneof(
    replaceField(createArtwork({ strokes: [DOT] })),
    replaceField(DOT).map((stroke) => createArtwork({ strokes: [stroke] })),
    replaceField(STICKER).map((sticker) => createArtwork({ stickers: [sticker] })),
    replaceField(GIF).map((gif) => createArtwork({ gifs: [gif] })),
  );

  fc.assert(
    fc.property(artworks, (artwork) => {
      expect([undefined, artwork]).toContainEqual(artworkSchema.safeParse(artwork).data);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
