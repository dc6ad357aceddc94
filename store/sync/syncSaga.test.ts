import { UNAUTHENTICATED } from '../../dev/api/inMemoryApi';
import { buildBag, buildBagFields, buildBrew, buildBrewFields } from '../../dev/testing/builders';
import { createTestStore } from '../../dev/testing/createTestStore';
import { buildPost, buildPublicBrew } from '../../dev/testing/postBuilders';
import {
  listPushedBrewIds,
  listSyncRequests,
  startSyncedStore,
  SYNC_ROUTE,
  waitUntilSynced,
} from '../../dev/testing/syncTesting';
import { waitForState } from '../../dev/testing/waitForState';
import { generatedApi } from '../../services/api/generated';
import {
  bagAdded,
  bagDeleted,
  bagUpdated,
  brewAdded,
  brewDeleted,
  brewQuickLogged,
  brewUpdated,
  recordsImported,
  UNDO_TIMEOUT_MS,
} from '../records/actions';
import { selectBrewById, selectBrews } from '../records/selectors';
import { selectSessionStatus } from '../session/selectors';
import { startSession } from '../session/thunks';
import {
  selectIsRestored,
  selectPendingCount,
  selectRejectedRecords,
  selectRestoreProgress,
} from './statusSelectors';
import { retrySync, syncNow } from './thunks';

const DOSE_REJECTION = {
  code: 'validation_failed' as const,
  fields: [{ field: 'doseG', code: 'out_of_range' as const, message: 'doseG is out of range' }],
};

describe('pushing', () => {
  test('a new bag and brew reach the server', async () => {
    const { store, api } = await startSyncedStore();
    const brew = buildBrewFields({ notes: 'Sweet' });

    store.dispatch(bagAdded(buildBagFields()));
    store.dispatch(brewAdded(brew));
    await waitUntilSynced(store);

    expect(api.logbook.bags.rows.size).toBe(1);
    expect(api.logbook.brews.rows.get(brew.id)).toMatchObject({ notes: 'Sweet' });
  });

  test('changes are sent in batches of 200, bags first', async () => {
    const { store, api } = await startSyncedStore();
    const brews = Array.from({ length: 250 }, () => buildBrewFields());

    store.dispatch(recordsImported({ bags: [buildBagFields()], brews }));
    await waitUntilSynced(store);

    const sizes = listSyncRequests(api).map(body => [body.bags?.length, body.brews?.length]);
    expect(sizes.slice(1)).toEqual([
      [1, 199],
      [0, 51],
    ]);
  });

  test('a bag deletion is sent after the deletions of all its brews', async () => {
    const brews = Array.from({ length: 200 }, () => buildBrew());
    const { store, api, platform } = await startSyncedStore({ brews });
    platform.networkStatus.setOnline(false);
    brews.forEach(brew => store.dispatch(brewDeleted(brew.id)));
    store.dispatch(bagDeleted(buildBag().id));

    platform.networkStatus.setOnline(true);
    await waitUntilSynced(store);

    expect(listSyncRequests(api).map(body => body.deletedBagIds?.length)).toEqual([0, 0, 1]);
  });

  test('a record is sent again after a lost response', async () => {
    const { store, api } = await startSyncedStore({ bags: [buildBag()] });
    const brew = buildBrewFields();
    api.failNextRequest(SYNC_ROUTE, 'lostResponse');
    store.dispatch(brewAdded(brew));
    await waitForState(store, state => state.sync.error !== null);

    await store.dispatch(syncNow());

    expect(listPushedBrewIds(api)).toEqual([brew.id, brew.id]);
    expect(selectPendingCount(store.getState())).toBe(0);
  });

  test('a response that omits a pushed record fails the attempt instead of looping', async () => {
    const { store, api } = await startSyncedStore({ bags: [buildBag()] });
    api.setResponse(SYNC_ROUTE, api.logbook.sync({ cursor: 1 }));

    store.dispatch(brewAdded(buildBrewFields()));
    await waitForState(store, state => state.sync.error !== null);

    expect(listPushedBrewIds(api)).toHaveLength(1);
  });

  test('seven pending brews sync exactly once after a restart, an expiry and a sign-in', async () => {
    const { store: firstStore, api, platform } = await startSyncedStore({ bags: [buildBag()] });
    const brews = Array.from({ length: 7 }, () => buildBrewFields());
    platform.networkStatus.setOnline(false);
    brews.forEach(brew => firstStore.dispatch(brewAdded(brew)));
    const { store } = await createTestStore({ api, platform });
    api.failNextRequest(SYNC_ROUTE, UNAUTHENTICATED);
    platform.networkStatus.setOnline(true);
    await waitForState(store, state => selectSessionStatus(state) === 'signedOut');
    const saveBrew = jest.spyOn(api.logbook, 'saveBrew');

    await store.dispatch(startSession(api.account.createSession()));
    await store.dispatch(syncNow());

    const savedIds = saveBrew.mock.calls.map(([brew]) => brew.id);
    expect(savedIds.sort()).toEqual(brews.map(brew => brew.id).sort());
    expect(selectBrews(store.getState())).toHaveLength(7);
    expect(selectPendingCount(store.getState())).toBe(0);
  });
});

