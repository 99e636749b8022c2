import fc from 'fast-check';
import sharp from 'sharp';

import { readPhoto } from '@/tests/fixtures/photos';

import { normalizePhoto } from './normalizePhoto';

function createImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function readFirstPixel(image) {
  return [...(await sharp(image).raw().toBuffer()).subarray(0, 3)];
}

test.each(['jpeg', 'png', 'webp'])('converts a %s file to a 1080 px square JPEG', async (format) => {
  const image = await sharp(readPhoto('no-face-coffee')).toFormat(format).toBuffer();

  const metadata = await sharp(await normalizePhoto(image)).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 1080 });
});

test('crops the sides of a wide photo', async () => {
  const image = await createImage(200, 100, 'white')
    .extend({ left: 50, right: 50, background: 'black' })
    .png()
    .toBuffer();

  expect(await readFirstPixel(await normalizePhoto(image))).toEqual([255, 255, 255]);
});

test('applies the EXIF orientation', async () => {
  const blackTopHalf = createImage(100, 50, 'white').extend({ top: 50, background: 'black' });
  const upsideDown = await blackTopHalf.withMetadata({ orientation: 3 }).jpeg().toBuffer();

  expect(await readFirstPixel(await normalizePhoto(upsideDown))).toEqual([255, 255, 255]);
});

test('strips GPS data', async () => {
  const image = await sharp(readPhoto('one-face'))
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();

  const metadata = await sharp(await normalizePhoto(image)).metadata();

  expect(metadata.exif).toBeUndefined();
});

test('flattens transparency onto white', async () => {
  const image = await createImage(10, 10, '#0000').png().toBuffer();

  expect(await readFirstPixel(await normalizePhoto(image))).toEqual([255, 255, 255]);
});

test('accepts a 48-megapixel photo', async () => {
  expect(await normalizePhoto(await createImage(8064, 6048).jpeg().toBuffer())).not.toBeNull();
});

test('refuses a 64-megapixel photo', async () => {
  expect(await normalizePhoto(await createImage(8000, 8000).jpeg().toBuffer())).toBeNull();
});

test.each(['jpeg', 'png', 'webp'])('refuses a truncated %s file', async (format) => {
  const image = await sharp(readPhoto('one-face')).toFormat(format).toBuffer();

  expect(await normalizePhoto(image.subarray(0, image.length * 0.9))).toBeNull();
});

test('refuses a GIF file', async () => {
  expect(await normalizePhoto(await createImage(10, 10).gif().toBuffer())).toBeNull();
});

test.each([
  ['an empty file', ''],
  ['a text file', 'not an image'],
  ['an SVG file', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
])('refuses %s', async (_description, content) => {
  expect(await normalizePhoto(Buffer.from(content))).toBeNull();
});

test.each(['jpeg', 'png', 'webp'])(
  'a %s file with overwritten bytes is refused or becomes a JPEG',
  async (format) => {
    const image = await createImage(16, 16).toFormat(format).toBuffer();
    const overwrites = fc.array(fc.tuple(fc.nat(image.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 8,
    });

    await fc.assert(
      fc.asyncProperty(overwrites, async (pairs) => {
        const damagedImage = Buffer.from(image);
        for (const [offset, byte] of pairs) damagedImage[offset] = byte;

        const photo = await normalizePhoto(damagedImage);

        expect([undefined, 'ffd8ff']).toContain(photo?.toString('hex', 0, 3));
      }),
      { seed: 1, numRuns: 20 },
    );
  },
);
