import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { canAppealPost } from '@/domain/moderation/cases';
import { screenPostText } from '@/domain/posts/screenPostText';

import { assertFeatureAllowed } from '../accounts/authorizeCaller';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { posts } from '../posts/collections';
import { findCaseImage } from '../posts/screenPost';

import { getCaseId, moderationCases, openCase } from './cases';
import { isReplacedEntry } from './reopenContent';

/** Returns the caller's rejected post to `pending`, once, and reopens its case as an appeal. */
export async function appealPost(
  { account, now }: CommandContext,
  { postId }: CommandRequest<'appealPost'>,
): Promise<void> {
  assertFeatureAllowed(account, 'posting');

  await firestore.runTransaction(async (transaction) => {
    const post = await posts.get(postId, transaction);
    if (post.authorId !== account.id) throw new CommandError('notFound', `The caller has no post ${postId}.`);
    if (post.isAppealed && post.state === 'pending') return;
    if (post.kind === 'selfie' && !(account.toggles.filters && account.hasSelfieConsent)) {
      throw new CommandError(account.toggles.filters ? 'selfieFormMissing' : 'filtersOff');
    }
    if (!canAppealPost(post) || post.rejectReason === null || (await isReplacedEntry(transaction, post))) {
      throw new CommandError('cannotAppeal', `Post ${postId} cannot be appealed.`);
    }
    const [previousCase, image] = await Promise.all([
      moderationCases.find(getCaseId('post', postId), transaction),
      findCaseImage(transaction, post),
    ]);

    transaction.update(posts.doc(postId), { state: 'pending', rejectReason: null, isAppealed: true });
    openCase(
      transaction,
      {
        targetType: 'post',
        targetId: postId,
        queue: 'appeals',
        title: 'Appealed post',
        text: post.caption,
        tags: post.tags,
        image,
        appeal: { moderatorId: previousCase?.decidedById ?? null, reason: post.rejectReason },
        author: account,
        screening: screenPostText(post),
      },
      now,
    );
  });
}
