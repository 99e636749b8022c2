import { type Account, type User, userSchema } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';
import { MAX_IN_VALUES, parseDocument } from '@/domain/documents';
import { compareScores, type LeaderboardRow, type Score } from '@/domain/games/scores';

import { users } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';

import { scores } from './collections';

type RankedScore = Score & LeaderboardRow;

/** Queries, because reading by id is also billed for each user who has no score. */
async function listScores(gameId: string, userIds: string[]): Promise<Score[]> {
  const requests: Promise<Score[]>[] = [];
  for (let start = 0; start < userIds.length; start += MAX_IN_VALUES) {
    const chunk = userIds.slice(start, start + MAX_IN_VALUES);
    requests.push(scores.list(scores.ref.where('gameId', '==', gameId).where('userId', 'in', chunk)));
  }
  return (await Promise.all(requests)).flat();
}

/** Reads the profiles in one round trip, and omits those that do not exist. */
async function listProfiles(userIds: string[]): Promise<User[]> {
  const snapshots = userIds.length === 0 ? [] : await firestore.getAll(...userIds.map((id) => users.doc(id)));
  return snapshots.filter(({ exists }) => exists).map((snapshot) => parseDocument(userSchema, snapshot));
}

/** Returns the best scores of `account` and its friends in rank order. A banned user has no profile, and no row. */
export async function listRankedScores(account: Account, gameId: string): Promise<RankedScore[]> {
  const userIds = [account.id, ...account.friendIds.filter((id) => !account.hiddenUserIds.includes(id))];
  const bestScores = await listScores(gameId, userIds);
  const profiles = await listProfiles(bestScores.map(({ userId }) => userId));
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
