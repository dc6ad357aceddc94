import { buildBag, buildBrew, buildBrewFields, buildUser } from '../dev/testing/builders';
import { createTestPlatform } from '../dev/testing/createTestPlatform';
import { createTestStore, type TestStoreOptions } from '../dev/testing/createTestStore';
import { startSyncedStore } from '../dev/testing/syncTesting';
import type { PlatformServices } from '../platform/platformServices';
import { openUserStorage } from '../services/persistence/userStorage';
import { brewAdded, brewDeleted, brewQuickLogged, brewUpdated } from './records/actions';
import { selectBrews } from './records/selectors';
import { retrySync, syncNow } from './sync/thunks';

function openRecordStorage(platform: PlatformServices) {
  return openUserStorage(platform, buildUser().id, 'records');
}

function createOfflineStore(options: TestStoreOptions) {
  return createTestStore({ ...options, platform: createTestPlatform({ isOnline: false }) });
}

function failBrewWrites(platform: PlatformServices) {
  const storage = openRecordStorage(platform);
  const { setString } = storage;
  return jest.spyOn(storage, 'setString').mockImplementation((key, value) => {
    if (key.startsWith('brews/')) {
      throw new Error('no space left on device');
    }
    setString(key, value);
  });
}

async function listQuickLogWriteSizes(brewCount: number) {
  const brews = Array.from({ length: brewCount }, () => buildBrew());
  const { store, platform } = await createOfflineStore({ brews });
  const setString = jest.spyOn(openRecordStorage(platform), 'setString');
  store.dispatch(brewQuickLogged(buildBrewFields()));
  return setString.mock.calls.map(([_key, value]) => value.length);
}

test('a Quick Log writes as much to storage with 10,000 brews as with 100', async () => {
  const expected = await listQuickLogWriteSizes(100);

  expect(expected).toHaveLength(1);
  expect(await listQuickLogWriteSizes(10_000)).toEqual(expected);
});

test('an offline edit survives a restart', async () => {
  const brew = buildBrew();
  const device = await createOfflineStore({ brews: [brew] });
  device.store.dispatch(brewUpdated({ id: brew.id, changes: { notes: 'Crème brûlée' } }));

  const { store } = await createTestStore(device);

  expect(selectBrews(store.getState())).toMatchObject([
    { notes: 'Crème brûlée', syncState: 'local' },
  ]);
});

test('an offline deletion is sent after a restart', async () => {
  const brew = buildBrew();
  const device = await createOfflineStore({ brews: [brew] });
  device.store.dispatch(brewDeleted(brew.id));
  const { store, platform, api } = await createTestStore(device);

  platform.networkStatus.setOnline(true);
  await store.dispatch(syncNow());

  expect(api.logbook.brews.rows.size).toBe(0);
});

test('an unreadable record is restored from the server', async () => {
  const brew = buildBrew();
  const device = await startSyncedStore({ brews: [brew] });
  openRecordStorage(device.platform).setString(`brews/${brew.id}`, '{"id":');

  const { store } = await startSyncedStore(device);

  expect(selectBrews(store.getState())).toMatchObject([{ id: brew.id }]);
});

describe('when storage refuses writes', () => {
  test('the failure is reported and the brew still syncs', async () => {
    const { store, platform, api } = await startSyncedStore({ bags: [buildBag()] });
    failBrewWrites(platform);

    store.dispatch(brewAdded(buildBrewFields()));
    await store.dispatch(syncNow());

    expect(store.getState().sync.hasStorageError).toBe(true);
    expect(api.logbook.brews.rows.size).toBe(1);
  });

  test('Retry writes the changes that were missed', async () => {
    const device = await createOfflineStore({ bags: [buildBag()] });
    const setString = failBrewWrites(device.platform);
    device.store.dispatch(brewAdded(buildBrewFields()));
    device.store.dispatch(brewAdded(buildBrewFields()));
    setString.mockRestore();

    device.store.dispatch(retrySync());

    expect(device.store.getState().sync.hasStorageError).toBe(false);
    const { store } = await createTestStore(device);
    expect(selectBrews(store.getState())).toHaveLength(2);
  });

  test('the stored cursor does not skip the records that were pulled', async () => {
    const device = await startSyncedStore({ bags: [buildBag()] });
    device.api.logbook.saveBrew(buildBrew());
    const setString = failBrewWrites(device.platform);
    await device.store.dispatch(syncNow());
    setString.mockRestore();

    const { store } = await startSyncedStore(device);

    expect(selectBrews(store.getState())).toHaveLength(1);
  });
});
