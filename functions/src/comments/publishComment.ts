import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { PostComment } from '@/domain/comments/schema';
import type { RejectReason } from '@/domain/moderation/rejectReasons';

import { awardBadge } from '../accounts/accountRecords';
import { accounts } from '../accounts/collections';
import type { ModerationTarget } from '../moderation/targets';
import { writeNotification } from '../notifications/writeNotification';
import { canReadPost } from '../posts/canReadPost';
import { posts } from '../posts/collections';
import { resolveMentions } from '../posts/resolveMentions';
import { buildUsernameIndex, ERASED_USERNAME_INDEX } from '../privacy/usernameIndex';

import { comments } from './collections';

/**
 * Erases the comment instead when its author has since lost access to the post. Reads and then writes,
 * so it comes before the transaction's other writes.
 */
export async function publishComment(
  transaction: Transaction,
  comment: PostComment,
  now: number,
): Promise<void> {
  // The post is read outside the transaction, so that its comments do not hold a read lock on it.
  const [author, post] = await Promise.all([
    accounts.get(comment.authorId, transaction),
    posts.find(comment.postId),
  ]);
  if (post?.state !== 'published' || !(await canReadPost(author, post))) {
    transaction.update(comments.doc(comment.id), { state: 'removed', text: '', ...ERASED_USERNAME_INDEX });
    return;
  }
  const mentionedUsers = await resolveMentions(transaction, author, comment.text, post);

  transaction.update(comments.doc(comment.id), {
    ...buildUsernameIndex('comments', comment),
    state: 'published',
    mentionedUsers,
  });
  transaction.update(posts.doc(post.id), { commentCount: FieldValue.increment(1) });
  awardBadge(transaction, author.id, 'firstComment');
  if (post.authorId !== author.id) {
    writeNotification(
      transaction,
      { userId: post.authorId, type: 'comment', refId: post.id, actor: author },
      now,
    );
  }
  for (const { id: userId } of mentionedUsers.filter(({ id }) => id !== post.authorId)) {
    writeNotification(transaction, { userId, type: 'mention', refId: post.id, actor: author }, now);
  }
}

/** Subtracts a published comment from its post's `commentCount`. */
export function uncountComment(transaction: Transaction, { state, postId }: PostComment): void {
  if (state === 'published')
    transaction.update(posts.doc(postId), { commentCount: FieldValue.increment(-1) });
}

/** Hides a pending or published comment from everyone but its author, who is told the reason. */
export function rejectComment(
  transaction: Transaction,
  comment: PostComment,
  rejectReason: RejectReason,
  now: number,
): void {
  uncountComment(transaction, comment);
  transaction.update(comments.doc(comment.id), { state: 'rejected', rejectReason, mentionedUsers: [] });
  writeNotification(
    transaction,
    { userId: comment.authorId, type: 'commentRejected', refId: comment.postId, rejectReason },
    now,
  );
}

/** Applies a moderator's decision to a pending comment. */
export const applyCommentDecision: ModerationTarget = async (transaction, commentId, decision, now) => {
  const comment = await comments.find(commentId, transaction);
  if (comment?.state !== 'pending') return;

  if (decision.outcome === 'rejected') rejectComment(transaction, comment, decision.reason, now);
  else await publishComment(transaction, comment, now);
};
