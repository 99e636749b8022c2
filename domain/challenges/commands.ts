import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';
import { postContentSchema } from '../posts/schema';

import { MAX_CHALLENGE_DAYS } from './challenge';
import { challengePromptSchema } from './prompts';

/** A calendar date in the challenge time zone, as YYYY-MM-DD. */
const dateSchema = z.iso.date();

const upcomingDaySchema = challengePromptSchema.extend({
  date: dateSchema,
  /** False where the prompt is the catalogue's default for that date. */
  isScheduled: z.boolean(),
});

export type UpcomingDay = z.infer<typeof upcomingDaySchema>;

export const CHALLENGE_COMMANDS = {
  enterChallenge: defineCommand(
    'child',
    postContentSchema.omit({ groupId: true }).extend({ postId: z.uuid(), challengeId: idSchema }),
    z.null(),
  ),
  listUpcomingChallenges: defineCommand('moderator', z.null(), z.array(upcomingDaySchema)),
  /** A null `postId` closes the challenge with no winner. */
  pickChallengeWinner: defineCommand(
    'moderator',
    z.object({ challengeId: idSchema, postId: idSchema.nullable() }),
    z.null(),
  ),
  scheduleChallenge: defineCommand('moderator', challengePromptSchema.extend({ date: dateSchema }), z.null()),
  submitCreatorChallenge: defineCommand(
    'creatorOrModerator',
    challengePromptSchema.extend({
      challengeId: z.uuid(),
      durationDays: z.int().min(1).max(MAX_CHALLENGE_DAYS),
    }),
    z.null(),
  ),
  unscheduleChallenge: defineCommand('moderator', z.object({ date: dateSchema }), z.null()),
};
