import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { ERASED_USERNAME_INDEX } from '../privacy/usernameIndex';
import { withdrawCases } from '../reports/reportCases';

import { comments } from './collections';
import { uncountComment } from './publishComment';

/** Erases a comment's text. The emptied document stays, so that its id cannot be used again. */
function removeComment(commentId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const comment = await comments.get(commentId, transaction);
    if (comment.state === 'removed') return;

    await withdrawCases(transaction, 'comment', commentId);
    uncountComment(transaction, comment);
    transaction.update(comments.doc(commentId), {
      state: 'removed',
      isScreened: true,
      text: '',
      mentionedUsers: [],
      ...ERASED_USERNAME_INDEX,
    });
  });
}

export async function deleteComment(
  { account }: CommandContext,
  { commentId }: CommandRequest<'deleteComment'>,
): Promise<void> {
  const comment = await comments.get(commentId);
  if (comment.authorId !== account.id) {
    throw new CommandError('notFound', `The caller has no comment ${commentId}.`);
  }
  await removeComment(commentId);
}

export function removeCommentsByAuthor(authorId: string): Promise<void> {
  return forEachDocument(comments.ref.where('authorId', '==', authorId), ({ id }) => removeComment(id));
}
