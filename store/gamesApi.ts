import { fetchGame, fetchGames } from '@/services/games';

import { api, createCommandQueryFn, createQueryFn } from './api';

const LIST_CACHE_SECONDS = 600;

const gamesApi = api.enhanceEndpoints({ addTagTypes: ['Leaderboards'] }).injectEndpoints({
  endpoints: (build) => ({
    listGames: build.query({
      queryFn: createQueryFn((_: void, { firestore }) => fetchGames(firestore)),
      keepUnusedDataFor: LIST_CACHE_SECONDS,
    }),
    getGame: build.query({
      queryFn: createQueryFn((gameId: string, { firestore }) => fetchGame(firestore, gameId)),
    }),
    getLeaderboard: build.query({
      queryFn: createCommandQueryFn('getLeaderboard'),
      providesTags: ['Leaderboards'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListGamesQuery, useGetGameQuery, useGetLeaderboardQuery } = gamesApi;
