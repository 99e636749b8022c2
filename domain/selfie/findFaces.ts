import type { Detection, Face, FaceDetector } from './faceDetector';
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

/** Each pass beyond the whole frame is another chance of a false positive, so those need more. */
const MIN_SCORES = {
  wholeFrame: { boxScore: 0.5, faceScore: 0.9 },
  additionalPass: { boxScore: 0.7, faceScore: 0.9 },
  closeUp: { boxScore: 0.65, faceScore: 0.99 },
};

const PASSES = [
  { region: WHOLE_FRAME, minScores: MIN_SCORES.wholeFrame },
  ...TILES.map((region) => ({ region, minScores: MIN_SCORES.additionalPass })),
  ...QUARTER_TURNS.map((angle) => ({
    region: { ...WHOLE_FRAME, angle },
    minScores: MIN_SCORES.additionalPass,
  })),
];

/** The side of a close-up region, in face heights. */
const CLOSE_UP_SCALE = 2.5;

/** Bounds the time that a busy photo takes. */
const MAX_CLOSE_UP_COUNT = 3;

function isSameFace(first: Detection, second: Detection): boolean {
  return getDistance(first.bounds, second.bounds) < Math.max(first.bounds.scale, second.bounds.scale) / 2;
}

function isNewFace(detection: Detection, knownFaces: Face[]): boolean {
  return !knownFaces.some((knownFace) => isSameFace(knownFace, detection));
}

function isFace(detection: Detection, minScores: { boxScore: number; faceScore: number }): detection is Face {
  const { boxScore, faceScore, landmarks } = detection;
  return landmarks !== null && boxScore >= minScores.boxScore && faceScore >= minScores.faceScore;
}

function compareByScore(first: Detection, second: Detection): number {
  return second.boxScore + second.faceScore - (first.boxScore + first.faceScore);
}

/** Detects `target` again, centered, enlarged and upright, or rotated from upright by `turn` radians. */
async function detectCloseUp(
  frame: Frame,
  target: Detection,
  detectRegion: FaceDetector,
  turn = 0,
): Promise<Face[]> {
  const { bounds } = target;
  const region = { ...bounds, scale: bounds.scale * CLOSE_UP_SCALE, angle: bounds.angle + turn };
  const detections = await detectRegion(frame, region);
  return detections
    .filter((detection) => isFace(detection, MIN_SCORES.wholeFrame))
    .filter((face) => isSameFace(face, target));
}

/**
 * Returns up to two distinct faces of `frame`, small and sideways ones included. A low-scoring
 * detection counts only if a close-up confirms it.
 */
export async function findFaces(frame: Frame, detectRegion: FaceDetector): Promise<Face[]> {
  const faces: Face[] = [];
  const candidates: Detection[] = [];

  for (const { region, minScores } of PASSES) {
    for (const detection of await detectRegion(frame, region)) {
      if (!isNewFace(detection, faces)) continue;
      if (isFace(detection, minScores)) faces.push(detection);
      // Low scores in a rotated pass are mostly objects that resemble a face.
      else if (region.angle === 0) candidates.push(detection);
      if (faces.length === MAX_FACE_COUNT) return faces;
    }
  }

  const newCandidates = candidates.filter((candidate) => isNewFace(candidate, faces));
  for (const candidate of newCandidates.sort(compareByScore).slice(0, MAX_CLOSE_UP_COUNT)) {
    const [face] = await detectCloseUp(frame, candidate, detectRegion);
    if (face && isFace(face, MIN_SCORES.closeUp) && isNewFace(face, faces)) faces.push(face);
    if (faces.length === MAX_FACE_COUNT) break;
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
  const [bestFace = face] = candidates.sort(compareByScore);
  const [uprightFace = bestFace] = await detectCloseUp(frame, bestFace, detectRegion);
  return uprightFace;
}
