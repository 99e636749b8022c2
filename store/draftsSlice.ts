import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft } from '@/domain/drafts/schema';
import type { ErrorCode } from '@/domain/errors';
import type { DraftKey } from '@/services/drafts';

import type { RootState } from '.';
import { sessionEnded } from './sessionSlice';

interface UploadProgress {
  draftId: string;
  /** From 0 to 1. */
  progress: number;
}

/** A mirror of one account's stored drafts. Only the thunks in `draftThunks.ts` change them. */
interface DraftsState {
  /** Null until the drafts are loaded. */
  ownerId: string | null;
  byId: Record<string, Draft>;
  /** The draft that the queue is sending now. */
  upload: UploadProgress | null;
  /** Why the latest attempt failed, by post id. */
  failureCodes: Record<string, ErrorCode>;
}

const initialState: DraftsState = { ownerId: null, byId: {}, upload: null, failureCodes: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded(state, { payload }: PayloadAction<{ ownerId: string; drafts: Draft[] }>) {
      state.ownerId = payload.ownerId;
      state.byId = Object.fromEntries(payload.drafts.map((draft) => [draft.id, draft]));
    },
    draftStored(state, { payload }: PayloadAction<Draft>) {
      if (payload.ownerId === state.ownerId) state.byId[payload.id] = payload;
    },
    draftRemoved(state, { payload }: PayloadAction<DraftKey>) {
      delete state.byId[payload.id];
    },
    uploadChanged(state, { payload }: PayloadAction<UploadProgress | null>) {
      state.upload = payload;
    },
    attemptFailed(state, { payload }: PayloadAction<{ postId: string; code: ErrorCode }>) {
      state.failureCodes[payload.postId] = payload.code;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { draftsLoaded, draftStored, draftRemoved, uploadChanged, attemptFailed } = draftsSlice.actions;

/** The signed-in account's drafts in every state, newest first; undefined until they are loaded. */
export const selectDrafts = createSelector(
  ({ drafts, session }: RootState) => (drafts.ownerId === session.account?.id ? drafts.byId : undefined),
  (byId) => byId && Object.values(byId).sort((a, b) => b.updatedAt - a.updatedAt),
);

/** Oldest first, the order in which they are sent. */
export const selectQueuedDrafts = createSelector(selectDrafts, (drafts = []) =>
  drafts.filter(({ status }) => status.state === 'queued').reverse(),
);
