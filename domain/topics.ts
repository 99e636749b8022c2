import { z } from 'zod';

import type { PictureId } from './pictures';

/** The interests that organize posts, Groups and the catalogue. A topic id is also its tag. */
export const TOPICS = {
  animals: { label: 'Animals', pictureId: 'pawPrints' },
  space: { label: 'Space', pictureId: 'rocket' },
  ocean: { label: 'Ocean', pictureId: 'wave' },
  magic: { label: 'Magic', pictureId: 'wand' },
  food: { label: 'Food', pictureId: 'pizza' },
  music: { label: 'Music', pictureId: 'guitar' },
  sports: { label: 'Sports', pictureId: 'soccerBall' },
  gaming: { label: 'Gaming', pictureId: 'gameController' },
  movies: { label: 'Movies', pictureId: 'clapperboard' },
  nature: { label: 'Nature', pictureId: 'sunflower' },
  art: { label: 'Art', pictureId: 'palette' },
} as const satisfies Record<string, { label: string; pictureId: PictureId }>;

export type TopicId = keyof typeof TOPICS;

export const TOPIC_IDS = Object.keys(TOPICS) as TopicId[];

export const topicIdSchema = z.enum(TOPIC_IDS);
