import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import type { Post } from '@/domain/posts/schema';

import { users } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { eraseMedia } from '../media/mediaRecords';
import { ERASED_USERNAME_INDEX } from '../privacy/usernameIndex';
import { withdrawCases } from '../reports/reportCases';

import { posts } from './collections';

/**
 * Erases a post's content and image. The emptied document stays, so that its id cannot be used again.
 * Reads and then writes.
 */
export async function erasePost(transaction: Transaction, post: Post): Promise<void> {
  await withdrawCases(transaction, 'post', post.id);
  if (post.state === 'published') {
    transaction.update(users.doc(post.authorId), { postCount: FieldValue.increment(-1) });
  }
  eraseMedia(transaction, post.id);
  transaction.update(posts.doc(post.id), {
    state: 'removed',
    isScreened: true,
    caption: '',
    tags: [],
    mediaUrl: null,
    gifs: [],
    mentions: [],
    mentionedUsers: [],
    ...ERASED_USERNAME_INDEX,
  });
}

export function removePost(postId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const post = await posts.get(postId, transaction);
    if (post.state !== 'removed') await erasePost(transaction, post);
  });
}

export async function deletePost(
  { account }: CommandContext,
  { postId }: CommandRequest<'deletePost'>,
): Promise<void> {
  const post = await posts.get(postId);
  if (post.authorId !== account.id) throw new CommandError('notFound', `The caller has no post ${postId}.`);
  await removePost(postId);
}

export function removePostsByAuthor(authorId: string): Promise<void> {
  return forEachDocument(posts.ref.where('authorId', '==', authorId), ({ id }) => removePost(id));
}
