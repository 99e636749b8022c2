import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { FieldValue } from 'firebase-admin/firestore';

import { posts } from './collections';
import { users } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { eraseMedia } from '../media/mediaRecords';
import { getCaseId, moderationCases } from '../moderation/cases';

/** Erases a post's content and image. The emptied document stays, so that its id cannot be used again. */
export function removePost(postId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const post = await posts.get(postId, transaction);
    if (post.state === 'removed') return;
    const moderationCase = await moderationCases.find(getCaseId('post', postId), transaction);

    if (post.state === 'published') {
      transaction.update(users.doc(post.authorId), { postCount: FieldValue.increment(-1) });
    }
    // A child at risk who deletes the post must still reach a moderator.
    if (moderationCase?.queue === 'urgent' && moderationCase.state === 'open') {
      transaction.update(moderationCases.doc(moderationCase.id), { image: null });
    } else if (moderationCase) {
      transaction.delete(moderationCases.doc(moderationCase.id));
    }
    eraseMedia(transaction, postId);
    transaction.update(posts.doc(postId), {
      state: 'removed',
      isScreened: true,
      caption: '',
      tags: [],
      mediaUrl: null,
      gifs: [],
      mentions: [],
      mentionedUsers: [],
    });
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
