import { fetchQueueCounts } from '@/services/moderation';

import { api, createCommandQueryFn, createQueryFn } from './api';

const moderationApi = api.enhanceEndpoints({ addTagTypes: ['QueueCounts'] }).injectEndpoints({
  endpoints: (build) => ({
    getQueueCounts: build.query({
      queryFn: createQueryFn((_: void, { firestore }) => fetchQueueCounts(firestore)),
      providesTags: ['QueueCounts'],
    }),
    decideCase: build.mutation({
      queryFn: createCommandQueryFn('decideCase'),
      invalidatesTags: ['QueueCounts'],
    }),
  }),
});

export const { useGetQueueCountsQuery, useDecideCaseMutation } = moderationApi;
