import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '@/domain/accounts/schema';

/** Why the app signed the user out. */
export type SessionEndReason = 'banned' | 'sessionEnded' | 'consentRefused' | 'accountDeleted';

export interface SessionState {
  isRestoring: boolean;
  account: Account | null;
  isParentSignedIn: boolean;
  endReason: SessionEndReason | null;
  isOnline: boolean;
}

const initialState: SessionState = {
  isRestoring: true,
  account: null,
  isParentSignedIn: false,
  endReason: null,
  isOnline: true,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountReceived(state, { payload }: PayloadAction<Account>) {
      Object.assign(state, { isRestoring: false, account: payload, endReason: null });
    },
    sessionEnded(state, { payload }: PayloadAction<SessionEndReason | null>) {
      Object.assign(state, { isRestoring: false, account: null, endReason: payload });
    },
    /** Replaces the reason on show with a more exact one. */
    endReasonClarified(state, { payload }: PayloadAction<SessionEndReason>) {
      if (state.endReason !== null) state.endReason = payload;
    },
    endReasonDismissed(state) {
      state.endReason = null;
    },
    parentSessionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isParentSignedIn = payload;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

export const {
  accountReceived,
  sessionEnded,
  endReasonClarified,
  endReasonDismissed,
  parentSessionChanged,
  connectivityChanged,
} = sessionSlice.actions;
