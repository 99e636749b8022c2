import { z } from 'zod';

import { CommandError, getErrorCode } from '@/domain/errors';
import { type AttemptSubmission, attemptSubmissionSchema } from '@/domain/quizzes/commands';
import { type Quiz, quizSchema } from '@/domain/quizzes/quiz';

import type { SendCommand } from './commands';
import { defineStoredValue, type StoredValue } from './deviceStorage';

const MAX_FINISHED_QUIZ_COUNT = 50;

const finishedQuizzes = defineStoredValue('finishedQuizzes', 1, z.array(quizSchema));
const unsentAttempts = defineStoredValue('unsentQuizAttempts', 1, z.array(attemptSubmissionSchema));

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Updates run one at a time, because each reads the list and then writes it. */
function updateList<Item>(
  list: StoredValue<Item[]>,
  userId: string,
  getNextItems: (items: Item[]) => Item[],
): Promise<void> {
  const update = lastUpdate
    .then(async () => list.write(userId, getNextItems((await list.read(userId)) ?? [])))
    .catch((error: unknown) => {
      throw new CommandError('storageFailed', String(error));
    });
  lastUpdate = update.catch(() => {});
  return update;
}

export async function readFinishedQuizzes(userId: string): Promise<Quiz[]> {
  return (await finishedQuizzes.read(userId)) ?? [];
}

/** Keeps the attempt until the server has it, and the quiz for playing offline. */
export async function storeAttempt(userId: string, quiz: Quiz, attempt: AttemptSubmission): Promise<void> {
  await updateList(unsentAttempts, userId, (attempts) => [...attempts, attempt]);
  await updateList(finishedQuizzes, userId, (quizzes) =>
    [quiz, ...quizzes.filter(({ id }) => id !== quiz.id)].slice(0, MAX_FINISHED_QUIZ_COUNT),
  );
}

/** Replaces each stored quiz with its published version, and drops those that have none. */
export function refreshFinishedQuizzes(userId: string, publishedQuizzes: Quiz[]): Promise<void> {
  return updateList(finishedQuizzes, userId, (quizzes) =>
    quizzes.flatMap((quiz) => publishedQuizzes.filter(({ id }) => id === quiz.id)),
  );
}

/** Sends the stored attempts in order and resolves to their count. After a rejection the rest stay stored. */
export async function sendStoredAttempts(userId: string, sendCommand: SendCommand): Promise<number> {
  const attempts = (await unsentAttempts.read(userId)) ?? [];
  for (const attempt of attempts) {
    await sendCommand('submitQuizAttempt', attempt).catch((error: unknown) => {
      // The server can never accept an attempt at a quiz that was withdrawn or rewritten since.
      const code = getErrorCode(error);
      if (code !== 'notFound' && code !== 'invalidRequest') throw error;
    });
    await updateList(unsentAttempts, userId, (items) =>
      items.filter(({ attemptId }) => attemptId !== attempt.attemptId),
    );
  }
  return attempts.length;
}
