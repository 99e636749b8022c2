import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { timestampSchema } from '@/domain/documents';
import { getLikeId } from '@/domain/posts/schema';

import { accounts } from '../accounts/collections';
import { defineCollection } from '../core/defineCollection';
import { firestore } from '../core/firebase';
import { writeGroupedNotification } from '../notifications/writeNotification';

import { posts } from './collections';

const likeSchema = z.object({ postId: z.string(), userId: z.string() });

export const likes = defineCollection('likes', likeSchema.extend({ createdAt: timestampSchema }));

/** Whether `likeCount` includes the like of the same id. It outlives the like, so liking again notifies no one. */
export const likeCounts = defineCollection('likeCounts', likeSchema.extend({ isCounted: z.boolean() }));

/** Brings `likeCount` in line with the like's current state, however often and late it is called. */
export async function countLike(postId: string, userId: string, now: number): Promise<void> {
  const likeId = getLikeId(postId, userId);
  // Read outside the transaction, so that likes of one post do not hold a read lock on it.
  const [post, liker] = await Promise.all([posts.find(postId), accounts.find(userId)]);
  if (!post) return;

  await firestore.runTransaction(async (transaction) => {
    const [like, counted] = await Promise.all([
      likes.find(likeId, transaction),
      likeCounts.find(likeId, transaction),
    ]);
    const isLiked = like !== null;
    if (isLiked === (counted?.isCounted ?? false)) return;

    transaction.set(likeCounts.doc(likeId), { postId, userId, isCounted: isLiked });
    transaction.update(posts.doc(postId), { likeCount: FieldValue.increment(isLiked ? 1 : -1) });
    if (!counted && liker && userId !== post.authorId) {
      writeGroupedNotification(
        transaction,
        { userId: post.authorId, type: 'like', refId: postId, actor: liker },
        now,
      );
    }
  });
}
