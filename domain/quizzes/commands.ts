import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

import { QUIZ_LIMITS, quizDefinitionSchema } from './schema';

export const attemptSubmissionSchema = z.object({
  attemptId: z.uuid(),
  quizId: idSchema,
  answers: z.array(z.int().nonnegative()).max(QUIZ_LIMITS.questionCount.max),
  /** Epoch milliseconds on the device, since an attempt that ends offline arrives later. */
  finishedAt: z.int().positive(),
});

export type AttemptSubmission = z.infer<typeof attemptSubmissionSchema>;

export const QUIZ_COMMANDS = {
  submitQuizAttempt: defineCommand('member', attemptSubmissionSchema, z.null()),
  shareQuizResult: defineCommand(
    'member',
    z.object({ attemptId: z.uuid() }),
    z.object({ postId: z.string() }),
  ),
  saveQuiz: defineCommand(
    'creatorOrModerator',
    z.object({ quizId: idSchema, definition: quizDefinitionSchema }),
    z.null(),
  ),
  withdrawQuiz: defineCommand('creatorOrModerator', z.object({ quizId: idSchema }), z.null()),
};
