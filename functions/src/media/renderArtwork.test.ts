import sharp from 'sharp';

import { createRandomGenerator } from '@/domain/artwork/random';
import { createEmptyArtwork, TOOL_IDS } from '@/domain/artwork/schema';

import { renderArtwork } from './renderArtwork';

const LINE = { tool: 'pen', color: '#FF0000', size: 60, isMirrored: false, points: [100, 300, 400, 300] };
const ERASER = { ...LINE, tool: 'eraser', size: 100 };
const RED = [255, 0, 0];
const WHITE = [255, 255, 255];

function createPhoto() {
  const create = { width: 400, height: 400, channels: 3, background: '#0000FF' };
  return sharp({ create })
    .withExif({ IFD0: { Artist: 'A child' } })
    .jpeg()
    .toBuffer();
}

async function renderPixels(fields, photo = null) {
  const { full } = await renderArtwork({ ...createEmptyArtwork(), ...fields }, photo);
  return sharp(full).removeAlpha().raw().toBuffer();
}

function getPixel(pixels, x, y) {
  const offset = (y * 1080 + x) * 3;
  return [...pixels.subarray(offset, offset + 3)];
}

/** Matches a color within 5 levels a channel, since WebP is lossy. */
function approximateColor(channels) {
  return channels.map((channel) => expect.closeTo(channel, -1));
}

function countDifferentChannels(pixels, otherPixels) {
  return pixels.filter((value, index) => Math.abs(value - otherPixels[index]) > 40).length;
}

test('the renditions are WebP squares of 1080 and 900 pixels', async () => {
  const { full, feed } = await renderArtwork(createEmptyArtwork(), null);

  expect(await sharp(full).metadata()).toMatchObject({ format: 'webp', width: 1080, height: 1080 });
  expect(await sharp(feed).metadata()).toMatchObject({ format: 'webp', width: 900, height: 900 });
});

test.each(TOOL_IDS.filter((tool) => tool !== 'eraser'))('a tap with %s makes a dot', async (tool) => {
  const pixels = await renderPixels({ strokes: [{ ...LINE, tool, points: [300, 300] }] });

  expect(countDifferentChannels(pixels, Buffer.alloc(pixels.length, 255))).toBeGreaterThan(500);
});

test.each(['brush', 'marker', 'crayon', 'glow', 'rainbow', 'spray'])(
  '%s looks unlike the pen',
  async (tool) => {
    const penPixels = await renderPixels({ strokes: [LINE] });

    const pixels = await renderPixels({ strokes: [{ ...LINE, tool }] });

    expect(countDifferentChannels(pixels, penPixels)).toBeGreaterThan(4000);
  },
);

test('a marker lets the paper show through', async () => {
  const pixels = await renderPixels({ strokes: [{ ...LINE, tool: 'marker' }] });

  expect(getPixel(pixels, 250, 300)).toEqual(approximateColor([255, 115, 115]));
});

test('fill closes an open outline and colors its inside', async () => {
  const pixels = await renderPixels({
    strokes: [{ ...LINE, tool: 'fill', points: [100, 100, 500, 100, 500, 500] }],
  });

  expect(getPixel(pixels, 400, 200)).toEqual(approximateColor(RED));
  expect(getPixel(pixels, 200, 400)).toEqual(approximateColor(WHITE));
});

test('a mirrored stroke appears on the other side too', async () => {
  const pixels = await renderPixels({ strokes: [{ ...LINE, isMirrored: true }] });

  expect(getPixel(pixels, 830, 300)).toEqual(approximateColor(RED));
});

test.each([
  ['color', { background: { color: '#00FF00' } }],
  ['pattern', { background: { color: '#1B2150', pattern: 'checks' } }],
  ['photo', { hasPhoto: true }],
])('the eraser restores a %s background', async (_, fields) => {
  const photo = await createPhoto();
  const untouchedPixels = await renderPixels(fields, photo);

  const pixels = await renderPixels({ ...fields, strokes: [LINE, ERASER] }, photo);

  expect(countDifferentChannels(pixels, untouchedPixels)).toBe(0);
});

test('a tight eraser zigzag leaves no holes', async () => {
  const points = Array.from({ length: 120 }, (_, index) => [100 + index * 3, 280 + (index % 2) * 40]).flat();

  const pixels = await renderPixels({ strokes: [LINE, { ...ERASER, points }] });

  expect(countDifferentChannels(pixels, Buffer.alloc(pixels.length, 255))).toBe(0);
});

test('a stroke is drawn over the photo', async () => {
  const pixels = await renderPixels({ hasPhoto: true, strokes: [LINE] }, await createPhoto());

  expect(getPixel(pixels, 250, 300)).toEqual(approximateColor(RED));
  expect(getPixel(pixels, 250, 800)).toEqual(approximateColor([0, 0, 255]));
});

test('a sticker turns clockwise around its center', async () => {
  const pixels = await renderPixels({
    stickers: [{ stickerId: 'heart', x: 540, y: 540, size: 800, rotation: 90 }],
  });

  // After a quarter turn the heart's tip points left, and the notch between its lobes is on the right.
  expect(getPixel(pixels, 270, 540)[1]).toBeLessThan(120);
  expect(getPixel(pixels, 830, 540)).toEqual(approximateColor(WHITE));
});

test('a GIF is not drawn into the image', async () => {
  const pixels = await renderPixels({ gifs: [{ gifId: 'wow', x: 540, y: 540, size: 500, rotation: 0 }] });

  expect(getPixel(pixels, 540, 540)).toEqual(approximateColor(WHITE));
});

test("the photo's metadata is dropped", async () => {
  const { full } = await renderArtwork({ ...createEmptyArtwork(), hasPhoto: true }, await createPhoto());

  expect((await sharp(full).metadata()).exif).toBeUndefined();
});

test('a photo of pure noise still fits in 900 KB', async () => {
  const getRandom = createRandomGenerator(1);
  const noise = Buffer.alloc(1080 * 1080 * 3).map(() => (getRandom() < 0.5 ? 0 : 255));
  const photo = await sharp(noise, { raw: { width: 1080, height: 1080, channels: 3 } })
    .png()
    .toBuffer();

  const { full, feed } = await renderArtwork({ ...createEmptyArtwork(), hasPhoto: true }, photo);

  expect(Math.max(full.length, feed.length)).toBeLessThanOrEqual(900_000);
});

test('an artwork whose photo is missing is refused', async () => {
  await expect(renderArtwork({ ...createEmptyArtwork(), hasPhoto: true }, null)).rejects.toThrow(
    'photo is null',
  );
});
