import type { Middleware } from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform/platformServices';
import { saveAccount } from '../services/persistence/sessionStorage';
import { saveRecordChanges } from './records/saveRecordChanges';
import type { RecordsState } from './records/state';
import { sessionStarted } from './session/slice';
import { storageStatusChanged, syncRequested } from './sync/slice';
import type { RootState } from './types';

/** Writes record and account changes to device storage before `dispatch` returns. */
export function createPersistenceMiddleware(
  platform: PlatformServices,
): Middleware<object, RootState> {
  /** The last state that storage holds in full, while later writes have failed. */
  let recordsBeforeFailure: RecordsState | null = null;

  function saveChanges(userId: string, previous: RootState, next: RootState): void {
    const savedRecords = recordsBeforeFailure ?? previous.records;
    try {
      saveRecordChanges(platform, userId, savedRecords, next.records);
      if (next.session.account !== null && next.session.account !== previous.session.account) {
        saveAccount(platform, next.session.account);
      }
      recordsBeforeFailure = null;
    } catch (error) {
      platform.crashReporter.reportError(error);
      recordsBeforeFailure = savedRecords;
    }
  }

  return store => dispatchNext => action => {
    const previous = store.getState();
    const result = dispatchNext(action);
    const next = store.getState();
    const { account } = next.session;
    if (account === null || sessionStarted.match(action)) {
      recordsBeforeFailure = null;
      return result;
    }
    const hasChanges = next.records !== previous.records || account !== previous.session.account;
    if (hasChanges || syncRequested.match(action)) {
      saveChanges(account.user.id, previous, next);
      const hasStorageError = recordsBeforeFailure !== null;
      if (hasStorageError !== next.sync.hasStorageError) {
        store.dispatch(storageStatusChanged({ hasStorageError }));
      }
    }
    return result;
  };
}
