import type { SelfieFilterId } from '@/domain/selfie/filters';
import { FRAME_SIZE } from '@/domain/selfie/findFaces';
import { applyPose, clamp, type Pose } from '@/domain/selfie/geometry';

import { createSquareContext } from './canvas';
import { drawSprite, renderSprite } from './drawDisguise';

const PREVIEW_SIZE = 216;
const PREVIEW_QUALITY = 0.8;

/** The head with room for a hat, in face units. */
const CROP = { x: 0, y: -35, size: 500 };

/** Returns a JPEG data URI of the head with the filter. `pose` is in frame pixels. */
export async function renderPreview(
  photo: HTMLImageElement,
  pose: Pose,
  filterId: SelfieFilterId,
): Promise<string> {
  const cropSize = Math.min(CROP.size * pose.scale, FRAME_SIZE);
  const center = applyPose(pose, CROP);
  const getCropStart = (position: number): number => clamp(position - cropSize / 2, 0, FRAME_SIZE - cropSize);
  const zoom = PREVIEW_SIZE / cropSize;

  const context = createSquareContext(PREVIEW_SIZE);
  context.scale(zoom, zoom);
  context.translate(-getCropStart(center.x), -getCropStart(center.y));
  context.drawImage(photo, 0, 0, FRAME_SIZE, FRAME_SIZE);
  drawSprite(context, await renderSprite(filterId, pose.scale * zoom), pose);
  return context.canvas.toDataURL('image/jpeg', PREVIEW_QUALITY);
}
