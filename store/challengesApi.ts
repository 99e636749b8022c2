import type { Post } from '@/domain/posts/schema';
import { fetchApprovedEntryPage, fetchPastWinners, fetchWinningPost } from '@/services/challenges';
import type { Cursor, Page } from '@/services/firebase/reads';

import { api, createCommandQueryFn, createQueryFn } from './api';

export const MAX_WINNERS_AGE_SECONDS = 300;

const challengesApi = api.enhanceEndpoints({ addTagTypes: ['UpcomingChallenges'] }).injectEndpoints({
  endpoints: (build) => ({
    listPastWinners: build.query({
      queryFn: createQueryFn((_: void, { firestore }) => fetchPastWinners(firestore)),
      providesTags: ['Posts'],
      keepUnusedDataFor: MAX_WINNERS_AGE_SECONDS,
    }),
    getWinningPost: build.query({
      queryFn: createQueryFn((postId: string | null, { firestore }) => fetchWinningPost(firestore, postId)),
      providesTags: ['Posts'],
    }),
    submitCreatorChallenge: build.mutation({ queryFn: createCommandQueryFn('submitCreatorChallenge') }),

    listApprovedEntries: build.infiniteQuery<Page<Post>, string, Cursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(({ queryArg, pageParam }, { firestore }) =>
        fetchApprovedEntryPage(firestore, queryArg, pageParam),
      ),
      keepUnusedDataFor: 0,
    }),
    pickChallengeWinner: build.mutation({ queryFn: createCommandQueryFn('pickChallengeWinner') }),
    listUpcomingChallenges: build.query({
      queryFn: createCommandQueryFn('listUpcomingChallenges'),
      providesTags: ['UpcomingChallenges'],
    }),
    scheduleChallenge: build.mutation({
      queryFn: createCommandQueryFn('scheduleChallenge'),
      invalidatesTags: ['UpcomingChallenges'],
    }),
    unscheduleChallenge: build.mutation({
      queryFn: createCommandQueryFn('unscheduleChallenge'),
      invalidatesTags: ['UpcomingChallenges'],
    }),
  }),
});

export const {
  useListPastWinnersQuery,
  useGetWinningPostQuery,
  useSubmitCreatorChallengeMutation,
  useListApprovedEntriesInfiniteQuery,
  usePickChallengeWinnerMutation,
  useListUpcomingChallengesQuery,
  useScheduleChallengeMutation,
  useUnscheduleChallengeMutation,
} = challengesApi;
