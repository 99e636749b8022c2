import { isCountedEntry } from '@/domain/challenges/challenge';
import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import { awardBadge } from '../accounts/accountRecords';
import { assertFeatureAllowed } from '../accounts/authorizeCaller';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { deleteDocuments } from '../core/forEachDocument';
import { media } from '../media/mediaRecords';
import { posts } from '../posts/collections';

import { challengeEntries, challenges } from './collections';

/** Creates the pending post of an uploaded drawing; the post trigger then screens it like any other. */
export function enterChallenge(
  { account, now }: CommandContext,
  { postId, challengeId, caption, tags }: CommandRequest<'enterChallenge'>,
): Promise<void> {
  const entryId = `${challengeId}_${account.id}`;
  return firestore.runTransaction(async (transaction) => {
    const [challenge, entry, existingPost, upload] = await Promise.all([
      challenges.find(challengeId, transaction),
      challengeEntries.find(entryId, transaction),
      posts.find(postId, transaction),
      media.find(postId, transaction),
    ]);
    // Checked first, so that a retry after `closesAt` does not report a stored entry as refused.
    if (existingPost?.authorId === account.id && existingPost.challengeId === challengeId) return;

    assertFeatureAllowed(account, 'posting', now);
    // A blocked creator's challenge reads as closed, which keeps the block silent.
    const isHidden = account.hiddenUserIds.includes(challenge?.authorId ?? '');
    if (isHidden || challenge?.state !== 'open' || now >= challenge.closesAt) {
      throw new CommandError('challengeClosed', `Challenge ${challengeId} is not open.`);
    }
    const previousPost = entry && (await posts.find(entry.postId, transaction));
    if (previousPost && isCountedEntry(previousPost)) {
      throw new CommandError('alreadyEntered', `Challenge ${challengeId} allows one entry per day.`);
    }
    if (existingPost || upload?.ownerId !== account.id || upload.kind !== 'art') {
      throw new CommandError('notFound', `The caller has no unused art upload ${postId}.`);
    }

    transaction.create(posts.doc(postId), {
      authorId: account.id,
      kind: 'challenge_entry',
      challengeId,
      caption,
      tags,
      groupId: null,
      textStyle: null,
      state: 'pending',
      isScreened: false,
      createdAt: new Date(now),
    });
    transaction.set(challengeEntries.doc(entryId), {
      challengeId,
      userId: account.id,
      postId,
      isNotified: false,
    });
    awardBadge(transaction, account.id, 'firstChallenge');
  });
}

export function removeEntriesByUser(userId: string): Promise<void> {
  return deleteDocuments(challengeEntries.ref.where('userId', '==', userId));
}
