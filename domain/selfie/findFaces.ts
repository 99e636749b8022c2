import type { Face, FaceDetector } from './faceDetector';
import { getDistance, type Pose } from './geometry';
import type { Frame } from './sampleRegion';

/** The side in pixels of the square that a photo is letterboxed to before `findFaces`. */
export const FRAME_SIZE = 1024;

/** Every rule distinguishes only none, one and several faces, so the search stops here. */
const MAX_FACE_COUNT = 2;

const WHOLE_FRAME: Pose = { x: FRAME_SIZE / 2, y: FRAME_SIZE / 2, scale: FRAME_SIZE, angle: 0 };
const QUARTER_TURNS = [Math.PI / 2, Math.PI, -Math.PI / 2];

/** A 3 × 3 grid of overlapping tiles, in which a background face is large enough to detect. */
const TILE_CENTERS = [0.2, 0.5, 0.8].map((fraction) => fraction * FRAME_SIZE);
const TILES: Pose[] = TILE_CENTERS.flatMap((y) =>
  TILE_CENTERS.map((x) => ({ x, y, scale: 0.4 * FRAME_SIZE, angle: 0 })),
);

/** Each additional pass is another chance of a false positive, so those need a higher box score. */
const PASSES = [
  { region: WHOLE_FRAME, minBoxScore: 0.5 },
  ...TILES.map((region) => ({ region, minBoxScore: 0.7 })),
  ...QUARTER_TURNS.map((angle) => ({ region: { ...WHOLE_FRAME, angle }, minBoxScore: 0.7 })),
];
const MIN_FACE_SCORE = 0.9;

/** `scale` is the region's side in face heights. `maxCount` bounds the time that a busy photo takes. */
const CLOSE_UP = { scale: 2.5, minBoxScore: 0.65, maxCount: 3 };

function isSameFace(first: Face, second: Face): boolean {
  return getDistance(first.bounds, second.bounds) < Math.max(first.bounds.scale, second.bounds.scale) / 2;
}

function isNewFace(face: Face, knownFaces: Face[]): boolean {
  return !knownFaces.some((knownFace) => isSameFace(knownFace, face));
}

function isConfident(face: Face, minBoxScore: number): boolean {
  return face.boxScore >= minBoxScore && face.faceScore >= MIN_FACE_SCORE;
}

function sortByScore(faces: Face[]): Face[] {
  return [...faces].sort((a, b) => b.boxScore * b.faceScore - a.boxScore * a.faceScore);
}

/** Detects `face` again, centered, enlarged and upright, or rotated from upright by `turn` radians. */
async function detectCloseUp(
  frame: Frame,
  face: Face,
  detectRegion: FaceDetector,
  turn = 0,
): Promise<Face[]> {
  const { bounds } = face;
  const region = { ...bounds, scale: bounds.scale * CLOSE_UP.scale, angle: bounds.angle + turn };
  return (await detectRegion(frame, region)).filter((candidate) => isSameFace(candidate, face));
}

/**
 * Returns up to two distinct faces of `frame`, small and sideways ones included. A low-scoring
 * detection counts only if a close-up confirms it.
 */
export async function findFaces(frame: Frame, detectRegion: FaceDetector): Promise<Face[]> {
  const faces: Face[] = [];
  let candidates: Face[] = [];

  for (const { region, minBoxScore } of PASSES) {
    for (const face of await detectRegion(frame, region)) {
      if (!isConfident(face, minBoxScore)) candidates.push(face);
      else if (isNewFace(face, faces)) faces.push(face);
      if (faces.length === MAX_FACE_COUNT) return faces;
    }
  }

  for (let count = 0; count < CLOSE_UP.maxCount && faces.length < MAX_FACE_COUNT; count++) {
    const [candidate, ...otherCandidates] = sortByScore(candidates.filter((face) => isNewFace(face, faces)));
    if (!candidate) break;
    candidates = otherCandidates;
    const [face] = await detectCloseUp(frame, candidate, detectRegion);
    if (face && isConfident(face, CLOSE_UP.minBoxScore) && isNewFace(face, faces)) faces.push(face);
  }
  return faces;
}

/**
 * Returns `face` with landmarks precise enough to anchor a filter. The mesh model is accurate only on
 * an upright face and can misread a sideways one, so this finds the orientation with the best score,
 * then measures again in it.
 */
export async function refineFace(frame: Frame, face: Face, detectRegion: FaceDetector): Promise<Face> {
  const candidates: Face[] = [];
  for (const turn of [0, ...QUARTER_TURNS]) {
    candidates.push(...(await detectCloseUp(frame, face, detectRegion, turn)));
  }
  const [bestFace = face] = sortByScore(candidates);
  const [uprightFace = bestFace] = await detectCloseUp(frame, bestFace, detectRegion);
  return uprightFace;
}
