import { collection, doc, type Firestore, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { getLikeId, type Post, type PostContent, postSchema, type TextStyle } from '@/domain/posts/schema';

import { fetchDocument, fetchDocuments } from './firebase/reads';
import { createOwnDocument, deleteOwnDocument } from './firebase/writes';

/** A post, and whether the viewer had liked it when it was fetched. */
export type ViewedPost = Post & { isLiked: boolean };

interface NewPost extends PostContent {
  id: string;
  kind: 'art' | 'selfie' | 'text';
  textStyle: TextStyle | null;
}

/** Returns which of `postIds` (1 to 30) the user likes, in one query. */
async function fetchLikedPostIds(firestore: Firestore, userId: string, postIds: string[]): Promise<string[]> {
  const likes = await fetchDocuments(
    z.object({ postId: z.string() }),
    query(collection(firestore, 'likes'), where('userId', '==', userId), where('postId', 'in', postIds)),
  );
  return likes.map(({ postId }) => postId);
}

export async function attachLikes(
  firestore: Firestore,
  userId: string,
  posts: Post[],
): Promise<ViewedPost[]> {
  if (posts.length === 0) return [];
  const postIds = posts.map(({ id }) => id);
  const likedIds = await fetchLikedPostIds(firestore, userId, postIds);
  return posts.map((post) => ({ ...post, isLiked: likedIds.includes(post.id) }));
}

export async function fetchPost(firestore: Firestore, userId: string, postId: string): Promise<ViewedPost> {
  const [post, likedIds] = await Promise.all([
    fetchDocument(postSchema, doc(firestore, 'posts', postId)),
    fetchLikedPostIds(firestore, userId, [postId]),
  ]);
  return { ...post, isLiked: likedIds.includes(postId) };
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
