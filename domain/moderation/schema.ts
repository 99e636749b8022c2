import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { gifPlacementSchema } from '../artwork/schema';
import { timestampSchema } from '../documents';
import { reportReasonSchema } from '../reports/schema';
import { REVIEW_CATEGORIES } from '../screening/categories';

export const QUEUE_IDS = ['urgent', 'pictures', 'reports', 'creatorContent'] as const;

/** `moderationCases/{id}`. It carries a copy of the content, so the console reads nothing else. */
export const moderationCaseSchema = z.object({
  id: z.string(),
  queue: z.enum(QUEUE_IDS),
  state: z.enum(['open', 'approved', 'rejected']),
  targetType: z.enum(['post', 'comment', 'message', 'group', 'report', 'challenge', 'quiz']),
  targetId: z.string(),
  authorId: z.string(),
  author: authorSchema,
  /** What the content is, in a moderator's words: "Drawing", "Comment". */
  title: z.string(),
  text: z.string(),
  tags: z.array(z.string()),
  image: z
    .object({
      mediaUrl: z.string(),
      gifs: z.array(gifPlacementSchema),
      hasPhoto: z.boolean(),
      hasQrCode: z.boolean(),
    })
    .nullable(),
  reviewCategory: z.enum(REVIEW_CATEGORIES).nullable(),
  /** One entry per report in the case. */
  reportReasons: z.array(reportReasonSchema).default([]),
  createdAt: timestampSchema,
});

export type ModerationCase = z.infer<typeof moderationCaseSchema>;
export type QueueId = ModerationCase['queue'];
export type TargetType = ModerationCase['targetType'];
