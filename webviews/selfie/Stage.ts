import { applyGesture } from '@/domain/selfie/filterPose';
import { FRAME_SIZE } from '@/domain/selfie/findFaces';
import type { Point, Pose } from '@/domain/selfie/geometry';

import { createSquareContext } from './canvas';
import { drawSprite } from './drawDisguise';
import { trackPointers } from './trackPointers';

const STAGE_SIZE = 1080;
const EXPORT_QUALITY = 0.9;

export interface Placement {
  /** In frame pixels. */
  pose: Pose;
  isAnchored: boolean;
}

/** The canvas that shows the photo and its filter. A filter that is not anchored follows gestures. */
export class Stage {
  private readonly context = createSquareContext(STAGE_SIZE);
  private photo: HTMLImageElement | null = null;
  private placement: Placement | null = null;
  private sprite: HTMLCanvasElement | null = null;

  constructor(parent: HTMLElement) {
    const { canvas } = this.context;
    canvas.setAttribute('role', 'img');
    canvas.setAttribute('aria-label', 'Your selfie');
    parent.append(canvas);
    this.context.scale(STAGE_SIZE / FRAME_SIZE, STAGE_SIZE / FRAME_SIZE);
    trackPointers(canvas, FRAME_SIZE, (from, to) => this.moveFilter(from, to));
  }

  /** Shows `photo`, with no filter if `placement` is null. */
  setPhoto(photo: HTMLImageElement | null, placement: Placement | null): void {
    this.photo = photo;
    this.placement = placement;
    this.draw();
  }

  setSprite(sprite: HTMLCanvasElement): void {
    this.sprite = sprite;
    this.draw();
  }

  /** Throws unless a filter is on the photo, so that an unfiltered photo is never exported. */
  exportPhoto(): { photoUri: string; isAnchored: boolean } {
    if (!this.placement || !this.sprite) throw new Error('Cannot export a photo without a filter');
    return {
      photoUri: this.context.canvas.toDataURL('image/jpeg', EXPORT_QUALITY),
      isAnchored: this.placement.isAnchored,
    };
  }

  private moveFilter(from: Point[], to: Point[]): void {
    if (!this.placement || this.placement.isAnchored) return;
    this.placement.pose = applyGesture(this.placement.pose, from, to, FRAME_SIZE);
    this.draw();
  }

  private draw(): void {
    this.context.clearRect(0, 0, FRAME_SIZE, FRAME_SIZE);
    if (this.photo) this.context.drawImage(this.photo, 0, 0, FRAME_SIZE, FRAME_SIZE);
    if (this.placement && this.sprite) drawSprite(this.context, this.sprite, this.placement.pose);
  }
}
