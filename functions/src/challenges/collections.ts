import { z } from 'zod';

import { challengeSchema } from '@/domain/challenges/challenge';
import { challengePromptSchema } from '@/domain/challenges/prompts';

import { defineCollection } from '../core/defineCollection';

export const challenges = defineCollection('challenges', challengeSchema);

/** Keyed by `{challengeId}_{userId}`, which makes a child's simultaneous entries conflict. */
export const challengeEntries = defineCollection(
  'challengeEntries',
  z.object({
    id: z.string(),
    challengeId: z.string(),
    userId: z.string(),
    /** The child's latest entry. */
    postId: z.string(),
    isNotified: z.boolean(),
  }),
);

export const PROMPT_CATALOGUE_ID = 'catalogue';

export const challengePrompts = defineCollection(
  'challengePrompts',
  z.object({ prompts: z.array(challengePromptSchema) }),
);
