import { z } from 'zod';

import { authorSchema } from './accounts/schema';
import { timestampSchema } from './documents';
import { rejectReasonSchema } from './moderation/rejectReasons';

/** `notifications/{id}`. The comment on each type says what `refId` identifies. */
export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum([
    'postApproved', // the post
    'postRejected', // the post
    'postRemoved', // the post
    'scorePassed', // the game
    'challengeWon', // the challenge
    'challengeEnded', // the challenge
    'challengeApproved', // the challenge
    'challengeRejected', // the challenge
    'quizApproved', // the quiz
    'quizRejected', // the quiz
    'groupRemoved', // the Group
    'moderatorNote', // the case
    'reportReviewed', // the report
    'like', // the post
    'comment', // the post
    'commentRejected', // the post
    'mention', // the post
    'friendRequest', // the other user
    'friendAccepted', // the other user
  ]),
  refId: z.string(),
  /** The name of what `refId` identifies, such as a game's title. */
  subject: z.string().default(''),
  read: z.boolean(),
  createdAt: timestampSchema,
  /** The user who caused it; for grouped likes, the latest one. */
  actorId: z.string().nullable().default(null),
  actor: authorSchema.nullable().default(null),
  actorCount: z.number().default(1),
  rejectReason: rejectReasonSchema.nullable().default(null),
});

export type AppNotification = z.infer<typeof notificationSchema>;
export type NotificationType = AppNotification['type'];
