import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { timestampSchema } from '../documents';
import { rejectReasonSchema } from '../moderation/rejectReasons';
import { pictureIdSchema } from '../pictures';
import type { Post } from '../posts/schema';

export const MAX_CHALLENGE_DAYS = 7;
/** The judging screen counts the entries in review up to this number. */
export const MAX_PENDING_ENTRY_COUNT = 20;

/** The states in which members can read a challenge. `firestore.rules` holds the same list. */
export const PUBLIC_CHALLENGE_STATES = ['open', 'judging', 'closed'] as const;

/**
 * `challenges/{id}`. A daily challenge has its date as its id and starts as `scheduled` or `open`.
 * A creator's challenge starts as `pending`, and its approval sets `date`, `opensAt` and `closesAt` anew.
 */
export const challengeSchema = z.object({
  id: z.string(),
  kind: z.enum(['daily', 'creator']),
  state: z.enum(['scheduled', 'pending', 'rejected', ...PUBLIC_CHALLENGE_STATES]),
  prompt: z.string(),
  pictureId: pictureIdSchema,
  /** The opening day in the challenge time zone, as YYYY-MM-DD. */
  date: z.string(),
  opensAt: timestampSchema,
  closesAt: timestampSchema,
  durationDays: z.number().default(1),
  authorId: z.string().nullable().default(null),
  author: authorSchema.nullable().default(null),
  rejectReason: rejectReasonSchema.nullable().default(null),
  winnerPostId: z.string().nullable().default(null),
  /** True from closing until every entrant has been notified. */
  isNotificationPending: z.boolean().default(false),
});

export type Challenge = z.infer<typeof challengeSchema>;

/** Whether `post` uses up its author's one entry. Only a rejection gives the entry back, not a deletion. */
export function isCountedEntry({ state, rejectReason }: Pick<Post, 'state' | 'rejectReason'>): boolean {
  const isRejected = state === 'rejected' || (state === 'removed' && rejectReason !== null);
  return !isRejected;
}
