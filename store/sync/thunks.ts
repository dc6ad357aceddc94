import { isAnyOf, type Action } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { take } from 'redux-saga/effects';
import { createApiError } from '../../services/api/apiError';
import { rejectionsCleared } from '../records/actions';
import { selectUser } from '../session/selectors';
import { sessionEnded } from '../session/slice';
import type { AppThunk } from '../types';
import { syncCompleted, syncFailed, syncRequested } from './slice';

const NO_SESSION_ERROR = createApiError('unauthenticated', 'sync needs a session');

function* takeSyncOutcome(): SagaIterator<Action> {
  return yield take(isAnyOf(syncCompleted, syncFailed, sessionEnded));
}

/** Resolves once every sendable record is pushed. Rejects with an ApiError. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { runSaga }) => {
    if (selectUser(getState()) === null) {
      throw NO_SESSION_ERROR;
    }
    const outcomeTask = runSaga(takeSyncOutcome);
    dispatch(syncRequested());
    const outcome = await outcomeTask.toPromise<Action>();
    if (!syncCompleted.match(outcome)) {
      throw syncFailed.match(outcome) ? outcome.payload : NO_SESSION_ERROR;
    }
  };
}

/** Syncs at once, and sends rejected records and photos again. */
export function retrySync(): AppThunk {
  return dispatch => {
    dispatch(rejectionsCleared());
    dispatch(syncRequested());
  };
}
