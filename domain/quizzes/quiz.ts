import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { timestampSchema } from '../documents';
import { rejectReasonSchema } from '../moderation/rejectReasons';

import { quizDefinitionSchema } from './schema';

/** `quizzes/{id}`. */
export const quizSchema = z.object({
  id: z.string(),
  /** Null for a quiz from the imported catalogue. */
  authorId: z.string().nullable(),
  /** Null unless a creator wrote it: staff publish under the app's name. */
  author: authorSchema.nullable(),
  state: z.enum(['pending', 'published', 'rejected', 'withdrawn']),
  rejectReason: rejectReasonSchema.nullable(),
  definition: quizDefinitionSchema,
  createdAt: timestampSchema,
});

/** `quizAttempts/{id}`. The server computes `resultKey` and `score` from `answers`. */
export const quizAttemptSchema = z.object({
  id: z.string(),
  quizId: z.string(),
  userId: z.string(),
  answers: z.array(z.number()),
  resultKey: z.string().nullable(),
  score: z.number().nullable(),
  finishedAt: timestampSchema,
});

export type Quiz = z.infer<typeof quizSchema>;
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;

/** A creator cannot change a quiz that a moderator is reading or has approved. */
export function isEditableByCreator({ state }: Pick<Quiz, 'state'>): boolean {
  return state === 'rejected' || state === 'withdrawn';
}
