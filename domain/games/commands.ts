import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

import { leaderboardRowSchema } from './scores';

/** The caller and each friend who has a score, in rank order. */
const leaderboardSchema = z.array(leaderboardRowSchema);

export const scoreSubmissionSchema = z.object({
  gameId: idSchema,
  value: z.int('scoreInvalid').nonnegative('scoreInvalid'),
});

export type ScoreSubmission = z.infer<typeof scoreSubmissionSchema>;

export const GAME_COMMANDS = {
  getLeaderboard: defineCommand('member', z.object({ gameId: idSchema }), leaderboardSchema),
  submitScore: defineCommand(
    'member',
    scoreSubmissionSchema,
    z.object({ isNewBest: z.boolean(), passedUserIds: z.array(z.string()), leaderboard: leaderboardSchema }),
  ),
};
