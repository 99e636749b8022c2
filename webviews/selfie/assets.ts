import type { PictureId } from '@/domain/pictures';

/** The page's files as data URIs. */
export interface SelfieAssets {
  wasm: string;
  modelFiles: Record<string, string>;
  pictures: Partial<Record<PictureId, string>>;
}

// `buildSelfiePage` defines this constant at build time.
declare const INLINED_ASSETS: SelfieAssets;

export const ASSETS = INLINED_ASSETS;
