export interface Point {
  x: number;
  y: number;
}

/** A similarity transform: scale, then rotate clockwise by `angle` radians, then translate to `x`, `y`. */
export interface Pose extends Point {
  scale: number;
  angle: number;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getDirection(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Converts `point` from the local coordinates of `pose` to the coordinates that `pose` is given in. */
export function applyPose(pose: Pose, point: Point): Point {
  const cosine = Math.cos(pose.angle) * pose.scale;
  const sine = Math.sin(pose.angle) * pose.scale;
  return { x: pose.x + point.x * cosine - point.y * sine, y: pose.y + point.x * sine + point.y * cosine };
}

/** The inverse of `applyPose`. */
export function toLocalPoint(pose: Pose, point: Point): Point {
  const inverse = { x: 0, y: 0, scale: 1 / pose.scale, angle: -pose.angle };
  return applyPose(inverse, { x: point.x - pose.x, y: point.y - pose.y });
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
