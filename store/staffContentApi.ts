import { api, createCommandQueryFn } from './api';

// The Content tab listens to its lists, so no mutation invalidates a tag.
const staffContentApi = api.injectEndpoints({
  endpoints: (build) => ({
    republishQuiz: build.mutation({ queryFn: createCommandQueryFn('republishQuiz') }),
    saveGame: build.mutation({ queryFn: createCommandQueryFn('saveGame') }),
    setGameState: build.mutation({ queryFn: createCommandQueryFn('setGameState') }),
    setVideoApproval: build.mutation({ queryFn: createCommandQueryFn('setVideoApproval') }),
    getVideoPreviewToken: build.query({
      queryFn: createCommandQueryFn('getVideoPreviewToken'),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useRepublishQuizMutation,
  useSaveGameMutation,
  useSetGameStateMutation,
  useSetVideoApprovalMutation,
  useGetVideoPreviewTokenQuery,
} = staffContentApi;
