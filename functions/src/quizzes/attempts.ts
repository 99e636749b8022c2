import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { Transaction } from 'firebase-admin/firestore';

import { TOPIC_GRADIENTS } from '@/domain/catalogue/topicGradients';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { describeOutcome } from '@/domain/quizzes/describeOutcome';
import type { Quiz } from '@/domain/quizzes/quiz';
import { scoreQuiz } from '@/domain/quizzes/scoreQuiz';

import { awardBadge } from '../accounts/accountRecords';
import { assertFeatureAllowed } from '../accounts/authorizeCaller';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { consumeRateLimitInTransaction, type RateLimit } from '../core/rateLimit';
import { posts } from '../posts/collections';
import { screenPost } from '../posts/screenPost';

import { quizAttempts, quizzes } from './collections';

const ATTEMPT_LIMIT: RateLimit = { name: 'quizAttempts', maxCount: 120, windowMs: hoursToMilliseconds(1) };
const SHARE_LIMIT: RateLimit = { name: 'quizShares', maxCount: 10, windowMs: hoursToMilliseconds(1) };

async function getPublishedQuiz(quizId: string, transaction: Transaction): Promise<Quiz> {
  const quiz = await quizzes.get(quizId, transaction);
  if (quiz.state !== 'published') throw new CommandError('notFound', `Quiz ${quizId} is ${quiz.state}.`);
  return quiz;
}

/** Scores and saves an attempt. Repeating an `attemptId` changes nothing. */
export function submitQuizAttempt(
  { account, now }: CommandContext,
  { attemptId, quizId, answers, finishedAt }: CommandRequest<'submitQuizAttempt'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if (await quizAttempts.find(attemptId, transaction)) return;
    const outcome = scoreQuiz((await getPublishedQuiz(quizId, transaction)).definition, answers);
    if (!outcome) {
      throw new CommandError(
        'invalidRequest',
        `answers must hold one option index per question of ${quizId}.`,
      );
    }
    await consumeRateLimitInTransaction(transaction, ATTEMPT_LIMIT, account.id, now);

    transaction.create(quizAttempts.doc(attemptId), {
      quizId,
      userId: account.id,
      answers,
      resultKey: outcome.type === 'personality' ? outcome.resultKey : null,
      score: outcome.type === 'trivia' ? outcome.score : null,
      finishedAt: new Date(Math.min(finishedAt, now)),
    });
    awardBadge(transaction, account.id, 'firstQuiz');
  });
}

/** Posts the result of the caller's saved attempt, once. The server supplies every word and picture. */
export async function shareQuizResult(
  { account, now }: CommandContext,
  { attemptId }: CommandRequest<'shareQuizResult'>,
): Promise<CommandResponse<'shareQuizResult'>> {
  assertFeatureAllowed(account, 'posting', now);
  // A post that a client creates has a bare uuid as its id, so the two cannot collide.
  const postId = `quiz-${attemptId}`;

  await firestore.runTransaction(async (transaction) => {
    const { userId, quizId, answers } = await quizAttempts.get(attemptId, transaction);
    if (userId !== account.id) throw new CommandError('notFound', `The caller has no attempt ${attemptId}.`);
    if (await posts.find(postId, transaction)) return;
    const { definition } = await getPublishedQuiz(quizId, transaction);
    const outcome = describeOutcome(definition, answers);
    if (!outcome) throw new CommandError('notFound', `Quiz ${quizId} changed after attempt ${attemptId}.`);
    await consumeRateLimitInTransaction(transaction, SHARE_LIMIT, account.id, now);

    transaction.create(posts.doc(postId), {
      authorId: account.id,
      kind: 'quiz_share',
      caption: '',
      tags: [definition.topicId],
      groupId: null,
      quizResult: { quizId, quizTitle: definition.title, title: outcome.title },
      textStyle: { gradient: TOPIC_GRADIENTS[definition.topicId], pictureId: outcome.pictureId },
      state: 'pending',
      isScreened: false,
      createdAt: new Date(now),
    });
  });
  // Without waiting for the trigger, so that the post is in the feed when the command returns.
  await screenPost(postId, now);
  return { postId };
}
