import { millisecondsInDay } from 'date-fns/constants';

import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import type { Game } from '@/domain/games/game';
import { getScoreId, listPassedScores, type Score } from '@/domain/games/scores';

import { awardBadge } from '../accounts/accountRecords';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { deleteDocuments } from '../core/forEachDocument';
import { getNotificationId, notifications, writeNotification } from '../notifications/writeNotification';

import { games, scores } from './collections';
import { listRankedScores, toLeaderboardRow } from './leaderboard';

/** A child hears at most once in this time that they were passed in one game. */
const NOTIFICATION_INTERVAL_MS = millisecondsInDay;

/** Stores `score` if it beats the user's best, and returns the best from before. */
function recordScore(score: Score): Promise<Score | null> {
  return firestore.runTransaction(async (transaction) => {
    const scoreId = getScoreId(score.gameId, score.userId);
    const previousBest = await scores.find(scoreId, transaction);
    if (previousBest === null) awardBadge(transaction, score.userId, 'firstGame');
    if (previousBest === null || score.value > previousBest.value) {
      transaction.set(scores.doc(scoreId), { ...score, createdAt: new Date(score.createdAt) });
    }
    return previousBest;
  });
}

async function notifyPassedFriends(
  { account, now }: CommandContext,
  game: Game,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const newNotifications = userIds.map(
    (userId) =>
      ({ userId, type: 'scorePassed', refId: game.id, subject: game.title, actor: account }) as const,
  );
  await firestore.runTransaction(async (transaction) => {
    const earlierSnapshots = await transaction.getAll(
      ...newNotifications.map((notification) => notifications.doc(getNotificationId(notification))),
    );
    for (const [index, notification] of newNotifications.entries()) {
      const notifiedAt: number = earlierSnapshots[index]?.get('createdAt')?.toMillis() ?? -Infinity;
      if (now - notifiedAt >= NOTIFICATION_INTERVAL_MS) writeNotification(transaction, notification, now);
    }
  });
}

export async function submitScore(
  context: CommandContext,
  { gameId, value }: CommandRequest<'submitScore'>,
): Promise<CommandResponse<'submitScore'>> {
  const { account, now } = context;
  const game = await games.get(gameId);
  if (game.state !== 'published') throw new CommandError('notFound', `Game ${gameId} is ${game.state}.`);
  if (value > game.maxScore) {
    throw new CommandError('scoreInvalid', `value ${value} is above maxScore ${game.maxScore}.`);
  }

  const score = { gameId, userId: account.id, value, createdAt: now };
  const previousBest = await recordScore(score);
  // Read outside the transaction, so that friends who play at once do not lock each other's scores.
  const rankedScores = await listRankedScores(account, gameId);
  const friendScores = rankedScores.filter(({ userId }) => userId !== account.id);
  const passedUserIds = listPassedScores(friendScores, previousBest, score).map(({ userId }) => userId);
  await notifyPassedFriends(context, game, passedUserIds);

  return {
    isNewBest: value > (previousBest?.value ?? 0),
    passedUserIds,
    leaderboard: rankedScores.map(toLeaderboardRow),
  };
}

export function removeScoresByUser(userId: string): Promise<void> {
  return deleteDocuments(scores.ref.where('userId', '==', userId));
}
