import type { Pose } from '@/domain/selfie/geometry';

export function createSquareContext(size: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = size;
  canvas.height = size;
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D canvas of size ${size}`);
  context.imageSmoothingQuality = 'high';
  return context;
}

export function transformContext(context: CanvasRenderingContext2D, pose: Pose): void {
  context.translate(pose.x, pose.y);
  context.rotate(pose.angle);
  context.scale(pose.scale, pose.scale);
}

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}
