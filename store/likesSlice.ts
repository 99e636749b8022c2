import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

/** The likes changed in this session, by post id. They override every list's copy of the post. */
const initialState: Record<string, boolean> = {};

export const likesSlice = createSlice({
  name: 'likes',
  initialState,
  reducers: {
    likeChanged(state, { payload }: PayloadAction<{ postId: string; isLiked: boolean }>) {
      state[payload.postId] = payload.isLiked;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { likeChanged } = likesSlice.actions;
