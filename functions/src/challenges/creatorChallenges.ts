import { millisecondsInDay } from 'date-fns/constants';

import { toAuthor } from '@/domain/accounts/schema';
import { getChallengeWindow } from '@/domain/challenges/schedule';
import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import { assertFeatureAllowed } from '../accounts/authorizeCaller';
import type { CommandContext } from '../commands/context';
import { getConfig } from '../core/config';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { consumeRateLimitInTransaction } from '../core/rateLimit';
import { getCaseId, moderationCases, openCase } from '../moderation/cases';
import type { ModerationTarget } from '../moderation/targets';
import { writeNotification } from '../notifications/writeNotification';

import { challenges } from './collections';
import { screenPrompt } from './screenPrompt';

const SUBMISSION_LIMIT = { name: 'creatorChallenge', maxCount: 10, windowMs: millisecondsInDay };

function buildPeriod(now: number, durationDays: number): { date: string; opensAt: Date; closesAt: Date } {
  return {
    date: getChallengeWindow(now, getConfig().CHALLENGE_TIME_ZONE).date,
    opensAt: new Date(now),
    closesAt: new Date(now + durationDays * millisecondsInDay),
  };
}

/** Stores a creator's challenge as `pending`, with a case for the moderators. */
export async function submitCreatorChallenge(
  { account, now }: CommandContext,
  { challengeId, prompt, pictureId, durationDays }: CommandRequest<'submitCreatorChallenge'>,
): Promise<void> {
  if (account.role !== 'creator') throw new CommandError('forbidden', 'The caller is not a creator.');
  assertFeatureAllowed(account, 'posting', now);
  const screening = screenPrompt(prompt);

  await firestore.runTransaction(async (transaction) => {
    const existing = await challenges.find(challengeId, transaction);
    if (existing?.authorId === account.id) return;
    if (existing) throw new CommandError('forbidden', `challengeId ${challengeId} is already in use.`);
    await consumeRateLimitInTransaction(transaction, SUBMISSION_LIMIT, account.id, now);

    transaction.create(challenges.doc(challengeId), {
      kind: 'creator',
      state: 'pending',
      prompt,
      pictureId,
      durationDays,
      authorId: account.id,
      author: toAuthor(account),
      ...buildPeriod(now, durationDays),
    });
    openCase(
      transaction,
      {
        targetType: 'challenge',
        targetId: challengeId,
        queue: 'creatorContent',
        title: `${durationDays}-day challenge`,
        text: prompt,
        author: account,
        screening,
      },
      now,
    );
  });
}

/** An approved challenge opens at once, so the time in review does not shorten it. */
export const applyChallengeDecision: ModerationTarget = async (transaction, challengeId, decision, now) => {
  const challenge = await challenges.find(challengeId, transaction);
  if (challenge?.state !== 'pending' || challenge.authorId === null) return;

  const notification = { userId: challenge.authorId, refId: challengeId, subject: challenge.prompt };
  if (decision.outcome === 'rejected') {
    const rejectReason = decision.reason;
    transaction.update(challenges.doc(challengeId), { state: 'rejected', rejectReason });
    writeNotification(transaction, { ...notification, type: 'challengeRejected', rejectReason }, now);
  } else {
    transaction.update(challenges.doc(challengeId), {
      state: 'open',
      ...buildPeriod(now, challenge.durationDays),
    });
    writeNotification(transaction, { ...notification, type: 'challengeApproved' }, now);
  }
};

/** Deletes the challenges of `authorId` and their cases. Children's entries stay, as their own posts. */
export function removeChallengesByAuthor(authorId: string): Promise<void> {
  return forEachDocument(challenges.ref.where('authorId', '==', authorId), ({ id, ref }) =>
    firestore
      .batch()
      .delete(ref)
      .delete(moderationCases.doc(getCaseId('challenge', id)))
      .commit(),
  );
}
