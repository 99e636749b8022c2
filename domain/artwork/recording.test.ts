import { extendRecording, startRecording } from './recording';

const PEN = { tool: 'pen', color: '#112233', size: 8, isMirrored: false };
const NO_USAGE = { strokeCount: 0, pointCount: 0, pathLength: 0 };

function recordTouch([first, ...rest], brush = PEN, usage = NO_USAGE) {
  return rest.reduce(
    (recording, [x, y]) => extendRecording(recording, { x, y }),
    startRecording(brush, { x: first[0], y: first[1] }, usage),
  );
}

test('points are stored as integers', () => {
  expect(
    recordTouch([
      [10.4, 20.6],
      [50.5, 20.1],
    ]).strokes[0].points,
  ).toEqual([10, 21, 51, 20]);
});

test('a trembling tap stays a dot', () => {
  expect(
    recordTouch([
      [10, 10],
      [13, 12],
      [9, 8],
    ]).strokes[0].points,
  ).toEqual([10, 10]);
});

test('a finger far outside the canvas is held at the margin', () => {
  expect(
    recordTouch([
      [10, 10],
      [-900, 4000],
    ]).strokes[0].points,
  ).toEqual([10, 10, -120, 1200]);
});

test('a touch of more than 2,000 points continues in a second stroke', () => {
  const points = Array.from({ length: 2001 }, (_, index) => [(index % 2) * 10, 0]);

  const { strokes } = recordTouch(points, { ...PEN, tool: 'marker' });

  expect(strokes[1].points).toEqual([10, 0, 0, 0]);
});

test('a touch on a full artwork records nothing', () => {
  const recording = recordTouch([[10, 10]], PEN, { ...NO_USAGE, strokeCount: 2000 });

  expect(recording).toMatchObject({ strokes: [], isOutOfInk: true });
});

test('a stroke stops at the last point within the limits', () => {
  const recording = recordTouch(
    [
      [0, 0],
      [50, 0],
      [900, 0],
      [60, 0],
    ],
    PEN,
    { ...NO_USAGE, pathLength: 999_900 },
  );

  expect(recording).toMatchObject({ strokes: [{ points: [0, 0, 50, 0] }], isOutOfInk: true });
});
