import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '@/functions/package.json';

import { buildGamePages } from './build/buildGamePages';
import { buildSelfiePage } from './build/buildSelfiePage';

const OUTPUT_DIRECTORY = 'functions/lib';
const CONTENT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'content');

/** The videos and the parents' pages' files that `serveContent` serves, by output path. */
const STATIC_FILES = {
  videos: 'content/videos',
  ollo: 'assets/images/ollo',
  'fonts/Lexend_400Regular.ttf':
    require.resolve('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
  'fonts/Lexend_700Bold.ttf': require.resolve('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf'),
};

async function buildFunctions(): Promise<void> {
  await mkdir(CONTENT_DIRECTORY, { recursive: true });
  await buildGamePages(CONTENT_DIRECTORY);
  await buildSelfiePage(CONTENT_DIRECTORY);
  for (const [outputPath, sourcePath] of Object.entries(STATIC_FILES)) {
    await cp(sourcePath, path.join(CONTENT_DIRECTORY, outputPath), { recursive: true });
  }
  // `domain/` and its packages are inlined, so the directory deploys without the rest of the repository.
  await build({
    entryPoints: ['functions/src/index.ts'],
    outfile: path.join(OUTPUT_DIRECTORY, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}

void buildFunctions();
