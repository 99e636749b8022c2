import sharp from 'sharp';

import { GIF_IDS, type GifId } from '@/domain/gifs';

import { prepareOutputPath } from './assetFiles';
import { type Animation, VIEW_SIZE } from './gifs/animation';
import { createLetteringAnimations } from './gifs/letteringAnimations';
import { OLLO_ANIMATIONS } from './gifs/olloAnimations';
import { createStickerAnimations } from './gifs/stickerAnimations';

/** These values keep the whole catalogue, which ships in the app bundle, near 700 KB. */
const FRAME_SIZE = 192;
const FRAME_COUNT = 12;
const WEBP_OPTIONS = { quality: 52, alphaQuality: 20, effort: 5 };
const FRAME_DELAY_MS = 70;

function renderFrame(animation: Animation, frameIndex: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_SIZE} ${VIEW_SIZE}">
    ${animation(frameIndex / FRAME_COUNT)}
  </svg>`;
  return sharp(Buffer.from(svg)).resize(FRAME_SIZE).png().toBuffer();
}

/** Writes one looping, transparent WebP file per GIF id to assets/gifs. */
export async function generateGifs(): Promise<void> {
  const animations: Record<GifId, Animation> = {
    ...OLLO_ANIMATIONS,
    ...(await createLetteringAnimations()),
    ...(await createStickerAnimations()),
  };
  for (const gifId of GIF_IDS) {
    const frames = await Promise.all(
      Array.from({ length: FRAME_COUNT }, (_, index) => renderFrame(animations[gifId], index)),
    );
    await sharp(frames, { join: { animated: true } })
      .webp({ ...WEBP_OPTIONS, loop: 0, delay: frames.map(() => FRAME_DELAY_MS) })
      .toFile(prepareOutputPath(`gifs/${gifId}.webp`));
  }
}
