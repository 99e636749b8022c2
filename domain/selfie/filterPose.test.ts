import fc from 'fast-check';

import { applyGesture, COVERED_ZONES, getAnchoredPose } from './filterPose';
import { applyPose, toLocalPoint } from './geometry';

/** A face in face units, whose nose tip is shifted by `noseOffset` as on a turned head. */
function createLandmarks(pose, noseOffset = { x: 0, y: 0 }) {
  const transform = (...points) => points.map(([x, y]) => applyPose(pose, { x, y }));
  return {
    leftEye: transform([-72, 0], [-28, 0], [-50, -8], [-50, 8]),
    rightEye: transform([72, 0], [28, 0], [50, -8], [50, 8]),
    nose: transform([-34, 55], [34, 55], [noseOffset.x, 70 + noseOffset.y]),
    chin: transform([0, 165]),
    forehead: transform([0, -80]),
  };
}

function isInZone({ halfWidth, top, bottom }, { x, y }) {
  const epsilon = 1e-6;
  return Math.abs(x) <= halfWidth + epsilon && y >= top - epsilon && y <= bottom + epsilon;
}

function expectPose(pose, expected) {
  for (const key of ['x', 'y', 'scale', 'angle']) expect(pose[key]).toBeCloseTo(expected[key]);
}

describe('getAnchoredPose', () => {
  test("follows the face's position, size and tilt", () => {
    const landmarks = createLandmarks({ x: 300, y: 400, scale: 2, angle: 0.5 });

    expectPose(getAnchoredPose(landmarks), { x: 300, y: 400, scale: 2, angle: 0.5 });
  });

  test('keeps every eye and nose point in its covered zone, on a turned head too', () => {
    const range = (min, max) => fc.double({ min, max, noNaN: true });
    const poses = fc.record({
      x: range(0, 1000),
      y: range(0, 1000),
      scale: range(0.1, 4),
      angle: range(-3, 3),
    });
    const noseOffsets = fc.record({ x: range(-80, 80), y: range(-60, 40) });

    fc.assert(
      fc.property(poses, noseOffsets, (facePose, noseOffset) => {
        const landmarks = createLandmarks(facePose, noseOffset);
        const pose = getAnchoredPose(landmarks);
        const isCovered = (zone, points) =>
          points.every((point) => isInZone(zone, toLocalPoint(pose, point)));
        return (
          isCovered(COVERED_ZONES.eyes, [...landmarks.leftEye, ...landmarks.rightEye]) &&
          isCovered(COVERED_ZONES.nose, landmarks.nose)
        );
      }),
      { seed: 1 },
    );
  });
});

describe('applyGesture', () => {
  const moveFilter = (from, to) => {
    const toPoints = (pairs) => pairs.map(([x, y]) => ({ x, y }));
    return applyGesture({ x: 500, y: 500, scale: 1, angle: 0 }, toPoints(from), toPoints(to), 1000);
  };

  test('one pointer drags', () => {
    expectPose(moveFilter([[10, 10]], [[40, 0]]), { x: 530, y: 490, scale: 1, angle: 0 });
  });

  test('two pointers pinch', () => {
    const pose = moveFilter(
      [
        [450, 500],
        [550, 500],
      ],
      [
        [400, 500],
        [600, 500],
      ],
    );

    expectPose(pose, { x: 500, y: 500, scale: 2, angle: 0 });
  });

  test('two pointers rotate', () => {
    const pose = moveFilter(
      [
        [450, 500],
        [550, 500],
      ],
      [
        [500, 450],
        [500, 550],
      ],
    );

    expectPose(pose, { x: 500, y: 500, scale: 1, angle: Math.PI / 2 });
  });

  test('a drag stops at the edge of the photo', () => {
    expect(moveFilter([[0, 900]], [[900, 0]])).toMatchObject({ x: 1000, y: 0 });
  });

  test('a pinch stops at the minimum size', () => {
    expect(
      moveFilter(
        [
          [0, 0],
          [100, 0],
        ],
        [
          [50, 0],
          [50, 0],
        ],
      ).scale,
    ).toBeCloseTo(0.4);
  });
});
