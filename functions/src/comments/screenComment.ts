import { toAuthor } from '@/domain/accounts/schema';
import { screenText } from '@/domain/screening/screenText';

import { accounts } from '../accounts/collections';
import { firestore } from '../core/firebase';
import { openCase } from '../moderation/cases';
import { getBlockReason } from '../moderation/screening';
import { buildUsernameIndex } from '../privacy/usernameIndex';

import { comments } from './collections';
import { publishComment, rejectComment } from './publishComment';

/** Publishes clean text, rejects and erases blocked text, and sends the rest to a moderator. Idempotent. */
export function screenComment(commentId: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const comment = await comments.find(commentId, transaction);
    if (!comment || comment.isScreened) return;
    const author = await accounts.get(comment.authorId, transaction);

    const screening = screenText(comment.text);
    if (screening.verdict === 'block') {
      rejectComment(transaction, comment, getBlockReason(screening.category), now);
      transaction.update(comments.doc(commentId), { text: '' });
    } else if (screening.verdict === 'review') {
      const content = { title: 'Comment', text: comment.text };
      openCase(
        transaction,
        { targetType: 'comment', targetId: commentId, author, screening, ...content },
        now,
      );
    } else {
      await publishComment(transaction, comment, now);
    }
    transaction.update(comments.doc(commentId), {
      // `publishComment` indexes the text that it keeps.
      ...(screening.verdict === 'review' && buildUsernameIndex('comments', comment)),
      isScreened: true,
      author: toAuthor(author),
    });
  });
}
