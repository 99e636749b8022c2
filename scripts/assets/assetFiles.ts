import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

export const OLLO_POSES = ['wave', 'paint', 'cheer', 'think', 'oops', 'sleep'] as const;

export type OlloPose = (typeof OLLO_POSES)[number];

/** Returns the SVG document of the pose, whose view box is 512 units square. */
export function readOlloSvg(pose: OlloPose): string {
  return readFileSync(path.join(ASSETS_DIRECTORY, `mascot/ollo-${pose}.svg`), 'utf8');
}

/** Creates the parent directory of `relativePath` under assets/, and returns the absolute path. */
export function prepareOutputPath(relativePath: string): string {
  const outputPath = path.join(ASSETS_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}
