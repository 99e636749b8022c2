import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

interface LikeRequest {
  requestId: string;
  postId: string;
  isLiked: boolean;
}

/** The likes changed in this session, by post id. They override every list's copy of the post. */
interface LikesState {
  /** The newest request that the server has not answered. */
  pending: Record<string, LikeRequest>;
  confirmed: Record<string, boolean>;
}

const initialState: LikesState = { pending: {}, confirmed: {} };

export const likesSlice = createSlice({
  name: 'likes',
  initialState,
  reducers: {
    likeRequested({ pending }, { payload }: PayloadAction<LikeRequest>) {
      pending[payload.postId] = payload;
    },
    likeSettled({ pending, confirmed }, { payload }: PayloadAction<LikeRequest & { isStored: boolean }>) {
      const { requestId, postId, isLiked, isStored } = payload;
      if (pending[postId]?.requestId === requestId) delete pending[postId];
      if (isStored) confirmed[postId] = isLiked;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectChangedLike: ({ pending, confirmed }, postId: string): boolean | undefined =>
      pending[postId]?.isLiked ?? confirmed[postId],
  },
});

export const { likeRequested, likeSettled } = likesSlice.actions;
export const { selectChangedLike } = likesSlice.selectors;
