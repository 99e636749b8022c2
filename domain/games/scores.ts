import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { timestampSchema } from '../documents';

/** `scores/{gameId}_{userId}`: a user's best score in one game, and when it was first reached. */
export const scoreSchema = z.object({
  gameId: z.string(),
  userId: z.string(),
  value: z.number(),
  createdAt: timestampSchema,
});

export const leaderboardRowSchema = authorSchema.extend({ userId: z.string(), value: z.number() });

export type Score = z.infer<typeof scoreSchema>;
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

export function getScoreId(gameId: string, userId: string): string {
  return `${gameId}_${userId}`;
}

/** Orders the higher score first, and the earlier of two equal scores first. */
export function compareScores(a: Score, b: Score): number {
  return b.value - a.value || a.createdAt - b.createdAt;
}

/** Returns the `friendScores` that ranked above `previousBest` and rank below `newBest`, highest first. */
export function listPassedScores(friendScores: Score[], previousBest: Score | null, newBest: Score): Score[] {
  return friendScores
    .filter((score) => score.value < newBest.value)
    .filter((score) => previousBest === null || compareScores(score, previousBest) < 0)
    .sort(compareScores);
}
