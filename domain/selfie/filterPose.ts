import { getFaceBounds, type Landmarks } from './faceMesh';
import {
  applyPose,
  clamp,
  getCentroid,
  getDirection,
  getDistance,
  toLocalPoint,
  type Point,
  type Pose,
} from './geometry';

/**
 * Filters are drawn in face units: the origin is between the eyes, whose centers are at x = ±50. On
 * a typical face the mouth is at y = 95, the chin at y = 165 and the hairline at y = -85.
 */
const EYE_DISTANCE = 100;
const FACE_HEIGHT = 245;

/** Rectangles in face units, symmetric about x = 0, that every filter paints opaquely. */
export const COVERED_ZONES = {
  eyes: { halfWidth: 78, top: -18, bottom: 18 },
  nose: { halfWidth: 38, top: -18, bottom: 74 },
};

type Zone = (typeof COVERED_ZONES)['eyes'];

/** Limits of a manually positioned filter's eye distance, as fractions of the photo's side. */
const MANUAL_EYE_DISTANCE = { min: 0.04, initial: 0.16, max: 0.45 };

/** Returns the smallest scale at which `zone` contains `point`. */
function getScaleToContain(zone: Zone, { x, y }: Point): number {
  return Math.max(Math.abs(x) / zone.halfWidth, y / zone.top, y / zone.bottom);
}

/** Returns the pose that fits a filter to the face, with every eye and nose point in `COVERED_ZONES`. */
export function getAnchoredPose(landmarks: Landmarks): Pose {
  const eyes = [...landmarks.leftEye, ...landmarks.rightEye];
  const bounds = getFaceBounds(landmarks);
  const unitPose = { ...getCentroid(eyes), scale: 1, angle: bounds.angle };
  // A turned head foreshortens the eye distance and shifts the nose, so the largest estimate wins.
  const scale = Math.max(
    bounds.scale / FACE_HEIGHT,
    ...eyes.map((point) => getScaleToContain(COVERED_ZONES.eyes, toLocalPoint(unitPose, point))),
    ...landmarks.nose.map((point) => getScaleToContain(COVERED_ZONES.nose, toLocalPoint(unitPose, point))),
  );
  return { ...unitPose, scale };
}

export function getInitialManualPose(photoSize: number): Pose {
  const scale = (MANUAL_EYE_DISTANCE.initial * photoSize) / EYE_DISTANCE;
  return { x: photoSize / 2, y: photoSize / 2, scale, angle: 0 };
}

/** Returns the pose of the segment between the first two pointers, or of a single pointer. */
function getGesturePose(pointers: Point[]): Pose {
  const [first, second] = pointers;
  if (!first || !second) return { ...getCentroid(pointers), scale: 1, angle: 0 };
  return {
    ...getCentroid([first, second]),
    scale: Math.max(getDistance(first, second), 1),
    angle: getDirection(first, second),
  };
}

/** Returns `pose` dragged, pinched and rotated as the pointers move `from` → `to`, kept on the photo. */
export function applyGesture(pose: Pose, from: Point[], to: Point[], photoSize: number): Pose {
  const start = getGesturePose(from);
  const end = getGesturePose(to);
  const { x, y } = applyPose(end, toLocalPoint(start, pose));
  const fullScale = photoSize / EYE_DISTANCE;
  return {
    x: clamp(x, 0, photoSize),
    y: clamp(y, 0, photoSize),
    scale: clamp(
      (pose.scale * end.scale) / start.scale,
      MANUAL_EYE_DISTANCE.min * fullScale,
      MANUAL_EYE_DISTANCE.max * fullScale,
    ),
    angle: pose.angle + end.angle - start.angle,
  };
}
