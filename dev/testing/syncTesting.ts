import { isJsonObject } from '../../domain/values/json';
import type { SyncRequest } from '../../services/api/generated';
import { selectPendingCount } from '../../store/sync/statusSelectors';
import type { AppStore } from '../../store/types';
import type { TestApi } from '../api/createTestApi';
import { createTestStore, type TestDevice, type TestStoreOptions } from './createTestStore';
import { waitForState } from './waitForState';

export const SYNC_ROUTE = 'POST /brews/sync';

/** Like `createTestStore`, but also waits for the sync that every start-up runs. */
export async function startSyncedStore(options?: TestStoreOptions): Promise<TestDevice> {
  const device = await createTestStore(options);
  await waitForState(device.store, state => state.sync.lastSyncedAt !== null);
  return device;
}

export function waitUntilSynced(store: AppStore): Promise<void> {
  return waitForState(store, state => !state.sync.isSyncing && selectPendingCount(state) === 0);
}

function isSyncRequest(body: unknown): body is SyncRequest {
  return isJsonObject(body) && 'cursor' in body;
}

export function listSyncRequests(api: TestApi): SyncRequest[] {
  return api
    .listRequests(SYNC_ROUTE)
    .map(request => request.body)
    .filter(isSyncRequest);
}

export function listPushedBrewIds(api: TestApi): string[] {
  return listSyncRequests(api).flatMap(({ brews = [] }) => brews.map(brew => brew.id));
}
