import type { BagRecord, BrewRecord, LogbookRecord } from '../../domain/records';
import type { User } from '../../services/api/generated';
import { saveCheckpoint, saveTableChanges } from '../../services/persistence/recordStorage';
import { saveSession } from '../../services/persistence/sessionStorage';
import { openUserStorage } from '../../services/persistence/userStorage';
import { createStore, type DisposableStore } from '../../store/createStore';
import { connectApi } from '../api/connectApi';
import { createTestApi, type TestApi } from '../api/createTestApi';
import { buildBag, buildUser } from './builders';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { FakeWebSocket } from './FakeWebSocket';
import { waitForState } from './waitForState';

export interface TestStoreOptions {
  /** Defaults to `[buildBag()]` when there are brews. */
  bags?: BagRecord[];
  brews?: BrewRecord[];
  /** Null starts signed out. */
  user?: Partial<User> | null;
  /** False puts the records on the server only, as for a new phone. */
  isRestored?: boolean;
  api?: TestApi;
  platform?: TestPlatform;
}

export interface TestDevice {
  store: DisposableStore;
  platform: TestPlatform;
  api: TestApi;
}

const storeByPlatform = new Map<TestPlatform, DisposableStore>();

afterEach(() => {
  storeByPlatform.forEach(store => store.dispose());
  storeByPlatform.clear();
});

function isSynced(record: LogbookRecord): boolean {
  return record.syncState === 'synced';
}

async function seedAccount(
  api: TestApi,
  platform: TestPlatform,
  {
    brews = [],
    bags = brews.length > 0 ? [buildBag()] : [],
    user,
    isRestored = true,
  }: TestStoreOptions,
): Promise<void> {
  bags.filter(isSynced).forEach(bag => api.logbook.saveBag(bag));
  brews.filter(isSynced).forEach(brew => api.logbook.saveBrew(brew));
  if (user === null) {
    return;
  }
  api.account.user = buildUser({ ...api.account.user, ...user });
  const { token } = api.account.createSession();
  await saveSession(platform, { token, account: { user: api.account.user, needsPassword: false } });
  if (isRestored) {
    const storage = openUserStorage(platform, api.account.user.id, 'records');
    saveTableChanges(storage, {
      bags: { written: bags, removed: [] },
      brews: { written: brews, removed: [] },
      tombstones: { written: [], removed: [] },
    });
    saveCheckpoint(storage, { cursor: [...bags, ...brews].filter(isSynced).length, isRestored });
  }
}

/**
 * Starts a real store on a simulated phone and resolves once its session is restored. With the
 * `platform` of an earlier store it restarts that phone, and seeds nothing.
 */
export async function createTestStore(options: TestStoreOptions = {}): Promise<TestDevice> {
  const { api = createTestApi(), platform = createTestPlatform() } = options;
  const previousStore = storeByPlatform.get(platform);
  if (previousStore === undefined) {
    await seedAccount(api, platform, options);
  }
  previousStore?.dispose();
  connectApi(api, platform);
  FakeWebSocket.installGlobal();

  const store = createStore(platform);
  storeByPlatform.set(platform, store);
  await waitForState(store, state => !state.session.isRestoring);
  return { store, platform, api };
}
