import { UNAUTHENTICATED, type Failure } from '../../dev/api/inMemoryApi';
import { buildBag, buildBrewFields } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { createTestStore } from '../../dev/testing/createTestStore';
import {
  listPushedBrewIds,
  startSyncedStore,
  SYNC_ROUTE,
  waitUntilSynced,
} from '../../dev/testing/syncTesting';
import { waitForState } from '../../dev/testing/waitForState';
import { brewAdded } from '../records/actions';
import { getBackoffMs } from './retryLoop';
import { syncNow } from './thunks';

async function startWithFailedPush(failure?: Failure) {
  const device = await startSyncedStore({ bags: [buildBag()] });
  device.api.failNextRequest(SYNC_ROUTE, failure);
  device.store.dispatch(brewAdded(buildBrewFields()));
  await waitForState(device.store, state => state.sync.error !== null);
  return device;
}

test('a failed attempt is repeated after the backoff', async () => {
  const { store } = await startWithFailedPush();

  await jest.advanceTimersByTimeAsync(2_000);
  await waitUntilSynced(store);

  expect(store.getState().sync.error).toBeNull();
});

test.each([
  [1, 2_000],
  [4, 16_000],
  [50, 300_000],
])(
  'the backoff after %d failures is between half of %d ms and all of it',
  (failureCount, limitMs) => {
    const backoffMs = getBackoffMs(failureCount);

    expect(backoffMs).toBeGreaterThanOrEqual(limitMs / 2);
    expect(backoffMs).toBeLessThanOrEqual(limitMs);
  },
);

test('a rate-limited attempt is not repeated before Retry-After', async () => {
  const { api } = await startWithFailedPush({
    status: 429,
    code: 'rate_limited',
    retryAfterSec: 60,
  });

  await jest.advanceTimersByTimeAsync(59_000);

  expect(listPushedBrewIds(api)).toHaveLength(1);
});

test('a return to the foreground ends the backoff', async () => {
  const { store, platform, api } = await startWithFailedPush();

  platform.appLifecycle.setForeground(false);
  platform.appLifecycle.setForeground(true);
  await waitUntilSynced(store);

  expect(api.logbook.brews.rows.size).toBe(1);
});

test('an offline change is sent on reconnect', async () => {
  const platform = createTestPlatform({ isOnline: false });
  const { store, api } = await createTestStore({ platform, bags: [buildBag()] });
  store.dispatch(brewAdded(buildBrewFields()));

  platform.networkStatus.setOnline(true);
  await waitUntilSynced(store);

  expect(api.logbook.brews.rows.size).toBe(1);
});

test('syncNow rejects while the device is offline', async () => {
  const { store } = await createTestStore({ platform: createTestPlatform({ isOnline: false }) });

  await expect(store.dispatch(syncNow())).rejects.toMatchObject({ code: 'offline' });
});

test('syncNow rejects when the session expires', async () => {
  const { store, api } = await startSyncedStore();
  api.failRequests(SYNC_ROUTE, UNAUTHENTICATED);

  await expect(store.dispatch(syncNow())).rejects.toMatchObject({ code: 'unauthenticated' });
});
