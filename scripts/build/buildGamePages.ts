import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ENGINE_IDS } from '@/domain/games/engines';
import { getPictureModulePath, PICTURE_IDS } from '@/domain/pictures';

import { bundleWebPage } from './bundleWebPage';

const GAMES_DIRECTORY = path.join(__dirname, '../../webviews/games');
const FONT_MODULE_PATH = '@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf';

async function copyModuleFile(modulePath: string, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await copyFile(require.resolve(modulePath), outputPath);
}

/** Writes `<engine>.html` for each engine, and the pictures and font that they load by relative URL. */
export async function buildGamePages(outputDirectory: string): Promise<void> {
  await copyModuleFile(
    FONT_MODULE_PATH,
    path.join(outputDirectory, 'fonts', path.basename(FONT_MODULE_PATH)),
  );
  for (const pictureId of PICTURE_IDS) {
    await copyModuleFile(
      getPictureModulePath(pictureId),
      path.join(outputDirectory, 'pictures', `${pictureId}.webp`),
    );
  }
  for (const engineId of ENGINE_IDS) {
    const html = await bundleWebPage(path.join(GAMES_DIRECTORY, engineId, 'page.ts'), {
      external: ['fonts/*', 'pictures/*'],
    });
    await writeFile(path.join(outputDirectory, `${engineId}.html`), html);
  }
}
