import { isAnyOf } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, delay, put, putResolve, select, takeEvery } from 'redux-saga/effects';
import type { PlatformServices } from '../../platform/platformServices';
import { createApiError, isApiError, toApiError, type ApiError } from '../../services/api/apiError';
import { generatedApi, type SyncResponse } from '../../services/api/generated';
import { selectIsOnline } from '../device/slice';
import {
  bagAdded,
  bagDeleted,
  bagUpdated,
  brewAdded,
  brewDeleted,
  brewQuickLogged,
  brewUpdated,
  photoUploadFinished,
  recordsImported,
  syncResponseReceived,
  UNDO_TIMEOUT_MS,
  type SyncBatch,
  type SyncExchange,
} from '../records/actions';
import { buildSyncRequest } from '../records/wireFormat';
import type { AppThunk } from '../types';
import { isBatchEmpty, selectNextBatch } from './queueSelectors';
import { runRetryLoop } from './retryLoop';
import { syncCompleted, syncFailed, syncStarted, undoPeriodEnded } from './slice';
import { selectCursor } from './statusSelectors';

const { createPost, syncLogbook } = generatedApi.endpoints;

const isSyncTrigger = isAnyOf(
  bagAdded,
  bagDeleted,
  bagUpdated,
  brewAdded,
  brewDeleted,
  brewUpdated,
  createPost.matchFulfilled,
  photoUploadFinished,
  recordsImported,
  undoPeriodEnded,
);

function sendBatch(batch: SyncBatch): AppThunk<Promise<SyncResponse>> {
  return (dispatch, getState) => {
    const syncRequest = buildSyncRequest(selectCursor(getState()), batch);
    return dispatch(syncLogbook.initiate({ syncRequest }, { track: false })).unwrap();
  };
}

/** An unanswered record stays pending, so without this check it would be resent without pause. */
function assertBatchAnswered({ batch, response }: SyncExchange): void {
  const answeredIds = new Set([
    ...[...response.bags, ...response.brews, ...response.rejections].map(({ id }) => id),
    ...response.deletedBagIds,
    ...response.deletedBrewIds,
  ]);
  const unanswered = [...batch.bags, ...batch.brews].find(({ id }) => !answeredIds.has(id));
  if (unanswered !== undefined) {
    throw new Error(`sync response omits the pushed record ${unanswered.id}`);
  }
}

function hasPublicBrewChange({ brews, tombstones }: SyncBatch): boolean {
  return (
    brews.some(brew => brew.visibility === 'public' || brew.serverVisibility === 'public') ||
    tombstones.some(tombstone => tombstone.isStillPublic)
  );
}

/** Pushes and pulls until neither side has changes left. */
function* exchangeBatches(): SagaIterator {
  let batch: SyncBatch = yield select(selectNextBatch);
  let response: SyncResponse;
  do {
    response = yield putResolve(sendBatch(batch));
    assertBatchAnswered({ batch, response });
    yield putResolve(syncResponseReceived({ batch, response }));
    if (hasPublicBrewChange(batch)) {
      yield put(generatedApi.util.invalidateTags(['Discovery', 'Profile']));
    }
    batch = yield select(selectNextBatch);
  } while (response.hasMore || !isBatchEmpty(batch));
}

function* attemptSync({ crashReporter }: PlatformServices): SagaIterator<ApiError | null> {
  try {
    const isOnline: boolean = yield select(selectIsOnline);
    if (!isOnline) {
      throw createApiError('offline', 'sync needs a connection');
    }
    yield put(syncStarted());
    yield call(exchangeBatches);
    yield put(syncCompleted({ completedAt: new Date().toISOString() }));
    return null;
  } catch (error) {
    if (!isApiError(error)) {
      crashReporter.reportError(error);
    }
    const apiError = toApiError(error);
    yield put(syncFailed(apiError));
    return apiError;
  }
}

function* endUndoPeriod({ payload: brew }: ReturnType<typeof brewQuickLogged>): SagaIterator {
  yield delay(UNDO_TIMEOUT_MS);
  yield put(undoPeriodEnded(brew.id));
}

export function* runSyncSaga(platform: PlatformServices): SagaIterator {
  yield takeEvery(brewQuickLogged.match, endUndoPeriod);
  yield call(runRetryLoop, isSyncTrigger, () => attemptSync(platform));
}
