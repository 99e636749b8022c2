import { z } from 'zod';

import { createTextSchema, pictureFieldSchema } from '../catalogue/fields';

/** Three lines of the Home banner on a 320 pt screen. */
export const MAX_PROMPT_LENGTH = 50;

export const challengePromptSchema = z.strictObject({
  prompt: createTextSchema(MAX_PROMPT_LENGTH),
  pictureId: pictureFieldSchema,
});

export type ChallengePrompt = z.infer<typeof challengePromptSchema>;
