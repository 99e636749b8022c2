import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createFaceDetector, HUMAN_CONFIG, type FaceDetector } from '@/domain/selfie/faceDetector';
import { io } from '@tensorflow/tfjs-core';
import type * as HumanModule from '@vladmandic/human';


const requirePackage = createRequire(__filename);

export async function loadFaceDetector(): Promise<FaceDetector> {
  // Human's `exports` map has no usable entry for its wasm build or its models, so both load by path.
  const distDirectory = path.dirname(requirePackage.resolve('@vladmandic/human'));
  const { Human }: typeof HumanModule = requirePackage(path.join(distDirectory, 'human.node-wasm.js'));
  const wasmDirectory = path.dirname(requirePackage.resolve('@tensorflow/tfjs-backend-wasm'));

  const readModelFile = async (url: RequestInfo | URL): Promise<Response> =>
    new Response(await readFile(path.join(distDirectory, '../models', path.basename(String(url)))));
  io.registerLoadRouter((url) => io.http(String(url), { fetchFunc: readModelFile }));

  return createFaceDetector(new Human({ ...HUMAN_CONFIG, wasmPath: wasmDirectory + path.sep }));
}
