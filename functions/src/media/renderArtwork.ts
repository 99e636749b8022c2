import type { Sharp } from 'sharp';
import sharp from 'sharp';

import { getBackgroundShapes } from '@/domain/artwork/backgrounds';
import { getStrokeShapes } from '@/domain/artwork/brushes';
import { ARTWORK_SIZE } from '@/domain/artwork/schema';
import type { Artwork } from '@/domain/artwork/schema';
import type { Shape } from '@/domain/artwork/shapes';

import { createShapesSvg, createStickersSvg } from './renderArtworkSvg';

interface Rendition {
  size: number;
  /** WebP qualities, tried in order until the image fits `targetBytes`. */
  qualities: number[];
  targetBytes: number;
}

/** A rendition is stored in one Firestore document. */
const MAX_RENDITION_BYTES = 900_000;
const MAX_PHOTO_PIXELS = 50_000_000;
const FULL_RENDITION: Rendition = {
  size: ARTWORK_SIZE,
  qualities: [90, 70, 40, 10],
  targetBytes: MAX_RENDITION_BYTES,
};
const FEED_RENDITION: Rendition = { size: 900, qualities: [80, 60], targetBytes: 60_000 };

function getPixels(image: Sharp): Promise<Buffer> {
  return image.removeAlpha().raw().toBuffer();
}

function loadPixels(pixels: Buffer): Sharp {
  return sharp(pixels, { raw: { width: ARTWORK_SIZE, height: ARTWORK_SIZE, channels: 3 } });
}

function renderShapes(shapes: Shape[], baseColor: string): Promise<Buffer> {
  // The SVG is generated from a validated document, and may exceed the XML parser's default 10 MB.
  return getPixels(sharp(createShapesSvg(shapes, baseColor), { unlimited: true }));
}

function decodePhoto(photo: Buffer): Promise<Buffer> {
  return getPixels(
    sharp(photo, { limitInputPixels: MAX_PHOTO_PIXELS })
      .autoOrient()
      .resize(ARTWORK_SIZE, ARTWORK_SIZE, { fit: 'cover' })
      .flatten({ background: '#FFFFFF' })
      .toColorspace('srgb'),
  );
}

/**
 * Draws `shapes` over `backdrop` by difference matting: a pixel rendered over white, less the same
 * pixel over black, is the share of the backdrop that shows. This costs two passes, whereas a clip
 * path would draw the whole backdrop again for each eraser stroke.
 */
async function renderOverBackdrop(shapes: Shape[], backdrop: Buffer): Promise<Buffer> {
  const [overBlack, overWhite] = await Promise.all([
    renderShapes(shapes, '#000000'),
    renderShapes(shapes, '#FFFFFF'),
  ]);
  const pixels = Uint8ClampedArray.from(overBlack).map(
    (black, index) => black + (((overWhite[index] ?? 0) - black) * (backdrop[index] ?? 0)) / 255,
  );
  return Buffer.from(pixels.buffer);
}

async function renderStrokes(
  { background, hasPhoto, strokes }: Artwork,
  photo: Buffer | null,
): Promise<Buffer> {
  const shapes = strokes.flatMap(getStrokeShapes);
  if (hasPhoto) {
    if (!photo) throw new Error('artwork.hasPhoto is true, but photo is null');
    return renderOverBackdrop(shapes, await decodePhoto(photo));
  }
  if (!background.pattern) return renderShapes(shapes, background.color);
  return renderOverBackdrop(shapes, await renderShapes(getBackgroundShapes(background), background.color));
}

async function encodeRendition(pixels: Buffer, { size, qualities, targetBytes }: Rendition): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  for (const quality of qualities) {
    image = await loadPixels(pixels).resize(size).webp({ quality, smartSubsample: true }).toBuffer();
    if (image.length <= targetBytes) break;
  }
  if (image.length > MAX_RENDITION_BYTES) {
    throw new Error(
      `The ${size} px rendition has ${image.length} bytes; the limit is ${MAX_RENDITION_BYTES}`,
    );
  }
  return image;
}

/**
 * Renders a validated `artwork`, without its GIFs, as two WebP images that carry no metadata.
 * `photo` is required when `artwork.hasPhoto` is true, and ignored otherwise.
 */
export async function renderArtwork(
  artwork: Artwork,
  photo: Buffer | null,
): Promise<{ full: Buffer; feed: Buffer }> {
  const [strokePixels, stickersSvg] = await Promise.all([
    renderStrokes(artwork, photo),
    createStickersSvg(artwork.stickers),
  ]);
  const pixels = await getPixels(loadPixels(strokePixels).composite([{ input: stickersSvg }]));
  const [full, feed] = await Promise.all([
    encodeRendition(pixels, FULL_RENDITION),
    encodeRendition(pixels, FEED_RENDITION),
  ]);
  return { full, feed };
}
