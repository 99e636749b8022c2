// Apart from index.ts, so that the game pages can import it without bundling zod.
import type { PictureId } from '.';

/** Returns the picture's name for search and screen readers: `polarBear` becomes "polar bear". */
export function getPictureLabel(pictureId: PictureId): string {
  return pictureId.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}
