import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getPictureModulePath } from '@/domain/pictures';
import { FACE_MODEL_NAMES } from '@/domain/selfie/faceDetector';
import { MODEL_DIRECTORY, WASM_DIRECTORY } from '@/functions/src/media/faces/packagePaths';
import type { SelfieAssets } from '@/webviews/selfie/assets';
import { DISGUISES } from '@/webviews/selfie/disguises';

import { bundleWebPage } from './bundleWebPage';

function readDataUri(filePath: string, mediaType: string): string {
  return `data:${mediaType};base64,${readFileSync(filePath, 'base64')}`;
}

function readAssets(): SelfieAssets {
  const modelFileNames = FACE_MODEL_NAMES.flatMap((name) => [`${name}.json`, `${name}.bin`]);
  const pictureIds = Object.values(DISGUISES)
    .flat()
    .flatMap((layer) => (layer.type === 'picture' ? layer.pictureId : []));
  return {
    wasm: readDataUri(path.join(WASM_DIRECTORY, 'tfjs-backend-wasm-simd.wasm'), 'application/wasm'),
    modelFiles: Object.fromEntries(
      modelFileNames.map((fileName) => [
        fileName,
        readDataUri(path.join(MODEL_DIRECTORY, fileName), 'application/octet-stream'),
      ]),
    ),
    pictures: Object.fromEntries(
      pictureIds.map((id) => [id, readDataUri(require.resolve(getPictureModulePath(id)), 'image/webp')]),
    ),
  };
}

/** Writes `selfie.html`, which holds its models, wasm and pictures and makes no request. */
export async function buildSelfiePage(outputDirectory: string): Promise<void> {
  const html = await bundleWebPage(path.join(__dirname, '../../webviews/selfie/main.ts'), {
    define: { INLINED_ASSETS: JSON.stringify(readAssets()) },
  });
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'selfie.html'), html);
}
