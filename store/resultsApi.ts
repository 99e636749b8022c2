import type { ScoreSubmission } from '@/domain/games/commands';
import type { AttemptSubmission } from '@/domain/quizzes/commands';
import type { Quiz } from '@/domain/quizzes/quiz';
import { storeFinishedQuiz } from '@/services/finishedQuizzes';
import { attemptQueue, scoreQueue } from '@/services/resultQueues';

import { api, createQueryFn } from './api';

/** A result is a quiz attempt or a game score. `useResultSync` sends those that stay on the device. */
const resultsApi = api
  .enhanceEndpoints({ addTagTypes: ['UnsentResults', 'FinishedQuizzes', 'QuizAttempts', 'Leaderboards'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Resolves to whether the server has the attempt. */
      finishQuiz: build.mutation<boolean, { quiz: Quiz; attempt: AttemptSubmission }>({
        queryFn: createQueryFn(async ({ quiz, attempt }, { sendCommand, getAccount }) => {
          const userId = getAccount().id;
          // A full device must not keep the attempt from the server.
          await storeFinishedQuiz(userId, quiz).catch(() => {});
          return (await attemptQueue.submit(userId, attempt, sendCommand)) !== null;
        }),
        invalidatesTags: ['FinishedQuizzes', 'UnsentResults'],
      }),
      /** Resolves to null when the score stays on the device. */
      finishGame: build.mutation({
        queryFn: createQueryFn((score: ScoreSubmission, { sendCommand, getAccount }) =>
          scoreQueue.submit(getAccount().id, score, sendCommand),
        ),
        invalidatesTags: ['UnsentResults'],
      }),
      listUnsentResults: build.query({
        queryFn: createQueryFn(async (_: void, { getAccount }) => {
          const userId = getAccount().id;
          return [...(await attemptQueue.list(userId)), ...(await scoreQueue.list(userId))];
        }),
        providesTags: ['UnsentResults'],
      }),
      sendUnsentResults: build.mutation({
        queryFn: createQueryFn((_: void, { sendCommand, getAccount }) => {
          const userId = getAccount().id;
          const isOwnerSignedIn = (): boolean => getAccount().id === userId;
          return Promise.all(
            [attemptQueue, scoreQueue].map((queue) => queue.flush(userId, sendCommand, isOwnerSignedIn)),
          );
        }),
        invalidatesTags: (_result, error) => (error ? [] : ['UnsentResults', 'QuizAttempts', 'Leaderboards']),
      }),
    }),
  });

export const {
  useFinishQuizMutation,
  useFinishGameMutation,
  useListUnsentResultsQuery,
  useSendUnsentResultsMutation,
} = resultsApi;
