import { isJsonObject } from '../../domain/values/json';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { FeedPage } from '../api/generated';
import { readJson, writeJson } from './json';

const FEED_KEY = 'feed';

/** The top of the feed, as the app shows it after a restart until the server responds. */
export type FeedSnapshot = Pick<FeedPage, 'posts' | 'asOf'>;

function isFeedSnapshot(value: unknown): value is FeedSnapshot {
  return isJsonObject(value) && 'posts' in value && 'asOf' in value;
}

export function loadFeedSnapshot(storage: KeyValueStorage): FeedSnapshot | null {
  const value = readJson(storage, FEED_KEY);
  return isFeedSnapshot(value) ? value : null;
}

export function saveFeedSnapshot(storage: KeyValueStorage, snapshot: FeedSnapshot): void {
  writeJson(storage, FEED_KEY, snapshot);
}
