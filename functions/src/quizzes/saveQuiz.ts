import { isDeepStrictEqual } from 'node:util';

import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { z } from 'zod';

import { type Account, toAuthor } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { isEditableByCreator, type Quiz } from '@/domain/quizzes/quiz';
import { formatQuizTranscript, listTextFields } from '@/domain/quizzes/quizText';
import { screenFields } from '@/domain/screening/screenFields';

import { assertFeatureAllowed } from '../accounts/authorizeCaller';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { consumeRateLimitInTransaction, type RateLimit } from '../core/rateLimit';
import { writeAuditEntry } from '../moderation/auditLog';
import { openCase } from '../moderation/cases';

import { quizzes } from './collections';

const SUBMISSION_LIMIT: RateLimit = {
  name: 'quizSubmissions',
  maxCount: 20,
  windowMs: hoursToMilliseconds(24),
};

/** Moderators share the staff and catalogue quizzes; a creator's quiz is changed only by that creator. */
function assertWritable(account: Account, quizId: string, quiz: Quiz | null): void {
  if (!quiz) {
    // Catalogue ids are words, which keeps an import from replacing a quiz written in the app.
    if (z.uuid().safeParse(quizId).success) return;
    throw new CommandError('invalidRequest', `quizId of a new quiz must be a uuid, not ${quizId}.`);
  }
  const isWritable = account.role === 'moderator' ? quiz.author === null : quiz.authorId === account.id;
  if (!isWritable) throw new CommandError('forbidden', `Quiz ${quizId} belongs to another author.`);
}

/** Publishes a moderator's quiz, and sends a creator's to review. Repeating a request changes nothing. */
export async function saveQuiz(
  { account, now }: CommandContext,
  { quizId, definition }: CommandRequest<'saveQuiz'>,
): Promise<void> {
  if (account.role === 'creator') assertFeatureAllowed(account, 'posting');
  const screening = screenFields(listTextFields(definition).map(({ text }) => text));
  if (screening.verdict === 'block') {
    throw new CommandError('textBlocked', `definition has text of category ${screening.category}.`);
  }

  await firestore.runTransaction(async (transaction) => {
    const quiz = await quizzes.find(quizId, transaction);
    assertWritable(account, quizId, quiz);
    const isSubmitted = quiz !== null && !isEditableByCreator(quiz);
    if (isSubmitted && isDeepStrictEqual(quiz.definition, definition)) return;
    const fields = {
      authorId: account.id,
      definition,
      rejectReason: null,
      createdAt: new Date(quiz?.createdAt ?? now),
    };

    if (account.role === 'moderator') {
      transaction.set(quizzes.doc(quizId), { ...fields, author: null, state: 'published' });
      const entry = { action: 'saveQuiz', subjectId: null, targetId: quizId, detail: definition.title };
      writeAuditEntry(transaction, { actorId: account.id, ...entry }, now);
      return;
    }

    if (isSubmitted) throw new CommandError('quizLocked', `Quiz ${quizId} is ${quiz.state}.`);
    await consumeRateLimitInTransaction(transaction, SUBMISSION_LIMIT, account.id, now);
    transaction.set(quizzes.doc(quizId), { ...fields, author: toAuthor(account), state: 'pending' });
    const content = { title: 'Quiz', text: formatQuizTranscript(definition), tags: definition.tags };
    openCase(
      transaction,
      {
        targetType: 'quiz',
        targetId: quizId,
        queue: 'creatorContent',
        author: account,
        screening,
        ...content,
      },
      now,
    );
  });
}
