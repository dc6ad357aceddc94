import type { SagaIterator } from 'redux-saga';
import { all, call, put, race, take } from 'redux-saga/effects';
import type { PlatformServices } from '../platform/platformServices';
import { baseApi } from '../services/api/baseApi';
import { runFeedCacheSaga } from './feed/cacheSaga';
import { runCatchUpSaga } from './feed/catchUpSaga';
import { runFeedSocketSaga } from './feed/socketSaga';
import { runSessionSaga } from './session/saga';
import { sessionEnded, sessionStarted } from './session/slice';
import { runPhotoUploadSaga } from './sync/photoUploadSaga';
import { runSyncSaga } from './sync/syncSaga';

type SessionSaga = (platform: PlatformServices) => Iterator<unknown>;

const SESSION_SAGAS: SessionSaga[] = [
  runSessionSaga,
  runSyncSaga,
  runPhotoUploadSaga,
  runFeedCacheSaga,
  runCatchUpSaga,
  runFeedSocketSaga,
];

/** An uncaught error would otherwise cancel every other saga. */
function* runIsolated(saga: SessionSaga, platform: PlatformServices): SagaIterator {
  try {
    yield call(saga, platform);
  } catch (error) {
    platform.crashReporter.reportError(error);
  }
}

/** Cancels the sagas when the session ends, so a late response never reaches another account. */
export function* runRootSaga(platform: PlatformServices): SagaIterator {
  while (true) {
    yield take(sessionStarted.match);
    yield race([
      take(sessionEnded.match),
      all(SESSION_SAGAS.map(saga => call(runIsolated, saga, platform))),
    ]);
    yield put(baseApi.util.resetApiState());
  }
}
