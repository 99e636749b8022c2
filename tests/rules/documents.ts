import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { seedDocument } from './harness';

/** Returns the text post that the app writes, overridden by `fields`. */
export function buildPost(authorId: string, fields = {}) {
  return {
    authorId,
    kind: 'text',
    caption: 'Hello',
    tags: [],
    groupId: null,
    textStyle: { gradient: 'peach', pictureId: 'koala' },
    state: 'pending',
    isScreened: false,
    createdAt: serverTimestamp(),
    ...fields,
  };
}

/** Seeds a published Community post, overridden by `fields`, and returns its id. */
export async function seedPost(fields = {}) {
  const postId = randomUUID();
  const publication = { state: 'published', isScreened: true, publishedAt: serverTimestamp() };
  await seedDocument(`posts/${postId}`, buildPost('author', { ...publication, ...fields }));
  return postId;
}

export function buildLike(postId: string, userId: string, fields = {}) {
  return { postId, userId, createdAt: serverTimestamp(), ...fields };
}
