import { and, collection, type Firestore, or, type Query, query, where } from 'firebase/firestore';

import { commentSchema, type NewComment, type PostComment } from '@/domain/comments/schema';

import type { LiveQuery, Page, QueryResult } from './firebase/reads';
import { createOwnDocument } from './firebase/writes';
import { fetchOlderPage, type OlderPageRequest, watchNewest } from './timeline';

export const NEWEST_COMMENT_COUNT = 30;

/** A post's published comments, with the user's own pending and rejected ones. */
function buildCommentsQuery(firestore: Firestore, userId: string, postId: string): Query {
  const isOwnUnpublished = and(
    where('authorId', '==', userId),
    where('state', 'in', ['pending', 'rejected']),
  );
  return query(
    collection(firestore, 'comments'),
    and(where('postId', '==', postId), or(where('state', '==', 'published'), isOwnUnpublished)),
  );
}

export function watchComments(
  firestore: Firestore,
  userId: string,
  postId: string,
  boundaryTime: number | null,
): LiveQuery<QueryResult<PostComment>> {
  return watchNewest(
    commentSchema,
    buildCommentsQuery(firestore, userId, postId),
    NEWEST_COMMENT_COUNT,
    boundaryTime,
  );
}

export function fetchOlderComments(
  firestore: Firestore,
  userId: string,
  postId: string,
  request: OlderPageRequest,
): Promise<Page<PostComment>> {
  return fetchOlderPage(commentSchema, buildCommentsQuery(firestore, userId, postId), request);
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
