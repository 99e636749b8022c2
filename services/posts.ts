import { collection, doc, type Firestore, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { getLikeId, type Post, type PostContent, postSchema, type TextStyle } from '@/domain/posts/schema';

import { fetchDocument, fetchDocuments } from './firebase/reads';
import { createOwnDocument, deleteOwnDocument } from './firebase/writes';

/** A post, and whether the viewer had liked it when it was fetched. */
export type ViewedPost = Post & { isLiked: boolean };

export interface NewPost extends PostContent {
  id: string;
  kind: 'art' | 'selfie' | 'text';
  textStyle: TextStyle | null;
}

/** Reads the viewer's likes of `posts` (at most 30) in one query. */
export async function attachLikes(
  firestore: Firestore,
  userId: string,
  posts: Post[],
): Promise<ViewedPost[]> {
  if (posts.length === 0) return [];
  const likes = await fetchDocuments(
    z.object({ postId: z.string() }),
    query(
      collection(firestore, 'likes'),
      where('userId', '==', userId),
      where(
        'postId',
        'in',
        posts.map(({ id }) => id),
      ),
    ),
  );
  return posts.map((post) => ({ ...post, isLiked: likes.some(({ postId }) => postId === post.id) }));
}

export async function fetchPost(firestore: Firestore, userId: string, postId: string): Promise<ViewedPost> {
  const post = await fetchDocument(postSchema, doc(firestore, 'posts', postId));
  const [viewedPost = { ...post, isLiked: false }] = await attachLikes(firestore, userId, [post]);
  return viewedPost;
}

/** An image post needs its upload first. */
export function createPost(firestore: Firestore, userId: string, { id, ...content }: NewPost): Promise<void> {
  return createOwnDocument(firestore, {
    userId,
    collectionName: 'posts',
    id,
    fields: { ...content, authorId: userId, state: 'pending', isScreened: false },
  });
}

export function setLike(
  firestore: Firestore,
  userId: string,
  postId: string,
  isLiked: boolean,
): Promise<void> {
  const key = { userId, collectionName: 'likes', id: getLikeId(postId, userId) } as const;
  return isLiked
    ? createOwnDocument(firestore, { ...key, fields: { postId, userId } })
    : deleteOwnDocument(firestore, key);
}
