import { createCurvePath, getDistance, sampleCurve, splitPolyline, toPoints } from './geometry';

test('toPoints drops consecutive duplicates', () => {
  expect(toPoints([1, 2, 1, 2, 3, 4])).toEqual([
    { x: 1, y: 2 },
    { x: 3, y: 4 },
  ]);
});

test('sampleCurve spaces samples evenly and keeps both ends', () => {
  const samples = sampleCurve(toPoints([0, 0, 25, 0]), 10);

  expect(samples.map(({ x }) => Math.round(x))).toEqual([0, 10, 20, 25]);
});

test('a circle drawn with eight points stays round between them', () => {
  const points = Array.from({ length: 11 }, (_, index) => ({
    x: 300 * Math.cos((index * Math.PI) / 4),
    y: 300 * Math.sin((index * Math.PI) / 4),
  }));

  // The first and last segments have no neighbor to curve toward.
  const samples = sampleCurve(points, 10).slice(24, -24);

  expect(Math.min(...samples.map((sample) => getDistance({ x: 0, y: 0 }, sample)))).toBeGreaterThan(297);
});

test('a right angle stays a corner', () => {
  expect(createCurvePath(toPoints([0, 0, 30, 0, 30, 30]))).toBe('M0 0C10 0 20 0 30 0C30 10 30 20 30 30');
});

test('splitPolyline starts each run where the previous one ends', () => {
  expect(splitPolyline([1, 2, 3, 4, 5, 6], 2)).toEqual([
    [1, 2, 3],
    [3, 4, 5],
    [5, 6],
  ]);
});
