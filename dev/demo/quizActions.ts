// What creators and players do, through the product's own server functions. The demo and the tests share these.
import { randomUUID } from 'node:crypto';

import type { Account } from '@/domain/accounts/schema';
import type { Decision } from '@/domain/moderation/commands';
import type { QuizDefinition } from '@/domain/quizzes/schema';
import { getCaseId } from '@/functions/src/moderation/cases';
import { submitQuizAttempt } from '@/functions/src/quizzes/attempts';
import { saveQuiz } from '@/functions/src/quizzes/saveQuiz';

import { decideCurrentCase } from './caseActions';

/** Returns the new quiz's id. */
export async function submitQuiz(
  author: Account,
  definition: QuizDefinition,
  now = Date.now(),
): Promise<string> {
  const quizId = randomUUID();
  await saveQuiz({ account: author, now }, { quizId, definition });
  return quizId;
}

export function decideQuiz(
  moderator: Account,
  quizId: string,
  decision: Decision,
  now = Date.now(),
): Promise<void> {
  return decideCurrentCase({ account: moderator, now }, { caseId: getCaseId('quiz', quizId), decision });
}

/** Returns the new attempt's id. */
export async function playQuiz(
  player: Account,
  quizId: string,
  answers: number[],
  now = Date.now(),
): Promise<string> {
  const attemptId = randomUUID();
  await submitQuizAttempt({ account: player, now }, { attemptId, quizId, answers, finishedAt: now });
  return attemptId;
}
