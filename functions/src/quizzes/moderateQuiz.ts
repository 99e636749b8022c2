import type { Transaction } from 'firebase-admin/firestore';

import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { writeAuditEntry } from '../moderation/auditLog';
import { getCaseId, moderationCases } from '../moderation/cases';
import type { ModerationTarget } from '../moderation/targets';
import { writeNotification } from '../notifications/writeNotification';

import { quizzes } from './collections';

/** Applies a moderator's decision to a creator's pending quiz. */
export const applyQuizDecision: ModerationTarget = async (transaction, quizId, decision, now) => {
  const quiz = await quizzes.find(quizId, transaction);
  if (quiz?.state !== 'pending' || quiz.authorId === null) return;

  const notification = { userId: quiz.authorId, refId: quizId };
  if (decision.outcome === 'approved') {
    transaction.update(quizzes.doc(quizId), { state: 'published' });
    writeNotification(transaction, { ...notification, type: 'quizApproved' }, now);
  } else {
    const rejectReason = decision.reason;
    transaction.update(quizzes.doc(quizId), { state: 'rejected', rejectReason });
    writeNotification(transaction, { ...notification, type: 'quizRejected', rejectReason }, now);
  }
};

/** Reads and then writes. An urgent case stays open, so that its text still reaches a moderator. */
async function markWithdrawn(transaction: Transaction, quizId: string): Promise<void> {
  const moderationCase = await moderationCases.find(getCaseId('quiz', quizId), transaction);
  if (moderationCase?.state === 'open' && moderationCase.queue !== 'urgent') {
    transaction.delete(moderationCases.doc(moderationCase.id));
  }
  transaction.update(quizzes.doc(quizId), { state: 'withdrawn' });
}

/** Hides a quiz from players. A moderator may withdraw any quiz, and a creator their own published one. */
export function withdrawQuiz(
  { account, now }: CommandContext,
  { quizId }: CommandRequest<'withdrawQuiz'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { authorId, state, definition } = await quizzes.get(quizId, transaction);
    const isModerator = account.role === 'moderator';
    if (!isModerator && authorId !== account.id) {
      throw new CommandError('forbidden', `Quiz ${quizId} belongs to another author.`);
    }
    if (state === 'withdrawn') return;
    // Withdrawing and resending would replace the text of a case while a moderator reads it.
    if (!isModerator && state === 'pending')
      throw new CommandError('quizLocked', `Quiz ${quizId} is pending.`);

    await markWithdrawn(transaction, quizId);
    if (!isModerator) return;
    const entry = { action: 'withdrawQuiz', subjectId: authorId, targetId: quizId, detail: definition.title };
    writeAuditEntry(transaction, { actorId: account.id, ...entry }, now);
  });
}

export function withdrawQuizzesByAuthor(authorId: string): Promise<void> {
  return forEachDocument(quizzes.ref.where('authorId', '==', authorId), ({ id }) =>
    firestore.runTransaction((transaction) => markWithdrawn(transaction, id)),
  );
}
