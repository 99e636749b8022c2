import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { gifPlacementSchema } from '../artwork/schema';
import { timestampSchema } from '../documents';
import { reportReasonSchema } from '../reports/schema';
import { REVIEW_CATEGORIES } from '../screening/categories';

import { rejectReasonSchema } from './rejectReasons';

/** In the order of priority. */
export const QUEUE_IDS = [
  'urgent',
  'pictures',
  'text',
  'groups',
  'reports',
  'appeals',
  'creatorContent',
  'consentForms',
] as const;

/** `moderationCases/{id}`. It carries a copy of the content, which an author cannot change or delete. */
export const moderationCaseSchema = z.object({
  id: z.string(),
  queue: z.enum(QUEUE_IDS),
  state: z.enum(['open', 'approved', 'rejected']),
  targetType: z.enum(['post', 'comment', 'message', 'group', 'report', 'challenge', 'quiz', 'consentForm']),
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
  /** One entry per report in the case, and another for each report that was raised to urgent. */
  reportReasons: z.array(reportReasonSchema).default([]),
  /** The rejection that the author appeals. `moderatorId` is null for an automatic one. */
  appeal: z
    .object({ moderatorId: z.string().nullable(), reason: rejectReasonSchema })
    .nullable()
    .default(null),
  /** The moderator who was handed the open case. The lease ends by itself at `leaseExpiresAt`. */
  leaseHolderId: z.string().nullable().default(null),
  leaseExpiresAt: timestampSchema.nullable().default(null),
  decidedById: z.string().nullable().default(null),
  /** The time of the latest decision. */
  decidedAt: timestampSchema.optional(),
  createdAt: timestampSchema,
});

export type ModerationCase = z.infer<typeof moderationCaseSchema>;
export type QueueId = ModerationCase['queue'];
export type TargetType = ModerationCase['targetType'];
