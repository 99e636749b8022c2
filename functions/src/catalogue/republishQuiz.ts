import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { writeAuditEntry } from '../moderation/auditLog';
import { quizzes } from '../quizzes/collections';

/** Returns a staff quiz to Discover. A creator's quiz returns only through review, as it may never have passed. */
export function republishQuiz(
  { account, now }: CommandContext,
  { quizId }: CommandRequest<'republishQuiz'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { author, state, definition } = await quizzes.get(quizId, transaction);
    if (author !== null) throw new CommandError('forbidden', `Quiz ${quizId} belongs to a creator.`);
    if (state === 'published') return;

    transaction.update(quizzes.doc(quizId), { state: 'published' });
    const entry = { subjectId: null, targetId: quizId, detail: definition.title };
    writeAuditEntry(transaction, { actorId: account.id, action: 'republishQuiz', ...entry }, now);
  });
}
