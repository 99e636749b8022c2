import type { SelfieFilterId } from '@/domain/selfie/filters';
import type { Pose } from '@/domain/selfie/geometry';

import { ASSETS } from './assets';
import { createSquareContext, loadImage, transformContext } from './canvas';
import { DISGUISES } from './disguises';
import type { Layer, ShapeLayer } from './disguises/layers';

/** The square, in face units, that holds every disguise. */
const SPRITE_BOUNDS = { left: -330, top: -370, size: 660 };

/** Far enough, in face units, that a shape moved by it is off the sprite and leaves only its shadow. */
const OFFSCREEN_OFFSET = 2000;

interface Shadow {
  color: string;
  blur: number;
  x: number;
  y: number;
}

const DROP_SHADOW = { color: '#2a104047', blur: 5, x: 0, y: 2.5 };

/** Light from the upper right, as on the Fluent pictures. */
const INNER_SHADOWS = [
  { color: '#4a10604d', blur: 13, x: 3, y: -6 },
  { color: '#ffffff80', blur: 7, x: -2, y: 4 },
];

/** Canvas shadows ignore the transform, so `shadow` is converted from face units to pixels. */
function setShadow(context: CanvasRenderingContext2D, shadow: Shadow): void {
  const pixelsPerUnit = context.canvas.width / SPRITE_BOUNDS.size;
  context.shadowColor = shadow.color;
  context.shadowBlur = shadow.blur * pixelsPerUnit;
  context.shadowOffsetX = shadow.x * pixelsPerUnit;
  context.shadowOffsetY = shadow.y * pixelsPerUnit;
}

function drawInnerShadows(context: CanvasRenderingContext2D, outline: Path2D): void {
  const surroundings = new Path2D(outline);
  surroundings.rect(-500, -500, 1000, 1000);
  context.clip(outline);
  // Filling the surroundings in position would leave a dark fringe along the antialiased clip.
  const transform = context.getTransform();
  transform.e -= (OFFSCREEN_OFFSET * context.canvas.width) / SPRITE_BOUNDS.size;
  context.setTransform(transform);
  for (const shadow of INNER_SHADOWS) {
    setShadow(context, { ...shadow, x: shadow.x + OFFSCREEN_OFFSET });
    context.fill(surroundings, 'evenodd');
  }
}

function drawShape(context: CanvasRenderingContext2D, { path, color, style }: ShapeLayer): void {
  const outline = new Path2D(path);
  context.fillStyle = color;
  if (style === 'raised') setShadow(context, DROP_SHADOW);
  context.fill(outline);
  if (style === 'raised') drawInnerShadows(context, outline);
}

async function drawLayer(context: CanvasRenderingContext2D, layer: Layer): Promise<void> {
  context.save();
  if (layer.isMirrored) context.scale(-1, 1);
  switch (layer.type) {
    case 'picture': {
      const picture = await loadImage(ASSETS.pictures[layer.pictureId] ?? '');
      setShadow(context, DROP_SHADOW);
      transformContext(context, layer.pose);
      context.drawImage(picture, -0.5, -0.5, 1, 1);
      break;
    }
    case 'shape':
      drawShape(context, layer);
      break;
    case 'line':
      context.strokeStyle = layer.color;
      context.lineWidth = layer.width;
      context.lineCap = 'round';
      context.lineJoin = 'round';
      context.stroke(new Path2D(layer.path));
      break;
  }
  context.restore();
}

/** Renders the filter's layers once, upright, so that each frame of a gesture draws a single image. */
export async function renderSprite(
  filterId: SelfieFilterId,
  pixelsPerUnit: number,
): Promise<HTMLCanvasElement> {
  const { left, top, size } = SPRITE_BOUNDS;
  const context = createSquareContext(Math.ceil(size * pixelsPerUnit));
  context.scale(context.canvas.width / size, context.canvas.width / size);
  context.translate(-left, -top);
  for (const layer of DISGUISES[filterId]) await drawLayer(context, layer);
  return context.canvas;
}

export function drawSprite(context: CanvasRenderingContext2D, sprite: HTMLCanvasElement, pose: Pose): void {
  const { left, top, size } = SPRITE_BOUNDS;
  context.save();
  transformContext(context, pose);
  context.drawImage(sprite, left, top, size, size);
  context.restore();
}
