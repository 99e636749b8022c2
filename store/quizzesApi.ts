import type { AttemptSubmission } from '@/domain/quizzes/commands';
import { readFinishedQuizzes, refreshFinishedQuizzes } from '@/services/finishedQuizzes';
import { fetchPublishedQuizzes, fetchQuiz, fetchQuizAttempts } from '@/services/quizzes';

import { api, createCommandQueryFn, createQueryFn } from './api';

const ATTEMPT_CACHE_SECONDS = 600;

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
        keepUnusedDataFor: ATTEMPT_CACHE_SECONDS,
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
  useShareQuizResultMutation,
  useSaveQuizMutation,
  useWithdrawQuizMutation,
} = quizzesApi;
