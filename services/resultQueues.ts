import { CommandError, type ErrorCode, getErrorCode } from '@/domain/errors';
import { scoreSubmissionSchema } from '@/domain/games/commands';
import { attemptSubmissionSchema } from '@/domain/quizzes/commands';

import type { SendCommand } from './commands';
import { defineStoredList, type StoredList } from './storedList';

/** The quiz or game was withdrawn or rewritten, so the server can never accept the result. */
const FINAL_ERROR_CODES: ErrorCode[] = ['notFound', 'invalidRequest', 'scoreInvalid'];

interface ResultQueueOptions<Result, Response> {
  storage: StoredList<Result>;
  /** Must be safe to repeat: a result is removed only after the response arrives. */
  sendResult: (sendCommand: SendCommand, result: Result) => Promise<Response>;
  /** Whether sending `result` makes it unnecessary to send `other`. True for equal results. */
  supersedes: (result: Result, other: Result) => boolean;
}

/** The results of one kind that wait on the device until the server has them. */
interface ResultQueue<Result, Response> {
  list: (userId: string) => Promise<Result[]>;
  /**
   * Stores and sends `result`, or a stored one that supersedes it. Resolves to null when it stays in the
   * queue, and rejects when it is refused for good or can be neither sent nor stored.
   */
  submit: (
    userId: string,
    result: Result,
    sendCommand: SendCommand,
  ) => Promise<{ sentResult: Result; response: Response } | null>;
  /**
   * Sends the stored results in order. After a rejection the rest stay stored. `isOwnerSignedIn` is checked
   * before each request, which would otherwise carry the next user's sign-in.
   */
  flush: (userId: string, sendCommand: SendCommand, isOwnerSignedIn: () => boolean) => Promise<void>;
}

function isFinalError(error: unknown): boolean {
  return FINAL_ERROR_CODES.includes(getErrorCode(error));
}

function defineResultQueue<Result, Response>({
  storage,
  sendResult,
  supersedes,
}: ResultQueueOptions<Result, Response>): ResultQueue<Result, Response> {
  const omitSuperseded = (results: Result[], result: Result): Result[] =>
    results.filter((other) => !supersedes(result, other));

  /** Resolves to the stored result that stands for `result`, or to null if the device cannot store it. */
  async function storeResult(userId: string, result: Result): Promise<Result | null> {
    try {
      const storedResult = (await storage.read(userId)).find((other) => supersedes(other, result));
      if (!storedResult) await storage.update(userId, (items) => [...omitSuperseded(items, result), result]);
      return storedResult ?? result;
    } catch {
      return null;
    }
  }

  async function sendAndRemove(userId: string, result: Result, sendCommand: SendCommand): Promise<Response> {
    // A result that cannot be removed is only sent again.
    const removeResult = (): Promise<void> =>
      storage.update(userId, (items) => omitSuperseded(items, result)).catch(() => {});
    try {
      const response = await sendResult(sendCommand, result);
      await removeResult();
      return response;
    } catch (error) {
      if (isFinalError(error)) await removeResult();
      throw error;
    }
  }

  return {
    list: storage.read,
    async submit(userId, result, sendCommand) {
      const storedResult = await storeResult(userId, result);
      const sentResult = storedResult ?? result;
      try {
        return { sentResult, response: await sendAndRemove(userId, sentResult, sendCommand) };
      } catch (error) {
        if (storedResult === null || isFinalError(error)) throw error;
        return null;
      }
    },
    async flush(userId, sendCommand, isOwnerSignedIn) {
      for (const result of await storage.read(userId)) {
        if (!isOwnerSignedIn()) throw new CommandError('sessionEnded');
        await sendAndRemove(userId, result, sendCommand).catch((error: unknown) => {
          if (!isFinalError(error)) throw error;
        });
      }
    },
  };
}

export const attemptQueue = defineResultQueue({
  storage: defineStoredList('unsentQuizAttempts', 1, attemptSubmissionSchema),
  sendResult: (sendCommand, attempt) => sendCommand('submitQuizAttempt', attempt),
  supersedes: (attempt, other) => attempt.attemptId === other.attemptId,
});

/** Holds the best unsent score of each game. */
export const scoreQueue = defineResultQueue({
  storage: defineStoredList('unsentScores', 1, scoreSubmissionSchema),
  sendResult: (sendCommand, score) => sendCommand('submitScore', score),
  supersedes: (score, other) => score.gameId === other.gameId && score.value >= other.value,
});
