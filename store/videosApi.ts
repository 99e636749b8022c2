import { fetchApprovedVideos, fetchVideo } from '@/services/videos';

import { api, createQueryFn } from './api';

const LIST_CACHE_SECONDS = 600;

const videosApi = api.injectEndpoints({
  endpoints: (build) => ({
    listVideos: build.query({
      queryFn: createQueryFn((_: void, { firestore }) => fetchApprovedVideos(firestore)),
      keepUnusedDataFor: LIST_CACHE_SECONDS,
    }),
    getVideo: build.query({
      queryFn: createQueryFn((videoId: string, { firestore }) => fetchVideo(firestore, videoId)),
    }),
  }),
});

export const { useListVideosQuery, useGetVideoQuery } = videosApi;
