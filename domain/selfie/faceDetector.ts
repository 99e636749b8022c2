import type { Config, FaceResult, Human } from '@vladmandic/human';

import { getFaceBounds, getLandmarks, type Landmarks } from './faceMesh';
import { applyPose, getDirection, type Point, type Pose } from './geometry';
import { sampleRegion, type Frame } from './sampleRegion';

export const FACE_MODEL_NAMES = ['blazeface', 'facemesh'] as const;

const MODEL_BASE_PATH = 'file://models/';

/** The factor by which Human enlarges a face's box. */
const BOX_PADDING = 1.4;

export const HUMAN_CONFIG: Partial<Config> = {
  backend: 'wasm',
  modelBasePath: MODEL_BASE_PATH,
  cacheModels: false,
  // Human otherwise treats inputs as video frames and reuses the previous input's faces.
  cacheSensitivity: 0,
  filter: { enabled: false },
  gesture: { enabled: false },
  body: { enabled: false },
  hand: { enabled: false },
  face: {
    detector: { maxDetected: 6, minConfidence: 0.5, scale: BOX_PADDING },
    mesh: { keepInvalid: true },
    iris: { enabled: false },
    emotion: { enabled: false },
    description: { enabled: false },
  },
};

const INPUT_SIZE = 512;
const MESH_POINT_COUNT = 468;

export interface Detection {
  /** The detector's confidence, 0 to 1. */
  boxScore: number;
  /** The mesh model's confidence, 0 to 1. */
  faceScore: number;
  /** The face's center, its height from forehead to chin, and the tilt of its eye line. */
  bounds: Pose;
  /** Null if the mesh model rejects the detector's box. */
  landmarks: Landmarks | null;
}

export interface Face extends Detection {
  landmarks: Landmarks;
}

/** Returns the possible faces in the square `region` of `frame`, in frame pixels. */
export type FaceDetector = (frame: Frame, region: Pose) => Promise<Detection[]>;

/**
 * Loads the models of `human` through `readModelFile` instead of the network. Human keeps state
 * between awaits, so the caller runs one detection at a time.
 */
export async function createFaceDetector(
  human: Human,
  readModelFile: (fileName: string) => Promise<Response>,
): Promise<FaceDetector> {
  const fetchFunc = (url: string): Promise<Response> => readModelFile(url.replace(MODEL_BASE_PATH, ''));
  human.tf.io.registerLoadRouter((url: string) => human.tf.io.http(url, { fetchFunc }));
  await human.load();
  // TensorFlow.js falls back to other backends, which can take half a minute for one photo.
  const backendName = human.tf.getBackend();
  if (backendName !== 'wasm') throw new Error(`Expected the wasm backend, got ${backendName}`);
  // Human logs a failed load and then reports no faces, which would let every photo pass.
  const { modelStats } = human.models.stats();
  const missingNames = FACE_MODEL_NAMES.filter(
    (modelName) => !modelStats.some(({ name, loaded }) => name === modelName && loaded),
  );
  if (missingNames.length > 0) throw new Error(`Face models failed to load: ${missingNames.join(', ')}`);

  return async (frame, region) => {
    const input = human.tf.tensor(sampleRegion(frame, region, INPUT_SIZE), [1, INPUT_SIZE, INPUT_SIZE, 3]);
    const result = await human.detect(input).finally(() => input.dispose());
    if (result.error) throw new Error(`Face detection failed: ${result.error}`);

    return result.face.map((face) => toDetection(face, region));
  };
}

function toDetection({ boxScore, faceScore, boxRaw, meshRaw }: FaceResult, region: Pose): Detection {
  const toFramePoint = (x: number, y: number): Point => applyPose(region, { x: x - 0.5, y: y - 0.5 });
  const points = meshRaw.map(([x, y]) => toFramePoint(x, y));
  if (points.length >= MESH_POINT_COUNT) {
    const landmarks = getLandmarks(points);
    return { boxScore, faceScore, landmarks, bounds: getFaceBounds(landmarks) };
  }

  // Without a mesh, the points are the detector's keypoints, which start with the eyes.
  const [leftEye, rightEye] = points;
  const [left, top, width, height] = boxRaw;
  const bounds = {
    ...toFramePoint(left + width / 2, top + height / 2),
    scale: (Math.max(width, height) * region.scale) / BOX_PADDING,
    angle: leftEye && rightEye ? getDirection(leftEye, rightEye) : region.angle,
  };
  return { boxScore, faceScore, landmarks: null, bounds };
}
