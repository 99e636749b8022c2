import { randomUUID } from 'node:crypto';

import { NIGHT_ANIMALS_QUIZ } from '@/dev/demo/creatorQuizzes';
import { playQuiz } from '@/dev/demo/quizActions';
import { users } from '@/functions/src/accounts/collections';
import { posts } from '@/functions/src/posts/collections';
import { shareQuizResult, submitQuizAttempt } from '@/functions/src/quizzes/attempts';
import { quizAttempts } from '@/functions/src/quizzes/collections';
import { withdrawQuiz } from '@/functions/src/quizzes/moderateQuiz';

import { callCommand } from '../support/callServer';
import { createChild } from '../support/fixtures';
import { createPendingQuiz, createPublishedQuiz, listAttempts } from '../support/quizFixtures';

import { expectRefusal } from './helpers';

const NOW = Date.now();

let quizId;
let sharedChild;

beforeAll(async () => {
  ({ quizId } = await createPublishedQuiz());
  sharedChild = await createChild();
});

function shareResult(account, attemptId) {
  return shareQuizResult({ account, now: NOW }, { attemptId });
}

describe('submitQuizAttempt', () => {
  test('the server ignores a result that the client claims', async () => {
    const child = await createChild();

    await callCommand(child.id, 'submitQuizAttempt', {
      attemptId: randomUUID(),
      quizId,
      answers: [2, 2, 0],
      finishedAt: NOW,
      resultKey: 'result0',
    });

    expect(await listAttempts(child.id)).toMatchObject([{ resultKey: 'result2', score: null }]);
  });

  test('a trivia attempt stores its score', async () => {
    const trivia = await createPublishedQuiz(NIGHT_ANIMALS_QUIZ);

    const attemptId = await playQuiz(sharedChild, trivia.quizId, [1, 0, 0]);

    expect(await quizAttempts.get(attemptId)).toMatchObject({ resultKey: null, score: 2 });
  });

  test('the first attempt earns a badge', async () => {
    const child = await createChild();

    await playQuiz(child, quizId, [0, 0, 0]);

    expect((await users.get(child.id)).badges).toEqual(['firstQuiz']);
  });

  test('a repeated attempt id keeps the first answers', async () => {
    const account = await createChild();
    const attemptId = await playQuiz(account, quizId, [0, 0, 0]);

    await submitQuizAttempt(
      { account, now: NOW },
      { attemptId, quizId, answers: [1, 1, 1], finishedAt: NOW },
    );

    expect(await listAttempts(account.id)).toMatchObject([{ answers: [0, 0, 0] }]);
  });

  test('a finish time in the future becomes the server’s time', async () => {
    const account = await createChild();

    await submitQuizAttempt(
      { account, now: NOW },
      { attemptId: randomUUID(), quizId, answers: [0, 0, 0], finishedAt: NOW + 60_000 },
    );

    expect(await listAttempts(account.id)).toMatchObject([{ finishedAt: NOW }]);
  });

  test.each([[[0, 0]], [[0, 0, 3]]])('answers %j are refused', async (answers) => {
    await expectRefusal(playQuiz(sharedChild, quizId, answers), 'invalidRequest');
  });

  test('an unapproved quiz cannot be played', async () => {
    const pending = await createPendingQuiz();

    await expectRefusal(playQuiz(sharedChild, pending.quizId, [0, 0, 0]), 'notFound');
  });
});

describe('shareQuizResult', () => {
  test('the post is published with the result’s title and picture', async () => {
    const child = await createChild();

    const { postId } = await shareResult(child, await playQuiz(child, quizId, [1, 1, 1]));

    expect(await posts.get(postId)).toMatchObject({
      kind: 'quiz_share',
      state: 'published',
      quizResult: { quizId, quizTitle: 'What’s your doodle style?', title: 'Inventor' },
      textStyle: { gradient: 'peach', pictureId: 'robot' },
    });
  });

  test('sharing an attempt twice makes one post', async () => {
    const child = await createChild();
    const attemptId = await playQuiz(child, quizId, [0, 0, 0]);
    await shareResult(child, attemptId);

    await shareResult(child, attemptId);

    expect((await users.get(child.id)).postCount).toBe(1);
  });

  test('another child’s attempt cannot be shared', async () => {
    const attemptId = await playQuiz(sharedChild, quizId, [0, 0, 0]);

    await expectRefusal(shareResult(await createChild(), attemptId), 'notFound');
  });

  test.each([
    ['postingOff', { toggles: { posting: false } }],
    ['muted', { status: 'muted' }],
  ])('sharing is refused with %s', async (code, overrides) => {
    const child = await createChild(overrides);

    await expectRefusal(shareResult(child, await playQuiz(child, quizId, [0, 0, 0])), code);
  });

  test('the result of a withdrawn quiz cannot be shared', async () => {
    const [child, quiz] = await Promise.all([createChild(), createPublishedQuiz()]);
    const attemptId = await playQuiz(child, quiz.quizId, [0, 0, 0]);
    await withdrawQuiz({ account: quiz.creator, now: NOW }, { quizId: quiz.quizId });

    await expectRefusal(shareResult(child, attemptId), 'notFound');
  });
});
