import type { PictureId } from '../pictures';

/** Comments that a child sends with one tap. */
export const COMMENT_PRESETS: { text: string; pictureId: PictureId }[] = [
  { text: 'I love it!', pictureId: 'heartEyes' },
  { text: 'So creative!', pictureId: 'palette' },
  { text: 'Great job!', pictureId: 'clap' },
  { text: 'This made me smile', pictureId: 'grin' },
  { text: 'Make more!', pictureId: 'starEyes' },
];
