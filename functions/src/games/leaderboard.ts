import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { type Account, userSchema } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';
import { parseDocument } from '@/domain/documents';
import {
  compareScores,
  getScoreId,
  type LeaderboardRow,
  type Score,
  scoreSchema,
} from '@/domain/games/scores';

import { users } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';

import { scores } from './collections';

export type RankedScore = Score & LeaderboardRow;

/** Reads `references` in one round trip, and omits those that do not exist. */
async function findAll<Document>(
  schema: z.ZodType<Document>,
  references: DocumentReference[],
): Promise<Document[]> {
  const snapshots = references.length === 0 ? [] : await firestore.getAll(...references);
  return snapshots.filter(({ exists }) => exists).map((snapshot) => parseDocument(schema, snapshot));
}

/** Returns the best scores of `account` and its friends in rank order. A banned user has no profile, and no row. */
export async function listRankedScores(account: Account, gameId: string): Promise<RankedScore[]> {
  const userIds = [account.id, ...account.friendIds.filter((id) => !account.hiddenUserIds.includes(id))];
  const bestScores = await findAll(
    scoreSchema,
    userIds.map((userId) => scores.doc(getScoreId(gameId, userId))),
  );
  const profiles = await findAll(
    userSchema,
    bestScores.map(({ userId }) => users.doc(userId)),
  );
  return bestScores.sort(compareScores).flatMap((score) => {
    const profile = profiles.find(({ id }) => id === score.userId);
    return profile ? [{ ...profile, ...score }] : [];
  });
}

/** Omits the time of each score, which would tell friends when a child is online. */
export function toLeaderboardRow({
  userId,
  username,
  avatarId,
  isCreator,
  value,
}: RankedScore): LeaderboardRow {
  return { userId, username, avatarId, isCreator, value };
}

export async function getLeaderboard(
  { account }: CommandContext,
  { gameId }: CommandRequest<'getLeaderboard'>,
): Promise<LeaderboardRow[]> {
  return (await listRankedScores(account, gameId)).map(toLeaderboardRow);
}
