import { getCentroid, getDirection, getDistance, type Point, type Pose } from './geometry';

/** Indexes into MediaPipe's 468-point face mesh. Left and right are as seen in an upright photo. */
const MESH_INDEXES = {
  leftEye: [33, 133, 159, 145],
  rightEye: [362, 263, 386, 374],
  nose: [1, 2, 4, 6, 129, 358],
  chin: [152],
  forehead: [10],
};

/** The points that outline each facial feature. */
export type Landmarks = Record<keyof typeof MESH_INDEXES, Point[]>;

export function getLandmarks(mesh: Point[]): Landmarks {
  const selectPoints = (indexes: number[]): Point[] => indexes.flatMap((index) => mesh[index] ?? []);
  return {
    leftEye: selectPoints(MESH_INDEXES.leftEye),
    rightEye: selectPoints(MESH_INDEXES.rightEye),
    nose: selectPoints(MESH_INDEXES.nose),
    chin: selectPoints(MESH_INDEXES.chin),
    forehead: selectPoints(MESH_INDEXES.forehead),
  };
}

/** Returns the face's center, its height from forehead to chin, and the tilt of its eye line. */
export function getFaceBounds({ leftEye, rightEye, chin, forehead }: Landmarks): Pose {
  return {
    ...getCentroid([...forehead, ...chin]),
    scale: getDistance(getCentroid(forehead), getCentroid(chin)),
    angle: getDirection(getCentroid(leftEye), getCentroid(rightEye)),
  };
}
