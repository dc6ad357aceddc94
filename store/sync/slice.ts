import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/api/apiError';
import { brewQuickLogged, syncResponseReceived } from '../records/actions';

export interface SyncSliceState {
  isSyncing: boolean;
  /** Why the latest attempt failed. */
  error: ApiError | null;
  lastSyncedAt: string | null;
  /** The end of the server's change log, as of the latest response. */
  latestVersion: number;
  /** Quick Log brews that are still in their Undo period. */
  heldBrewIds: string[];
  /** True while device storage refuses writes, so that changes exist only in memory. */
  hasStorageError: boolean;
}

const initialState: SyncSliceState = {
  isSyncing: false,
  error: null,
  lastSyncedAt: null,
  latestVersion: 0,
  heldBrewIds: [],
  hasStorageError: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** An explicit request, which also sends the held brews. */
    syncRequested(state) {
      state.heldBrewIds = [];
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncCompleted(state, action: PayloadAction<{ completedAt: string }>) {
      state.isSyncing = false;
      state.lastSyncedAt = action.payload.completedAt;
    },
    syncFailed(state, action: PayloadAction<ApiError>) {
      state.isSyncing = false;
      state.error = action.payload;
    },
    undoPeriodEnded(state, action: PayloadAction<string>) {
      state.heldBrewIds = state.heldBrewIds.filter(id => id !== action.payload);
    },
    storageStatusChanged(state, action: PayloadAction<{ hasStorageError: boolean }>) {
      state.hasStorageError = action.payload.hasStorageError;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(brewQuickLogged, (state, { payload: brew }) => {
        state.heldBrewIds.push(brew.id);
      })
      .addCase(syncResponseReceived, (state, { payload: { response } }) => {
        state.error = null;
        state.latestVersion = response.latestVersion;
      });
  },
});

export const {
  storageStatusChanged,
  syncCompleted,
  syncFailed,
  syncRequested,
  syncStarted,
  undoPeriodEnded,
} = syncSlice.actions;
