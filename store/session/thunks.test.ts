import { UNAUTHENTICATED } from '../../dev/api/inMemoryApi';
import { buildBrew, buildBrewFields, buildUser } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { createTestStore, type TestDevice } from '../../dev/testing/createTestStore';
import { listPushedBrewIds, startSyncedStore, SYNC_ROUTE } from '../../dev/testing/syncTesting';
import { waitForState } from '../../dev/testing/waitForState';
import { tokenRejected } from '../../services/api/apiContext';
import { generatedApi } from '../../services/api/generated';
import { openUserStorage } from '../../services/persistence/userStorage';
import { shareExport } from '../export/thunks';
import { brewAdded, brewDeleted } from '../records/actions';
import { selectBags, selectBrews } from '../records/selectors';
import { syncRequested } from '../sync/slice';
import { syncNow } from '../sync/thunks';
import { selectIsSessionExpired, selectSessionStatus, selectUser } from './selectors';
import { deleteAccount, expireSession, signOut, startSession } from './thunks';

const { setPassword, updateMe } = generatedApi.endpoints;
const USER = buildUser();
const OTHER_USER = buildUser({ id: '00000000-0000-4000-8000-0000000000a2', handle: 'sam' });

function getStatus({ store }: TestDevice) {
  return selectSessionStatus(store.getState());
}

function signIn({ store, api }: TestDevice, user = USER) {
  api.account.user = user;
  return store.dispatch(startSession(api.account.createSession()));
}

function listStoredKeys({ platform }: TestDevice, area: 'records' | 'drafts' | 'cache') {
  return openUserStorage(platform, USER.id, area).listKeys();
}

/** An offline device with a synced brew, a cached value, and a pending brew and draft with photos. */
async function startDeviceWithData() {
  const device = await startSyncedStore({ brews: [buildBrew({ notes: 'Synced' })] });
  const { store, platform } = device;
  platform.networkStatus.setOnline(false);
  const localPhoto = {
    fileName: await platform.files.persistPhoto('file:///cup.jpg'),
    mediaKey: null,
  };
  store.dispatch(brewAdded(buildBrewFields({ notes: 'Pending', localPhoto })));
  const draft = { photo: { fileName: await platform.files.persistPhoto('file:///draft.jpg') } };
  openUserStorage(platform, USER.id, 'drafts').setString('draft', JSON.stringify(draft));
  openUserStorage(platform, USER.id, 'cache').setString('cached', '{}');
  return device;
}

describe('start-up', () => {
  test('restores the session and the logbook without a connection', async () => {
    const platform = createTestPlatform({ isOnline: false });

    const device = await createTestStore({ platform, brews: [buildBrew()] });

    expect(getStatus(device)).toBe('signedIn');
    expect(selectBrews(device.store.getState())).toHaveLength(1);
  });

  test('clears a token that the keychain kept from a previous installation', async () => {
    const platform = createTestPlatform();
    await platform.tokenStore.saveToken('stale-token');

    const device = await createTestStore({ platform, user: null });

    expect(getStatus(device)).toBe('signedOut');
    expect(await platform.tokenStore.loadToken()).toBeNull();
  });

  test('opens Sign in when the keychain fails', async () => {
    const platform = createTestPlatform();
    jest.spyOn(platform.tokenStore, 'loadToken').mockRejectedValue(new Error('keystore is locked'));

    expect(getStatus(await createTestStore({ platform }))).toBe('signedOut');
  });

  test('uses the profile as it was last changed', async () => {
    const device = await startSyncedStore();
    await device.store.dispatch(updateMe.initiate({ userUpdate: { defaultVisibility: 'public' } }));
    device.platform.networkStatus.setOnline(false);

    const { store } = await createTestStore(device);

    expect(selectUser(store.getState())?.defaultVisibility).toBe('public');
  });
});

describe('sign-in', () => {
  test('needs a profile while the user has no handle', async () => {
    const device = await createTestStore({ user: null });

    await signIn(device, buildUser({ handle: null }));

    expect(getStatus(device)).toBe('needsProfile');
  });

  test('needs a password after the server cleared it, until one is set', async () => {
    const device = await createTestStore({ user: null });
    const { store, api } = device;

    await store.dispatch(startSession({ ...api.account.createSession(), passwordCleared: true }));
    expect(getStatus(device)).toBe('needsPassword');
    await store.dispatch(setPassword.initiate({ passwordUpdate: { newPassword: 'new password' } }));
    expect(getStatus(device)).toBe('signedIn');
  });

  test("as another user neither shows nor sends the previous user's records", async () => {
    const device = await startDeviceWithData();
    await device.store.dispatch(expireSession());

    await signIn(device, OTHER_USER);
    expect(selectBrews(device.store.getState())).toEqual([]);
    device.platform.networkStatus.setOnline(true);
    await device.store.dispatch(syncNow());
    expect(listPushedBrewIds(device.api)).toEqual([]);
  });

  test("as another user ignores a late response to the previous user's sync", async () => {
    const device = await startSyncedStore();
    const { store, api } = device;
    const emptyResponse = api.logbook.sync({ cursor: 0 });
    api.logbook.saveBrew(buildBrew());
    api.setHandler(SYNC_ROUTE, ({ token }) =>
      token === 'token-1' ? api.logbook.sync({ cursor: 0 }) : emptyResponse,
    );
    const releaseResponses = api.holdResponses(SYNC_ROUTE);
    store.dispatch(syncRequested());
    await store.dispatch(signOut());
    await signIn(device, OTHER_USER);

    releaseResponses();
    await store.dispatch(syncNow());

    expect(selectBrews(store.getState())).toEqual([]);
  });
});