test('a shared brew is public on the device even if the next pull fails', async () => {
  const brew = buildBrew();
  const { store, api } = await startSyncedStore({ brews: [brew] });
  const post = buildPost({ type: 'experience', brew: buildPublicBrew({ id: brew.id }) });
  api.setResponse('POST /posts', post);
  api.failRequests(SYNC_ROUTE);

  await store.dispatch(
    generatedApi.endpoints.createPost.initiate({ newPost: { ...post, brewId: brew.id } }),
  );

  expect(selectBrewById(store.getState(), brew.id)).toMatchObject({
    visibility: 'public',
    updatedAt: brew.updatedAt,
  });
});

describe('Quick Log', () => {
  test('the brew is uploaded when the Undo period ends, and not by an earlier sync', async () => {
    const { store, api } = await startSyncedStore({ bags: [buildBag()] });
    const brew = buildBrewFields();
    store.dispatch(brewQuickLogged(brew));
    store.dispatch(bagUpdated({ id: brew.bagId, changes: { weightG: 250 } }));
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS - 1);
    await waitForState(store, state => !state.sync.isSyncing);
    expect(listPushedBrewIds(api)).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    await waitUntilSynced(store);

    expect(listPushedBrewIds(api)).toEqual([brew.id]);
  });

  test('an undone brew never reaches the server', async () => {
    const { store, api } = await startSyncedStore({ bags: [buildBag()] });
    const brew = buildBrewFields({ visibility: 'public' });
    store.dispatch(brewQuickLogged(brew));

    store.dispatch(brewDeleted(brew.id));
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);
    await waitUntilSynced(store);

    expect(listPushedBrewIds(api)).toEqual([]);
  });

  test('a restart during the Undo period keeps and uploads the brew', async () => {
    const device = await startSyncedStore({ bags: [buildBag()] });
    const brew = buildBrewFields();
    device.store.dispatch(brewQuickLogged(brew));

    const { api } = await startSyncedStore(device);

    expect(listPushedBrewIds(api)).toEqual([brew.id]);
  });

  test('syncNow sends a brew that is still in its Undo period', async () => {
    const { store, api } = await startSyncedStore({ bags: [buildBag()] });
    store.dispatch(brewQuickLogged(buildBrewFields()));

    await store.dispatch(syncNow());

    expect(api.logbook.brews.rows.size).toBe(1);
  });
});

describe('rejections', () => {
  async function startWithRejectedEdit() {
    const brew = buildBrew();
    const device = await startSyncedStore({ brews: [brew] });
    device.api.logbook.rejections.set(brew.id, DOSE_REJECTION);
    device.store.dispatch(brewUpdated({ id: brew.id, changes: { doseG: 900 } }));
    await device.store.dispatch(syncNow());
    return { ...device, id: brew.id };
  }

  test('a rejected edit keeps its values and is listed with the reason', async () => {
    const { store, id } = await startWithRejectedEdit();

    expect(selectBrewById(store.getState(), id)?.doseG).toBe(900);
    expect(selectRejectedRecords(store.getState())).toEqual([
      { id, kind: 'brew', title: 'Guji Highlands', reason: 'Check the dose.' },
    ]);
  });

  test('a rejected record is not resent and does not block the others', async () => {
    const { store, api, id } = await startWithRejectedEdit();
    const otherBrew = buildBrewFields();

    store.dispatch(brewAdded(otherBrew));
    await store.dispatch(syncNow());

    expect(listPushedBrewIds(api)).toEqual([id, otherBrew.id]);
  });

  test('an edit sends a rejected record again', async () => {
    const { store, api, id } = await startWithRejectedEdit();
    api.logbook.rejections.clear();

    store.dispatch(brewUpdated({ id, changes: { doseG: 19 } }));
    await waitUntilSynced(store);

    expect(api.logbook.brews.rows.get(id)?.doseG).toBe(19);
  });

  test('Retry sends a rejected record again', async () => {
    const { store, api } = await startWithRejectedEdit();
    api.logbook.rejections.clear();

    store.dispatch(retrySync());
    await waitUntilSynced(store);

    expect(selectRejectedRecords(store.getState())).toEqual([]);
  });

  test('a brew waits while its new bag is rejected', async () => {
    const { store, api } = await startSyncedStore();
    api.logbook.rejections.set(buildBag().id, { code: 'validation_failed', fields: [] });
    store.dispatch(bagAdded(buildBagFields()));
    await store.dispatch(syncNow());

    store.dispatch(brewAdded(buildBrewFields()));
    await store.dispatch(syncNow());

    expect(listPushedBrewIds(api)).toEqual([]);
  });
});

describe('restoring', () => {
  const brews = Array.from({ length: 499 }, () => buildBrew());

  test('a new phone pulls the whole logbook and reports its progress', async () => {
    const { store } = await createTestStore({ brews, isRestored: false });
    const progressValues = new Set<number>([0]);
    store.subscribe(() => progressValues.add(selectRestoreProgress(store.getState())));

    await waitForState(store, selectIsRestored);

    expect(selectBrews(store.getState())).toHaveLength(499);
    expect([...progressValues]).toEqual([0, 0.4, 0.8, 1]);
  });

  test('a restore that a restart interrupts continues from its cursor', async () => {
    const { store, api, platform } = await createTestStore({ brews, isRestored: false });
    await waitForState(store, state => selectRestoreProgress(state) > 0);

    const restarted = await startSyncedStore({ api, platform });

    expect(listSyncRequests(api).filter(body => body.cursor === 0)).toHaveLength(1);
    expect(selectBrews(restarted.store.getState())).toHaveLength(499);
  });
});
