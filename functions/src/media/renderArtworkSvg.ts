import sharp from 'sharp';

import { GRAIN_TILE } from '@/domain/artwork/brushes';
import { ARTWORK_SIZE } from '@/domain/artwork/schema';
import type { StickerPlacement } from '@/domain/artwork/schema';
import { getPathAttributes } from '@/domain/artwork/shapes';
import type { Shape } from '@/domain/artwork/shapes';
import { getPictureModulePath } from '@/domain/pictures';

function wrapInSvg(elements: string[]): Buffer {
  const size = `width="${ARTWORK_SIZE}" height="${ARTWORK_SIZE}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements.join('\n')}</svg>`);
}

function getGrainId(color: string): string {
  return `grain${color.slice(1)}`;
}

function createGrainElement(color: string): string {
  const size = `width="${GRAIN_TILE.size}" height="${GRAIN_TILE.size}"`;
  const specks = `<use href="#specks" fill="${color}"/>`;
  return `<pattern id="${getGrainId(color)}" patternUnits="userSpaceOnUse" ${size}>${specks}</pattern>`;
}

function createPathElement(shape: Shape, baseColor: string): string {
  const svgPaints = { solid: shape.color, grain: `url(#${getGrainId(shape.color)})`, background: baseColor };
  const attributes = Object.entries(getPathAttributes(shape, svgPaints[shape.paint])).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return `<path ${attributes.join(' ')}/>`;
}

/** Returns an SVG of `shapes` over `baseColor`, which is also the color that eraser shapes paint. */
export function createShapesSvg(shapes: Shape[], baseColor: string): Buffer {
  const grainColors = new Set(shapes.filter(({ paint }) => paint === 'grain').map(({ color }) => color));
  return wrapInSvg([
    `<defs><path id="specks" d="${GRAIN_TILE.path}"/>`,
    ...[...grainColors].map(createGrainElement),
    `</defs><rect width="100%" height="100%" fill="${baseColor}"/>`,
    ...shapes.map((shape) => createPathElement(shape, baseColor)),
  ]);
}

async function createStickerElement({ stickerId, x, y, size, rotation }: StickerPlacement): Promise<string> {
  // librsvg silently draws nothing for a WebP data URI.
  const png = await sharp(require.resolve(getPictureModulePath(stickerId)))
    .png()
    .toBuffer();
  const frame = `x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}"`;
  const source = `data:image/png;base64,${png.toString('base64')}`;
  return `<image ${frame} transform="rotate(${rotation} ${x} ${y})" href="${source}"/>`;
}

/** Returns a transparent SVG of `stickers`. */
export async function createStickersSvg(stickers: StickerPlacement[]): Promise<Buffer> {
  return wrapInSvg(await Promise.all(stickers.map(createStickerElement)));
}
