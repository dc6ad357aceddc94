import { isAnyOf } from '@reduxjs/toolkit';
import { buffers, eventChannel, type SagaIterator } from 'redux-saga';
import { call, delay, put, race, select, take } from 'redux-saga/effects';
import type { PlatformServices } from '../../platform/platformServices';
import { tokenRejected } from '../../services/api/apiContext';
import { openFeedSocket, type FeedSocketEvent } from '../../services/realtime/feedSocket';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
  selectIsOnline,
} from '../device/slice';
import { selectToken } from '../session/selectors';
import { getBackoffMs } from '../sync/retryLoop';
import type { RootState } from '../types';
import { socketConnected } from './actions';
import { postsAnnounced } from './feedSlice';
import { removePosts } from './thunks';

/** Limits the backoff to about 30 s: the socket is open only while the user is in the app. */
const MAX_FAILURE_COUNT = 5;

const isDeviceChange = isAnyOf(connectivityChanged, foregroundChanged);

function selectCanConnect(state: RootState): boolean {
  return selectIsOnline(state) && selectIsForeground(state);
}

/** Dispatches the events of one connection until it closes. Returns whether it became ready. */
function* runConnection(apiUrl: string): SagaIterator<boolean> {
  const token: string = yield select(selectToken);
  const events = eventChannel<FeedSocketEvent>(
    emit => openFeedSocket(apiUrl, token, emit),
    buffers.expanding(),
  );
  let wasReady = false;
  try {
    while (true) {
      const event: FeedSocketEvent = yield take(events);
      switch (event.type) {
        case 'ready':
          wasReady = true;
          yield put(socketConnected());
          break;
        case 'post:new':
          yield put(postsAnnounced([event.postId]));
          break;
        case 'post:hidden':
        case 'post:deleted':
          yield put(removePosts([event.postId]));
          break;
        case 'closed':
          if (event.isUnauthenticated) {
            yield put(tokenRejected(token));
          }
          return wasReady;
      }
    }
  } finally {
    events.close();
  }
}

function* maintainConnection(apiUrl: string): SagaIterator {
  let failureCount = 0;
  while (true) {
    const wasReady: boolean = yield call(runConnection, apiUrl);
    failureCount = wasReady ? 1 : Math.min(failureCount + 1, MAX_FAILURE_COUNT);
    yield delay(getBackoffMs(failureCount));
  }
}

/** Keeps the feed socket open while the app is online and in the foreground. */
export function* runFeedSocketSaga({ config }: PlatformServices): SagaIterator {
  while (true) {
    const canConnect: boolean = yield select(selectCanConnect);
    if (canConnect) {
      yield race([take(isDeviceChange), call(maintainConnection, config.apiUrl)]);
    } else {
      yield take(isDeviceChange);
    }
  }
}
