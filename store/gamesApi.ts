import { fetchGame, fetchGames } from '@/services/games';

import { api, createCommandQueryFn, createQueryFn } from './api';

const gamesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listGames: build.query({ queryFn: createQueryFn((_: void, { firestore }) => fetchGames(firestore)) }),
    getGame: build.query({
      queryFn: createQueryFn((gameId: string, { firestore }) => fetchGame(firestore, gameId)),
    }),
    getLeaderboard: build.query({ queryFn: createCommandQueryFn('getLeaderboard'), keepUnusedDataFor: 0 }),
    submitScore: build.mutation({ queryFn: createCommandQueryFn('submitScore') }),
  }),
});

export const { useListGamesQuery, useGetGameQuery, useGetLeaderboardQuery, useSubmitScoreMutation } =
  gamesApi;