test('the user is refreshed on a return to the foreground', async () => {
  const { store, api, platform } = await startSyncedStore();
  await Promise.all(store.dispatch(generatedApi.util.getRunningQueriesThunk()));
  api.account.user = buildUser({ role: 'curator' });

  platform.appLifecycle.setForeground(false);
  platform.appLifecycle.setForeground(true);
  await waitForState(store, state => selectUser(state)?.role !== 'user');

  expect(selectUser(store.getState())?.role).toBe('curator');
});

describe('a 401', () => {
  test('ends the session and keeps records, photos, drafts and caches', async () => {
    const device = await startDeviceWithData();
    const recordKeys = listStoredKeys(device, 'records');
    device.api.failRequests(SYNC_ROUTE, UNAUTHENTICATED);

    device.platform.networkStatus.setOnline(true);
    await waitForState(device.store, selectIsSessionExpired);

    expect(getStatus(device)).toBe('signedOut');
    expect(listStoredKeys(device, 'records')).toEqual(recordKeys);
    expect(listStoredKeys(device, 'drafts')).toContain('draft');
    expect(listStoredKeys(device, 'cache')).toContain('cached');
    expect(device.platform.files.photoFileNames.size).toBe(2);
  });

  test("for an earlier session's token is ignored", async () => {
    const device = await startSyncedStore();

    device.store.dispatch(tokenRejected('earlier-token'));

    expect(getStatus(device)).toBe('signedIn');
  });
});

describe('sign-out', () => {
  test('revokes the session and forgets its token', async () => {
    const { store, api, platform } = await startSyncedStore();

    await store.dispatch(signOut());

    expect(api.listRequests('POST /auth/signout')).toMatchObject([{ token: 'token-1' }]);
    expect(await platform.tokenStore.loadToken()).toBeNull();
  });

  test('keeps only the pending brews, with their bags and photos', async () => {
    const device = await startDeviceWithData();

    await device.store.dispatch(signOut());

    await signIn(device);
    expect(selectBrews(device.store.getState())).toMatchObject([{ notes: 'Pending' }]);
    expect(selectBags(device.store.getState())).toHaveLength(1);
    expect(device.platform.files.photoFileNames.size).toBe(2);
  });

  test('is followed by a full restore at the next sign-in', async () => {
    const device = await startDeviceWithData();
    await device.store.dispatch(signOut());
    device.platform.networkStatus.setOnline(true);

    await signIn(device);
    await device.store.dispatch(syncNow());

    expect(selectBrews(device.store.getState())).toHaveLength(2);
  });

  test('keeps a pending deletion for the next sign-in', async () => {
    const brew = buildBrew({ visibility: 'public' });
    const device = await startSyncedStore({ brews: [brew] });
    device.platform.networkStatus.setOnline(false);
    device.store.dispatch(brewDeleted(brew.id));
    await device.store.dispatch(signOut());
    device.platform.networkStatus.setOnline(true);

    await signIn(device);
    await device.store.dispatch(syncNow());

    expect(device.api.logbook.brews.rows.size).toBe(0);
  });

  test('deletes an exported file', async () => {
    const { store, api, platform } = await startSyncedStore();
    api.setResponse('GET /export', {});
    await store.dispatch(shareExport());

    await store.dispatch(signOut());

    expect(platform.files.contentByUri.size).toBe(0);
  });

  test('clears the caches and keeps the drafts', async () => {
    const device = await startDeviceWithData();

    await device.store.dispatch(signOut());

    expect(listStoredKeys(device, 'cache')).toEqual([]);
    expect(device.platform.imageCache.clear).toHaveBeenCalled();
    expect(listStoredKeys(device, 'drafts')).toEqual(['draft']);
  });
});

describe('account deletion', () => {
  test('leaves nothing of the user on the device', async () => {
    const device = await startDeviceWithData();
    device.api.failRequests(SYNC_ROUTE);
    device.platform.networkStatus.setOnline(true);

    await device.store.dispatch(deleteAccount());

    const areas = ['records', 'drafts', 'cache'] as const;
    expect(areas.flatMap(area => listStoredKeys(device, area))).toEqual([]);
    expect(device.platform.files.photoFileNames.size).toBe(0);
    expect(await device.platform.tokenStore.loadToken()).toBeNull();
  });

  test('completes when the token is rejected before the response arrives', async () => {
    const device = await startSyncedStore({ brews: [buildBrew()] });
    device.api.setHandler('DELETE /me', () => void device.store.dispatch(tokenRejected('token-1')));

    await device.store.dispatch(deleteAccount());

    expect(listStoredKeys(device, 'records')).toEqual([]);
    expect(selectIsSessionExpired(device.store.getState())).toBe(false);
  });

  test('changes nothing when the server fails', async () => {
    const device = await startSyncedStore({ brews: [buildBrew()] });
    device.api.failRequests('DELETE /me');

    await expect(device.store.dispatch(deleteAccount())).rejects.toMatchObject({
      code: 'internal_error',
    });

    expect(getStatus(device)).toBe('signedIn');
    expect(selectBrews(device.store.getState())).toHaveLength(1);
  });
});
