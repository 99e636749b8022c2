// Fails when a production bundle holds a module from dev/ or tests/, as its source map lists them.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')))
    .flatMap((sourceMap) => z.object({ sources: z.array(z.string()) }).parse(sourceMap).sources);
}

for (const platform of readdirSync(BUNDLE_DIRECTORY)) {
  const sources = listBundledSources(platform);
  // Proves that the map's paths have the form that the pattern expects.
  if (!sources.includes('/app/App.tsx'))
    throw new Error(`The ${platform} source map does not list /app/App.tsx.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/.`);
}
