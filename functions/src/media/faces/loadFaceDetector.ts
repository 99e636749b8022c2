import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import type * as HumanModule from '@vladmandic/human';

import { createFaceDetector, HUMAN_CONFIG, type FaceDetector } from '@/domain/selfie/faceDetector';

import { HUMAN_WASM_BUILD_PATH, MODEL_DIRECTORY, WASM_DIRECTORY } from './packagePaths';

export function loadFaceDetector(): Promise<FaceDetector> {
  const { Human }: typeof HumanModule = createRequire(__filename)(HUMAN_WASM_BUILD_PATH);
  return createFaceDetector(
    new Human({ ...HUMAN_CONFIG, wasmPath: WASM_DIRECTORY + path.sep }),
    async (fileName) => new Response(await readFile(path.join(MODEL_DIRECTORY, fileName))),
  );
}
