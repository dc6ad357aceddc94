import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { generatedApi } from '../../services/api/generated';
import type { StoredRecords } from '../../services/persistence/recordStorage';
import type { Account, StoredSession } from '../../services/persistence/sessionStorage';

export interface SessionState {
  isRestoring: boolean;
  /** True when the server, and not the user, ended the previous session. */
  isExpired: boolean;
  /** True during sign-out and account deletion, when a rejected token is not an expiry. */
  isEnding: boolean;
  token: string | null;
  account: Account | null;
}

const initialState: SessionState = {
  isRestoring: true,
  isExpired: false,
  isEnding: false,
  token: null,
  account: null,
};

const { getMe, setPassword, updateMe } = generatedApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Carries the stored records, so that the logbook never renders empty before they load. */
    sessionStarted(_state, action: PayloadAction<StoredSession & { records: StoredRecords }>) {
      const { token, account } = action.payload;
      return { ...initialState, isRestoring: false, token, account };
    },
    sessionEndRequested(state) {
      state.isEnding = true;
    },
    sessionEndFailed(state) {
      state.isEnding = false;
    },
    sessionEnded(_state, action: PayloadAction<{ isExpired: boolean }>) {
      return { ...initialState, isRestoring: false, isExpired: action.payload.isExpired };
    },
    newPasswordSkipped({ account }) {
      if (account !== null) {
        account.needsPassword = false;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(
        isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled),
        ({ account }, { payload: user }) => {
          if (account?.user.id === user.id) {
            account.user = user;
          }
        },
      )
      .addMatcher(setPassword.matchFulfilled, ({ account }) => {
        if (account !== null) {
          account.needsPassword = false;
          account.user.hasPassword = true;
        }
      });
  },
});

export const {
  newPasswordSkipped,
  sessionEnded,
  sessionEndFailed,
  sessionEndRequested,
  sessionStarted,
} = sessionSlice.actions;
