import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { SyncSliceState } from '../../store/sync/slice';
import {
  selectIsRestored,
  selectPendingCount,
  selectRejectedRecords,
  selectRestoreProgress,
  selectStillPublicCount,
  type RejectedRecord,
} from '../../store/sync/statusSelectors';
import { retrySync } from '../../store/sync/thunks';

export interface SyncStatus extends Pick<
  SyncSliceState,
  'isSyncing' | 'error' | 'hasStorageError' | 'lastSyncedAt'
> {
  /** False until this device has pulled the whole logbook once. */
  isRestored: boolean;
  /** From 0 to 1. */
  restoreProgress: number;
  pendingCount: number;
  stillPublicCount: number;
  rejections: RejectedRecord[];
  retry: () => void;
}

export function useSyncStatus(): SyncStatus {
  const dispatch = useAppDispatch();
  return {
    isSyncing: useAppSelector(state => state.sync.isSyncing),
    error: useAppSelector(state => state.sync.error),
    hasStorageError: useAppSelector(state => state.sync.hasStorageError),
    lastSyncedAt: useAppSelector(state => state.sync.lastSyncedAt),
    isRestored: useAppSelector(selectIsRestored),
    restoreProgress: useAppSelector(selectRestoreProgress),
    pendingCount: useAppSelector(selectPendingCount),
    stillPublicCount: useAppSelector(selectStillPublicCount),
    rejections: useAppSelector(selectRejectedRecords, shallowEqual),
    retry: useCallback(() => dispatch(retrySync()), [dispatch]),
  };
}
