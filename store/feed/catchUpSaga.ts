import { isAnyOf } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, put, putResolve, select } from 'redux-saga/effects';
import { isApiError, type ApiError } from '../../services/api/apiError';
import type { FeedChanges } from '../../services/api/generated';
import { postApi } from '../../services/api/postApi';
import { runRetryLoop } from '../sync/retryLoop';
import type { AppThunk } from '../types';
import { socketConnected } from './actions';
import { postsAnnounced } from './feedSlice';
import { selectFeedAsOf, selectVisiblePostIds } from './selectors';
import { removePosts } from './thunks';

/** The limit of `POST /feed/changes`. */
const MAX_CHECKED_POST_COUNT = 1000;

const { blockUser, getFeedChanges, getFeedPages } = postApi.endpoints;

const isCatchUpTrigger = isAnyOf(
  socketConnected,
  // A response can be older than the events that arrived while it was in flight.
  getFeedPages.matchFulfilled,
  // The pill knows only ids, so the server must say which belong to the blocked user.
  blockUser.matchFulfilled,
);

function fetchChanges(since: string): AppThunk<Promise<FeedChanges>> {
  return (dispatch, getState) => {
    const postIds = selectVisiblePostIds(getState()).slice(0, MAX_CHECKED_POST_COUNT);
    const feedChangesRequest = { since, postIds };
    return dispatch(getFeedChanges.initiate({ feedChangesRequest }, { track: false })).unwrap();
  };
}

function* attemptCatchUp(): SagaIterator<ApiError | null> {
  const asOf: string | null = yield select(selectFeedAsOf);
  if (asOf === null) {
    return null;
  }
  try {
    const changes: FeedChanges = yield putResolve(fetchChanges(asOf));
    yield put(removePosts(changes.removedPostIds));
    // Posts that were new to the previous page one are not new to a refreshed one.
    if (asOf === (yield select(selectFeedAsOf))) {
      yield put(postsAnnounced(changes.newPostIds));
    }
    return null;
  } catch (error) {
    if (isApiError(error)) {
      return error;
    }
    throw error;
  }
}

/** Applies the new and removed posts whose socket events the app missed. */
export function* runCatchUpSaga(): SagaIterator {
  yield call(runRetryLoop, isCatchUpTrigger, attemptCatchUp);
}
