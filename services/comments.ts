import { and, collection, type Firestore, limit, or, orderBy, query, where } from 'firebase/firestore';

import { commentSchema, type NewComment, type PostComment } from '@/domain/comments/schema';

import { type LiveQuery, watchDocuments } from './firebase/reads';
import { createOwnDocument } from './firebase/writes';

/** A post's newest published comments, with the user's own pending and rejected ones. */
export function watchComments(
  firestore: Firestore,
  userId: string,
  postId: string,
  maxCount: number,
): LiveQuery<PostComment[]> {
  const isOwnUnpublished = and(
    where('authorId', '==', userId),
    where('state', 'in', ['pending', 'rejected']),
  );
  return watchDocuments(
    commentSchema,
    query(
      collection(firestore, 'comments'),
      and(where('postId', '==', postId), or(where('state', '==', 'published'), isOwnUnpublished)),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
  );
}

export function createComment(
  firestore: Firestore,
  userId: string,
  { id, ...content }: NewComment,
): Promise<void> {
  return createOwnDocument(firestore, {
    userId,
    collectionName: 'comments',
    id,
    fields: { ...content, authorId: userId, state: 'pending', isScreened: false },
  });
}
