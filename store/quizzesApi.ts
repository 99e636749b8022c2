import type { AttemptSubmission } from '@/domain/quizzes/commands';
import type { Quiz } from '@/domain/quizzes/quiz';
import { fetchPublishedQuizzes, fetchQuiz, fetchQuizAttempts } from '@/services/quizzes';
import {
  readFinishedQuizzes,
  refreshFinishedQuizzes,
  sendStoredAttempts,
  storeAttempt,
} from '@/services/quizzesOffline';

import { api, createCommandQueryFn, createQueryFn } from './api';

const quizzesApi = api
  .enhanceEndpoints({ addTagTypes: ['Quizzes', 'FinishedQuizzes', 'QuizAttempts'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listQuizzes: build.query({
        queryFn: createQueryFn(async (_: void, { firestore, getAccount }) => {
          const userId = getAccount().id;
          const quizzes = await fetchPublishedQuizzes(firestore);
          // A full device must not hide a list that loaded.
          await refreshFinishedQuizzes(userId, quizzes).catch(() => {});
          return quizzes;
        }),
        providesTags: ['Quizzes'],
      }),
      getQuiz: build.query({
        queryFn: createQueryFn((quizId: string, { firestore }) => fetchQuiz(firestore, quizId)),
        providesTags: ['Quizzes'],
        // The next player or editor reads the quiz again, in case it was withdrawn or rewritten.
        keepUnusedDataFor: 0,
      }),
      listFinishedQuizzes: build.query({
        queryFn: createQueryFn((_: void, { getAccount }) => readFinishedQuizzes(getAccount().id)),
        providesTags: ['FinishedQuizzes'],
      }),
      listQuizAttempts: build.query({
        queryFn: createQueryFn((_: void, { firestore, getAccount }) =>
          fetchQuizAttempts(firestore, getAccount().id),
        ),
        providesTags: ['QuizAttempts'],
      }),
      /** Resolves to whether the server has the attempt; if not, it waits on the device. */
      finishQuiz: build.mutation<boolean, { quiz: Quiz; attempt: AttemptSubmission }>({
        queryFn: createQueryFn(async ({ quiz, attempt }, { sendCommand, getAccount }) => {
          const userId = getAccount().id;
          try {
            await storeAttempt(userId, quiz, attempt);
          } catch {
            await sendCommand('submitQuizAttempt', attempt);
            return true;
          }
          return sendStoredAttempts(userId, sendCommand).then(
            () => true,
            () => false,
          );
        }),
        invalidatesTags: ['FinishedQuizzes', 'QuizAttempts'],
      }),
      sendStoredAttempts: build.mutation<number, void>({
        queryFn: createQueryFn((_, { sendCommand, getAccount }) =>
          sendStoredAttempts(getAccount().id, sendCommand),
        ),
        invalidatesTags: (attemptCount) => (attemptCount ? ['QuizAttempts'] : []),
      }),
      shareQuizResult: build.mutation({
        queryFn: createQueryFn(async (attempt: AttemptSubmission, { sendCommand }) => {
          // The attempt may still be waiting on the device; sending it twice is harmless.
          await sendCommand('submitQuizAttempt', attempt);
          return sendCommand('shareQuizResult', { attemptId: attempt.attemptId });
        }),
        invalidatesTags: ['Posts'],
      }),
      saveQuiz: build.mutation({ queryFn: createCommandQueryFn('saveQuiz'), invalidatesTags: ['Quizzes'] }),
      withdrawQuiz: build.mutation({
        queryFn: createCommandQueryFn('withdrawQuiz'),
        invalidatesTags: ['Quizzes'],
      }),
    }),
  });

export const {
  useListQuizzesQuery,
  useGetQuizQuery,
  useListFinishedQuizzesQuery,
  useListQuizAttemptsQuery,
  useFinishQuizMutation,
  useSendStoredAttemptsMutation,
  useShareQuizResultMutation,
  useSaveQuizMutation,
  useWithdrawQuizMutation,
} = quizzesApi;
