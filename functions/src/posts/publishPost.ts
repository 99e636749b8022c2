import type { Transaction } from 'firebase-admin/firestore';

import { toAuthor } from '@/domain/accounts/schema';
import type { RejectReason } from '@/domain/moderation/rejectReasons';
import type { Post } from '@/domain/posts/schema';

import { awardBadge } from '../accounts/accountRecords';
import { accounts, users } from '../accounts/collections';
import type { ModerationTarget } from '../moderation/targets';
import { writeNotification } from '../notifications/writeNotification';

import { posts } from './collections';
import { resolveMentions } from './resolveMentions';

const TEN_POSTS_BADGE_COUNT = 10;

/** Reads and then writes, so it comes before the transaction's other writes. */
export async function publishPost(transaction: Transaction, post: Post, now: number): Promise<void> {
  const [author, profile] = await Promise.all([
    accounts.get(post.authorId, transaction),
    users.get(post.authorId, transaction),
  ]);
  const mentionedUsers = await resolveMentions(transaction, author, post.caption, post);

  transaction.update(posts.doc(post.id), {
    state: 'published',
    publishedAt: new Date(now),
    author: toAuthor(author),
    mentions: mentionedUsers.map(({ id }) => id),
    mentionedUsers,
  });
  const postCount = profile.postCount + 1;
  transaction.update(users.doc(author.id), { postCount });
  awardBadge(transaction, author.id, postCount >= TEN_POSTS_BADGE_COUNT ? 'tenPosts' : 'firstPost');
  for (const { id: userId } of mentionedUsers) {
    writeNotification(transaction, { userId, type: 'mention', refId: post.id, actor: author }, now);
  }
}

export function rejectPost(
  transaction: Transaction,
  post: Post,
  rejectReason: RejectReason,
  now: number,
): void {
  transaction.update(posts.doc(post.id), { state: 'rejected', rejectReason });
  writeNotification(
    transaction,
    { userId: post.authorId, type: 'postRejected', refId: post.id, rejectReason },
    now,
  );
}

/** Applies a moderator's decision to a pending post. */
export const applyPostDecision: ModerationTarget = async (transaction, postId, decision, now) => {
  const post = await posts.find(postId, transaction);
  if (post?.state !== 'pending') return;

  if (decision.outcome === 'rejected') {
    rejectPost(transaction, post, decision.reason, now);
  } else {
    await publishPost(transaction, post, now);
    writeNotification(transaction, { userId: post.authorId, type: 'postApproved', refId: post.id }, now);
  }
};
