import { sampleRegion } from './sampleRegion';

/** A 4 × 4 frame whose red channel is 10 × row + column. */
const FRAME = {
  pixels: Uint8Array.from(
    { length: 64 },
    (_, index) => 10 * Math.floor(index / 16) + (Math.floor(index / 4) % 4),
  ),
  size: 4,
};

function sampleRed(region, outputSize) {
  return [...sampleRegion(FRAME, region, outputSize)].filter((_, index) => index % 3 === 0);
}

test('copies an aligned region', () => {
  expect(sampleRed({ x: 2, y: 2, scale: 2, angle: 0 }, 2)).toEqual([11, 12, 21, 22]);
});

test('returns a rotated region upright', () => {
  expect(sampleRed({ x: 2, y: 2, scale: 2, angle: Math.PI / 2 }, 2)).toEqual([12, 22, 11, 21]);
});

test('interpolates between pixels', () => {
  expect(sampleRed({ x: 2, y: 2, scale: 2, angle: 0 }, 1)).toEqual([16.5]);
});

test('is black outside the frame', () => {
  expect(sampleRed({ x: 4, y: 2, scale: 2, angle: 0 }, 2)).toEqual([13, 0, 23, 0]);
});
