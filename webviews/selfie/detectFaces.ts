import { Human } from '@vladmandic/human';

import { createFaceDetector, HUMAN_CONFIG, type Face, type FaceDetector } from '@/domain/selfie/faceDetector';
import { findFaces, FRAME_SIZE, refineFace } from '@/domain/selfie/findFaces';

import { ASSETS } from './assets';
import { createSquareContext } from './canvas';

/** Human never settles a detection that throws internally, for example when memory runs out. */
const DETECTION_TIMEOUT_MS = 30_000;

let faceDetector: Promise<FaceDetector> | undefined;

async function loadFaceDetector(): Promise<FaceDetector> {
  // Human requests a WebGPU adapter wherever the API exists, although the wasm backend needs none.
  Reflect.deleteProperty(Navigator.prototype, 'gpu');
  const human = new Human({ ...HUMAN_CONFIG, wasmPath: '' });
  // Only the SIMD build is inlined. Threads need cross-origin isolation, which the page never has.
  human.tf.setWasmPaths({
    'tfjs-backend-wasm.wasm': ASSETS.wasm,
    'tfjs-backend-wasm-simd.wasm': ASSETS.wasm,
    'tfjs-backend-wasm-threaded-simd.wasm': ASSETS.wasm,
  });
  return createFaceDetector(human, async (fileName) => {
    const uri = ASSETS.modelFiles[fileName];
    if (!uri) throw new Error(`Model file ${fileName} is not inlined`);
    return fetch(uri);
  });
}

async function findPhotoFaces(photo: HTMLImageElement): Promise<Face[]> {
  const context = createSquareContext(FRAME_SIZE);
  context.drawImage(photo, 0, 0, FRAME_SIZE, FRAME_SIZE);
  const pixels = context.getImageData(0, 0, FRAME_SIZE, FRAME_SIZE).data;
  faceDetector ??= loadFaceDetector();
  const detectRegion = await faceDetector;
  const frame = { pixels, size: FRAME_SIZE };
  const faces = await findFaces(frame, detectRegion);
  const [face, otherFace] = faces;
  return face && !otherFace ? [await refineFace(frame, face, detectRegion)] : faces;
}

/** Returns up to two faces of the square `photo` in frame pixels, or null if detection cannot run. */
export function detectFaces(photo: HTMLImageElement): Promise<Face[] | null> {
  const timeout = new Promise<null>((resolve) => setTimeout(resolve, DETECTION_TIMEOUT_MS, null));
  return Promise.race([findPhotoFaces(photo).catch(() => null), timeout]);
}
