import type { SagaIterator } from 'redux-saga';
import { put, select, take } from 'redux-saga/effects';
import type { PlatformServices } from '../../platform/platformServices';
import {
  loadFeedSnapshot,
  saveFeedSnapshot,
  type FeedSnapshot,
} from '../../services/persistence/feedStorage';
import { openUserStorage } from '../../services/persistence/userStorage';
import { selectRequiredUserId } from '../session/selectors';
import { feedSnapshotLoaded } from './actions';
import { selectFeedSnapshot } from './selectors';

/** Restores the stored feed, then stores every change, so a removed post never outlives a restart. */
export function* runFeedCacheSaga(platform: PlatformServices): SagaIterator {
  const userId: string = yield select(selectRequiredUserId);
  const storage = openUserStorage(platform, userId, 'cache');
  const restoredSnapshot = loadFeedSnapshot(storage);
  if (restoredSnapshot !== null) {
    yield put(feedSnapshotLoaded(restoredSnapshot));
  }

  let savedSnapshot: FeedSnapshot | null = yield select(selectFeedSnapshot);
  while (true) {
    yield take('*');
    const snapshot: FeedSnapshot | null = yield select(selectFeedSnapshot);
    if (snapshot !== null && snapshot !== savedSnapshot) {
      saveFeedSnapshot(storage, snapshot);
      savedSnapshot = snapshot;
    }
  }
}
