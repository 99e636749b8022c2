import { z } from 'zod';

import { INTERFACE_PICTURES, STICKER_PACKS } from './catalogue';

export { getPictureLabel } from './label';
export { STICKER_PACKS };

const STICKER_CODE_POINTS = {
  ...STICKER_PACKS.animals,
  ...STICKER_PACKS.ocean,
  ...STICKER_PACKS.space,
  ...STICKER_PACKS.magic,
  ...STICKER_PACKS.food,
  ...STICKER_PACKS.nature,
  ...STICKER_PACKS.faces,
  ...STICKER_PACKS.party,
  ...STICKER_PACKS.sports,
  ...STICKER_PACKS.arts,
  ...STICKER_PACKS.travel,
};

const PICTURE_CODE_POINTS = { ...STICKER_CODE_POINTS, ...INTERFACE_PICTURES };

export type PictureId = keyof typeof PICTURE_CODE_POINTS;
export type StickerId = keyof typeof STICKER_CODE_POINTS;
export type StickerPackId = keyof typeof STICKER_PACKS;

export const PICTURE_IDS = Object.keys(PICTURE_CODE_POINTS) as PictureId[];
export const STICKER_IDS = Object.keys(STICKER_CODE_POINTS) as StickerId[];

export const pictureIdSchema = z.enum(PICTURE_IDS);
export const stickerIdSchema = z.enum(STICKER_IDS);

/** Returns the module path of the picture's 256 px WebP file. */
export function getPictureModulePath(pictureId: PictureId): string {
  return `@lobehub/fluent-emoji-3d/assets/${PICTURE_CODE_POINTS[pictureId]}.webp`;
}
