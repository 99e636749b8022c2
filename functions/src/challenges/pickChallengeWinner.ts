import type { Challenge } from '@/domain/challenges/challenge';
import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import { awardBadge } from '../accounts/accountRecords';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { writeAuditEntry } from '../moderation/auditLog';
import { writeNotification } from '../notifications/writeNotification';
import { posts } from '../posts/collections';

import { challengeEntries, challenges } from './collections';

/** Each entrant takes two writes, and a transaction stays under 500. */
export const NOTIFICATION_BATCH_SIZE = 200;
/** Keeps the command inside the client's timeout. `resumeEntrantNotifications` notifies the rest. */
const MAX_COMMAND_BATCH_COUNT = 5;

/** Notifies entrants and marks them in one transaction, so no one is told twice. Returns their count. */
function notifyEntrantBatch({ id, prompt, winnerPostId }: Challenge, now: number): Promise<number> {
  const query = challengeEntries.ref
    .where('challengeId', '==', id)
    .where('isNotified', '==', false)
    .limit(NOTIFICATION_BATCH_SIZE);
  return firestore.runTransaction(async (transaction) => {
    const entries = await challengeEntries.list(query, transaction);
    for (const { id: entryId, userId, postId } of entries) {
      const type = postId === winnerPostId ? 'challengeWon' : 'challengeEnded';
      writeNotification(transaction, { userId, type, refId: id, subject: prompt }, now);
      transaction.update(challengeEntries.doc(entryId), { isNotified: true });
    }
    return entries.length;
  });
}

async function notifyEntrants(challengeId: string, now: number, maxBatchCount = Infinity): Promise<void> {
  const challenge = await challenges.find(challengeId);
  if (!challenge?.isNotificationPending) return;
  for (let batchCount = 0; batchCount < maxBatchCount; batchCount += 1) {
    if ((await notifyEntrantBatch(challenge, now)) < NOTIFICATION_BATCH_SIZE) {
      await challenges.doc(challengeId).update({ isNotificationPending: false });
      return;
    }
  }
}

/** Closes a challenge once. Repeating the same choice changes nothing; another choice is refused. */
export async function pickChallengeWinner(
  { account, now }: CommandContext,
  { challengeId, postId }: CommandRequest<'pickChallengeWinner'>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const { state, winnerPostId } = await challenges.get(challengeId, transaction);
    if (state === 'closed' && winnerPostId === postId) return;
    if (state === 'closed') throw new CommandError('alreadyDecided', `Challenge ${challengeId} is closed.`);
    if (state !== 'judging') throw new CommandError('forbidden', `Challenge ${challengeId} is ${state}.`);

    const post = postId === null ? null : await posts.get(postId, transaction);
    if (post && (post.state !== 'published' || post.challengeId !== challengeId)) {
      throw new CommandError('notFound', `Post ${postId} is not a published entry of ${challengeId}.`);
    }

    transaction.update(challenges.doc(challengeId), {
      state: 'closed',
      winnerPostId: postId,
      isNotificationPending: true,
    });
    if (post) awardBadge(transaction, post.authorId, 'challengeWinner');
    writeAuditEntry(
      transaction,
      {
        actorId: account.id,
        action: post ? 'pickChallengeWinner' : 'closeChallenge',
        subjectId: post?.authorId ?? null,
        targetId: challengeId,
        detail: postId ?? '',
      },
      now,
    );
  });
  await notifyEntrants(challengeId, now, MAX_COMMAND_BATCH_COUNT);
}

/** Finishes the notifications of each `pickChallengeWinner` that left some unsent. */
export function resumeEntrantNotifications(now: number): Promise<void> {
  return forEachDocument(challenges.ref.where('isNotificationPending', '==', true), ({ id }) =>
    notifyEntrants(id, now),
  );
}
