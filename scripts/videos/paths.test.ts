import { createEllipsePath, mirrorPath, samplePath } from './paths';

test('measures a path of straight lines', () => {
  expect(samplePath('M0,0 L30,40 L30,50').length).toBeCloseTo(60);
});

test('measures a circle as its circumference', () => {
  expect(samplePath(createEllipsePath(0, 0, 100)).length).toBeCloseTo(628.3, 0);
});

test('ends at the last point of a curve', () => {
  expect(samplePath('M0,0 Q50,100 100,0').end).toEqual({ x: 100, y: 0 });
});

test('rejects an unsupported command', () => {
  expect(() => samplePath('M0,0 h10')).toThrow('received "M0,0 h10"');
});

test('mirrors only the x coordinates', () => {
  expect(mirrorPath('M100,20 Q250.5,40 300,60')).toBe('M500,20 Q349.5,40 300,60');
});
