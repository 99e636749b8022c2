import { z } from 'zod';

import { pictureIdSchema } from '../pictures';
import { createTextSchema } from '../quizzes/fields';

/** Three lines of the Home banner on a 320 pt screen. */
export const MAX_PROMPT_LENGTH = 50;

export const challengePromptSchema = z.strictObject({
  prompt: createTextSchema(MAX_PROMPT_LENGTH),
  pictureId: pictureIdSchema,
});

export type ChallengePrompt = z.infer<typeof challengePromptSchema>;
