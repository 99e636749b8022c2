import sharp from 'sharp';

import { composePhoto, readPhoto } from '@/tests/fixtures/photos';

import { countFaces } from './countFaces';
import { normalizePhoto } from './normalizePhoto';

test.each([
  ['no-face-coffee', 0],
  ['no-face-rocket', 0],
  ['one-face', 1],
  ['one-face-exif-rotated', 1],
  ['two-faces', 2],
])('%s.jpg has a face count of %i', async (photoName, expectedCount) => {
  expect(await countFaces(readPhoto(photoName))).toBe(expectedCount);
});

test.each(['no-face-coffee', 'no-face-rocket'])(
  'finds no face in %s.jpg cropped to a square',
  async (photoName) => {
    expect(await countFaces(await normalizePhoto(readPhoto(photoName)))).toBe(0);
  },
);

test('counts a small face in the background', async () => {
  const photo = await composePhoto('one-face', [{ left: 900, top: 120, size: 90 }]);

  expect(await countFaces(photo)).toBe(2);
});

test('does not count a face-like rocket nose beside a small face', async () => {
  const photo = await composePhoto('no-face-rocket', [{ left: 20, top: 20, size: 130 }]);

  expect(await countFaces(photo)).toBe(1);
});

test('counts a face that fills the photo once', async () => {
  const photo = await composePhoto('no-face-rocket', [{ left: 0, top: 0, size: 1080 }]);

  expect(await countFaces(photo)).toBe(1);
});

test.each([90, 180, 270])('counts faces in a photo rotated by %i degrees without EXIF', async (degrees) => {
  const photo = await sharp(readPhoto('two-faces')).rotate(degrees).toBuffer();

  expect(await countFaces(photo)).toBe(2);
});

test('counts faces in a 48-megapixel photo', async () => {
  const photo = await sharp(readPhoto('two-faces')).resize(8000, 6000, { fit: 'contain' }).toBuffer();

  expect(await countFaces(photo)).toBe(2);
});

test('counts faces in a grayscale PNG', async () => {
  const photo = await sharp(readPhoto('two-faces')).toColorspace('b-w').png().toBuffer();

  expect(await countFaces(photo)).toBe(2);
});

test('gives each concurrent call the count of its own photo', async () => {
  const photos = ['two-faces', 'no-face-coffee', 'one-face'].map(readPhoto);

  expect(await Promise.all(photos.map(countFaces))).toEqual([2, 0, 1]);
});

test('rejects a non-image without failing the call queued behind it', async () => {
  const results = await Promise.allSettled([
    countFaces(Buffer.from('text')),
    countFaces(readPhoto('one-face')),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: 1 }]);
});
