import type { FaceDetector } from '@/domain/selfie/faceDetector';
import { findFaces } from '@/domain/selfie/findFaces';

import { loadFaceDetector } from './faces/loadFaceDetector';
import { readFrame } from './faces/readFrame';

let faceDetector: FaceDetector | undefined;
let queueTail: Promise<unknown> = Promise.resolve();

/**
 * Counts the faces in an encoded photo, up to 2. Rejects if `image` cannot be decoded or the models
 * cannot load. Concurrent calls are queued, because the detector is not reentrant.
 */
export function countFaces(image: Buffer): Promise<number> {
  const faceCount = queueTail.then(async () => {
    faceDetector ??= await loadFaceDetector();
    const faces = await findFaces(await readFrame(image), faceDetector);
    return faces.length;
  });
  // The caller receives the rejection; the queue continues.
  queueTail = faceCount.catch(() => undefined);
  return faceCount;
}
