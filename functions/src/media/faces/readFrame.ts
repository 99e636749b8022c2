import sharp from 'sharp';

import { FRAME_SIZE } from '@/domain/selfie/findFaces';
import type { Frame } from '@/domain/selfie/sampleRegion';

/** Decodes `image` upright and letterboxed to a square. */
export async function readFrame(image: Buffer): Promise<Frame> {
  const pixels = await sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(FRAME_SIZE, FRAME_SIZE, { fit: 'contain' })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { pixels, size: FRAME_SIZE };
}
