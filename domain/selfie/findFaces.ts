import type { Face, FaceDetector } from './faceDetector';
import { getDistance, type Pose } from './geometry';
import type { Frame } from './sampleRegion';

/** The side in pixels of the square that a photo is letterboxed to before `findFaces`. */
export const FRAME_SIZE = 1280;

/** Every rule distinguishes only none, one and several faces, so the search stops here. */
const MAX_FACE_COUNT = 2;

const TILE_CENTERS = [0.2, 0.5, 0.8];

/** Regions are fractions of the frame. */
const PASSES = [
  { region: { x: 0.5, y: 0.5, scale: 1, angle: 0 }, minBoxScore: 0.5, minFaceScore: 0.5 },
  ...TILE_CENTERS.flatMap((y) =>
    TILE_CENTERS.map((x) => ({
      region: { x, y, scale: 0.4, angle: 0 },
      minBoxScore: 0.7,
      minFaceScore: 0.9,
    })),
  ),
  ...[1, 2, 3].map((turn) => ({
    region: { x: 0.5, y: 0.5, scale: 1, angle: (turn * Math.PI) / 2 },
    minBoxScore: 0.7,
    minFaceScore: 0.9,
  })),
];

function isSameFace(first: Pose, second: Pose): boolean {
  return getDistance(first, second) < Math.max(first.scale, second.scale) / 2;
}

/** Returns up to two distinct faces of `frame`, small and sideways ones included. */
export async function findFaces(frame: Frame, detectFaces: FaceDetector): Promise<Face[]> {
  const faces: Face[] = [];
  for (const { region, minBoxScore, minFaceScore } of PASSES) {
    const { x, y, scale, angle } = region;
    const pixelRegion = { x: x * frame.size, y: y * frame.size, scale: scale * frame.size, angle };
    for (const face of await detectFaces(frame, pixelRegion)) {
      if (face.boxScore < minBoxScore || face.faceScore < minFaceScore) continue;
      if (faces.some(({ bounds }) => isSameFace(bounds, face.bounds))) continue;
      faces.push(face);
      if (faces.length === MAX_FACE_COUNT) return faces;
    }
  }
  return faces;
}
