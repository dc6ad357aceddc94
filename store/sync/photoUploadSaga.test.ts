import { buildBag, buildBrewFields } from '../../dev/testing/builders';
import { createTestStore, type TestDevice } from '../../dev/testing/createTestStore';
import { startSyncedStore, SYNC_ROUTE, waitUntilSynced } from '../../dev/testing/syncTesting';
import { waitForState } from '../../dev/testing/waitForState';
import { brewAdded, brewDeleted, brewUpdated } from '../records/actions';
import { selectBrewById } from '../records/selectors';
import { selectRejectedRecords } from './statusSelectors';
import { syncNow } from './thunks';

const MEDIA_ROUTE = 'POST /media';

function startDevice() {
  return startSyncedStore({ bags: [buildBag()] });
}

async function addBrewWithPhoto({ store, platform }: TestDevice, mediaKey: string | null = null) {
  const fileName = await platform.files.persistPhoto('file:///tmp/cup.jpg');
  const brew = buildBrewFields({ localPhoto: { fileName, mediaKey } });
  store.dispatch(brewAdded(brew));
  return brew;
}

test('a photo is uploaded, attached and then deleted from the device', async () => {
  const device = await startDevice();

  const { id } = await addBrewWithPhoto(device);
  await waitUntilSynced(device.store);

  expect(device.api.logbook.brews.rows.get(id)?.photoKey).toBe('media-1');
  expect(device.platform.files.photoFileNames.size).toBe(0);
});

test('a photo that already has a key is attached without an upload', async () => {
  const device = await startDevice();

  const { id } = await addBrewWithPhoto(device, 'scan-key');
  await waitUntilSynced(device.store);

  expect(device.api.logbook.brews.rows.get(id)?.photoKey).toBe('scan-key');
  expect(device.api.listRequests(MEDIA_ROUTE)).toEqual([]);
});

test('a photo is uploaded again when the server does not echo its key', async () => {
  const device = await startDevice();
  const { logbook } = device.api;
  jest
    .spyOn(logbook, 'saveBrew')
    .mockImplementationOnce(brew => logbook.saveBrew({ ...brew, photoKey: null }));

  const { id } = await addBrewWithPhoto(device, 'expired-key');
  await waitUntilSynced(device.store);

  expect(logbook.brews.rows.get(id)?.photoKey).toBe('media-1');
});

test('the file is kept while the write that attaches it fails', async () => {
  const device = await startDevice();
  device.api.failRequests(SYNC_ROUTE);

  await addBrewWithPhoto(device, 'scan-key');
  await waitForState(device.store, state => state.sync.error !== null);

  expect(device.platform.files.photoFileNames.size).toBe(1);
});

test('a stalled upload delays no record', async () => {
  const device = await startDevice();
  device.api.holdResponses(MEDIA_ROUTE);
  await addBrewWithPhoto(device);
  await device.store.dispatch(syncNow());

  device.store.dispatch(brewAdded(buildBrewFields()));
  await device.store.dispatch(syncNow());

  expect(device.api.listRequests(MEDIA_ROUTE)).toHaveLength(1);
  expect(device.api.logbook.brews.rows.size).toBe(2);
});

test('a photo taken offline is uploaded after a restart', async () => {
  const device = await startDevice();
  device.platform.networkStatus.setOnline(false);
  const { id } = await addBrewWithPhoto(device);
  const { store, platform } = await createTestStore(device);

  platform.networkStatus.setOnline(true);
  await waitUntilSynced(store);

  expect(selectBrewById(store.getState(), id)?.photoKey).toBe('media-1');
});

test('a refused photo stays on the device and is listed with the reason', async () => {
  const device = await startDevice();
  device.api.failRequests(MEDIA_ROUTE, { status: 413, code: 'image_too_large' });

  await addBrewWithPhoto(device);
  await waitForState(device.store, state => selectRejectedRecords(state).length > 0);

  expect(selectRejectedRecords(device.store.getState())).toMatchObject([
    { reason: 'That photo is too large. Try another one.' },
  ]);
  expect(device.platform.files.photoFileNames.size).toBe(1);
});

test('a photo that is removed during its upload is not attached', async () => {
  const device = await startDevice();
  const { store, api } = device;
  const releaseResponses = api.holdResponses(MEDIA_ROUTE);
  const { id } = await addBrewWithPhoto(device);
  await store.dispatch(syncNow());

  store.dispatch(brewUpdated({ id, changes: { localPhoto: null } }));
  releaseResponses();
  await store.dispatch(syncNow());

  expect(selectBrewById(store.getState(), id)).toMatchObject({ photoKey: null, localPhoto: null });
});

test('a file is deleted with the last record that uses it', async () => {
  const device = await startDevice();
  const { store, platform } = device;
  platform.networkStatus.setOnline(false);
  const firstBrew = await addBrewWithPhoto(device);
  const secondBrew = buildBrewFields({ localPhoto: firstBrew.localPhoto });
  store.dispatch(brewAdded(secondBrew));

  store.dispatch(brewDeleted(firstBrew.id));
  expect(platform.files.photoFileNames.size).toBe(1);
  store.dispatch(brewDeleted(secondBrew.id));
  expect(platform.files.photoFileNames.size).toBe(0);
});
