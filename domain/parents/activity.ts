import { z } from 'zod';

import { gifPlacementSchema } from '../artwork/schema';
import { pictureIdSchema } from '../pictures';

export const activitySectionSchema = z.enum([
  'posts',
  'comments',
  'messages',
  'friends',
  'groups',
  'quizzes',
  'scores',
  'sanctions',
]);

/** One row of a child's activity, in any section. It holds no other child's words. */
export const activityItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  text: z.string().default(''),
  time: z.number().nullable().default(null),
  /** Null for a row that is not moderated content. */
  state: z.enum(['pending', 'published', 'rejected', 'removed']).nullable().default(null),
  /** Why a moderator or the screening rejected the content. */
  rejectLabel: z.string().nullable().default(null),
  pictureId: pictureIdSchema.nullable().default(null),
  /** `uri` is a data URI, because a parent reads only through commands. */
  image: z
    .object({ uri: z.string(), gifs: z.array(gifPlacementSchema) })
    .nullable()
    .default(null),
});

export const activityPageSchema = z.object({
  items: z.array(activityItemSchema),
  nextCursor: z.string().nullable(),
});

/** The last seven calendar days, oldest first. A day's `count` is its posts, comments and messages. */
export const weekSummarySchema = z.object({
  days: z.array(z.object({ weekday: z.string(), count: z.number() })),
  postCount: z.number(),
  commentCount: z.number(),
  messageCount: z.number(),
  newFriendCount: z.number(),
});

export type ActivitySection = z.infer<typeof activitySectionSchema>;
export type ActivityItem = z.infer<typeof activityItemSchema>;
export type ActivityPage = z.infer<typeof activityPageSchema>;
export type WeekSummary = z.infer<typeof weekSummarySchema>;
