import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '@/functions/package.json';

import { buildGamePages } from './build/buildGamePages';
import { buildLockfile } from './build/buildLockfile';
import { buildSelfiePage } from './build/buildSelfiePage';
import { findMissingModules } from './build/findMissingModules';

const BUNDLE_PATH = 'functions/lib/index.js';
const CONTENT_DIRECTORY = 'functions/lib/content';

/** The videos and the parents' pages' files that `serveContent` serves, by output path. */
const STATIC_FILES = {
  videos: 'content/videos',
  ollo: 'assets/images/ollo',
  'fonts/Lexend_400Regular.ttf':
    require.resolve('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
  'fonts/Lexend_700Bold.ttf': require.resolve('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf'),
};

async function writeContent(): Promise<void> {
  await mkdir(CONTENT_DIRECTORY, { recursive: true });
  await buildGamePages(CONTENT_DIRECTORY);
  await buildSelfiePage(CONTENT_DIRECTORY);
  for (const [outputPath, sourcePath] of Object.entries(STATIC_FILES)) {
    await cp(sourcePath, path.join(CONTENT_DIRECTORY, outputPath), { recursive: true });
  }
}

/** `domain/` and its packages are inlined, so the directory deploys without the rest of the repository. */
async function writeBundle(): Promise<void> {
  const packageNames = Object.keys(dependencies);
  await build({
    entryPoints: ['functions/src/index.ts'],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: packageNames,
  });

  // In the repository such a module would still load, from the root's `node_modules`.
  const missingModules = findMissingModules(await readFile(BUNDLE_PATH, 'utf8'), packageNames);
  if (missingModules.length > 0) {
    throw new Error(`${BUNDLE_PATH} needs modules that a deploy lacks: ${missingModules.join(', ')}.`);
  }
}

async function writeLockfile(): Promise<void> {
  const lockfile = buildLockfile(JSON.parse(await readFile('package-lock.json', 'utf8')), 'functions');
  await writeFile('functions/package-lock.json', JSON.stringify(lockfile, null, 2));
}

void Promise.all([writeContent(), writeBundle(), writeLockfile()]);
