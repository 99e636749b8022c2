import { randomUUID } from 'node:crypto';

import { CommandError } from '@/domain/errors';
import { buildQuiz } from '@/tests/support/catalogueSamples';

import {
  readFinishedQuizzes,
  refreshFinishedQuizzes,
  sendStoredAttempts,
  storeAttempt,
} from './quizzesOffline';

function storeNewAttempt() {
  return storeAttempt('koala', buildQuiz(), {
    attemptId: randomUUID(),
    quizId: 'quiz',
    answers: [0, 0, 0],
    finishedAt: 1,
  });
}

function createSender(errorCode = null) {
  return async () => {
    if (errorCode) throw new CommandError(errorCode);
  };
}

test('attempts stored at the same moment are all kept', async () => {
  await Promise.all([storeNewAttempt(), storeNewAttempt()]);

  expect(await sendStoredAttempts('koala', createSender())).toBe(2);
});

test('an attempt stays stored while the server is unreachable', async () => {
  await storeNewAttempt();

  await expect(sendStoredAttempts('koala', createSender('unreachable'))).rejects.toThrow();

  expect(await sendStoredAttempts('koala', createSender())).toBe(1);
});

test.each([null, 'notFound'])(
  'an attempt is not sent again after a response with error %s',
  async (errorCode) => {
    await storeNewAttempt();

    await sendStoredAttempts('koala', createSender(errorCode));

    expect(await sendStoredAttempts('koala', createSender())).toBe(0);
  },
);

test('a finished quiz that is no longer published leaves the device', async () => {
  await storeNewAttempt();

  await refreshFinishedQuizzes('koala', [buildQuiz({ id: 'other' })]);

  expect(await readFinishedQuizzes('koala')).toEqual([]);
});
