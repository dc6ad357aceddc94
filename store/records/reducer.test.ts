import { buildBag, buildBagFields, buildBrew, buildBrewFields } from '../../dev/testing/builders';
import {
  isStillPublic,
  type BagRecord,
  type BrewFields,
  type BrewRecord,
} from '../../domain/records';
import type { Bag, Brew, SyncResponse } from '../../services/api/generated';
import {
  bagAdded,
  bagDeleted,
  bagUpdated,
  brewAdded,
  brewDeleted,
  brewUpdated,
  photoUploadFinished,
  syncResponseReceived,
  type SyncBatch,
} from './actions';
import { recordsReducer as reduce } from './reducer';
import { buildRecordsState, type RecordsState } from './state';
import { buildSyncRequest } from './wireFormat';

const BAG = buildBag();
const BREW = buildBrew({ version: 2 });

function buildState(overrides: Partial<BrewRecord> = {}) {
  const brew = buildBrew({ id: BREW.id, version: BREW.version, ...overrides });
  return buildRecordsState({
    bags: [BAG],
    brews: [brew],
    checkpoint: { cursor: 2, isRestored: true },
  });
}

function editBrew(state: RecordsState, changes: Partial<BrewFields>) {
  return reduce(state, brewUpdated({ id: BREW.id, changes }));
}

function getBrew(state: RecordsState) {
  const brew = state.brews.entities[BREW.id];
  if (brew === undefined) {
    throw new Error(`state has no brew ${BREW.id}`);
  }
  return brew;
}

function getBatch({ bags, brews, tombstones }: RecordsState): SyncBatch {
  const isLocal = (row: { syncState: string }) => row.syncState === 'local';
  return {
    bags: Object.values(bags.entities).filter(isLocal),
    brews: Object.values(brews.entities).filter(isLocal),
    tombstones: Object.values(tombstones.entities).filter(isLocal),
  };
}

function getBrewWrite(state: RecordsState) {
  return buildSyncRequest(0, getBatch(state)).brews?.[0];
}

function buildStoredBag(overrides: Partial<BagRecord> = {}): Bag {
  return { ...BAG, version: 9, ...overrides, coffeeId: 'coffee' };
}

function buildStoredBrew(overrides: Partial<Brew> = {}): Brew {
  return { ...BREW, coffeeId: 'coffee', version: 9, ...overrides };
}

/** `sentState` is the state when the request started. Without it the request pushed nothing. */
function receive(
  state: RecordsState,
  changes: Partial<SyncResponse>,
  sentState = buildRecordsState(),
) {
  const response: SyncResponse = {
    cursor: 9,
    hasMore: false,
    latestVersion: 9,
    bags: [],
    brews: [],
    deletedBagIds: [],
    deletedBrewIds: [],
    rejections: [],
    ...changes,
  };
  return reduce(state, syncResponseReceived({ batch: getBatch(sentState), response }));
}

describe('local changes', () => {
  test('an edit is sent with the version that it is based on', () => {
    const state = editBrew(buildState(), { rating: 4 });

    expect(getBrewWrite(state)).toMatchObject({ baseVersion: 2, rating: 4 });
  });

  test('updatedAt increases even when the clock is behind the record', () => {
    const state = editBrew(buildState({ updatedAt: '2999-01-01T00:00:00.000Z' }), { rating: 4 });

    expect(getBrew(state).updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  test('an edit of a deleted brew does not bring it back', () => {
    const state = editBrew(reduce(buildState(), brewDeleted(BREW.id)), { rating: 4 });

    expect(state.brews.ids).toEqual([]);
  });

  test('a bag that has brews is not deleted', () => {
    const state = buildState();

    expect(reduce(state, bagDeleted(BAG.id))).toBe(state);
  });

  test('correcting a rejected bag also queues its rejected brews', () => {
    const rejected = {
      syncState: 'local' as const,
      rejection: { code: 'validation_failed' as const, fields: [] },
    };
    const initialState = buildRecordsState({
      bags: [buildBag(rejected)],
      brews: [{ ...BREW, ...rejected }],
    });

    const state = reduce(initialState, bagUpdated({ id: BAG.id, changes: { weightG: 250 } }));

    expect(getBrew(state).rejection).toBeNull();
  });

  test('a brew moves in the list when its date changes', () => {
    const newerBrew = buildBrewFields({ brewedAt: '2026-04-01T08:00:00.000Z' });
    const initialState = reduce(buildState(), brewAdded(newerBrew));

    const state = editBrew(initialState, { brewedAt: '2026-05-01T08:00:00.000Z' });

    expect(initialState.brews.ids).toEqual([newerBrew.id, BREW.id]);
    expect(state.brews.ids).toEqual([BREW.id, newerBrew.id]);
  });

  test('attaching an uploaded photo leaves updatedAt unchanged', () => {
    const initialState = buildState({ localPhoto: { fileName: 'cup.jpg', mediaKey: null } });

    const state = reduce(
      initialState,
      photoUploadFinished({ fileName: 'cup.jpg', mediaKey: 'key' }),
    );

    expect(getBrewWrite(state)).toMatchObject({ photoKey: 'key', updatedAt: BREW.updatedAt });
  });
});

describe('visibility', () => {
  test('is sent for a new brew', () => {
    const state = reduce(buildRecordsState(), brewAdded(buildBrewFields()));

    expect(getBrewWrite(state)?.visibility).toBe('private');
  });

  test('is not sent for an edit that leaves it unchanged', () => {
    const state = editBrew(buildState({ visibility: 'public' }), {
      rating: 4,
      visibility: 'public',
    });

    expect(getBrewWrite(state)).toMatchObject({ rating: 4, visibility: undefined });
  });

  test('is still sent when another edit follows the change', () => {
    const state = editBrew(editBrew(buildState(), { visibility: 'public' }), { rating: 4 });

    expect(getBrewWrite(state)?.visibility).toBe('public');
  });

  test('is not sent again for an edit made while it was in flight', () => {
    const sentState = editBrew(buildState(), { visibility: 'public' });
    const brews = [buildStoredBrew({ visibility: 'public' })];

    const state = receive(editBrew(sentState, { rating: 4 }), { brews }, sentState);

    expect(getBrewWrite(state)).toMatchObject({ rating: 4, visibility: undefined });
  });

  test("follows another device's change while an edit of other fields is pending", () => {
    const initialState = editBrew(buildState({ visibility: 'public' }), { rating: 4 });

    const state = receive(initialState, { brews: [buildStoredBrew({ visibility: 'private' })] });

    expect(getBrew(state)).toMatchObject({ rating: 4, visibility: 'private' });
  });

  test('a brew made private is still public until the server acknowledges it', () => {
    const sentState = editBrew(buildState({ visibility: 'public' }), { visibility: 'private' });

    const state = receive(sentState, { brews: [buildStoredBrew()] }, sentState);

    expect(isStillPublic(getBrew(sentState))).toBe(true);
    expect(isStillPublic(getBrew(state))).toBe(false);
  });

  test('a deleted public brew is still public until the server acknowledges it', () => {
    const sentState = reduce(buildState({ visibility: 'public' }), brewDeleted(BREW.id));

    const state = receive(sentState, { deletedBrewIds: [BREW.id] }, sentState);

    expect(sentState.tombstones.entities[BREW.id]?.isStillPublic).toBe(true);
    expect(state.tombstones.entities[BREW.id]?.isStillPublic).toBe(false);
  });
});

describe('a response', () => {
  test('replaces a write that lost the conflict with the stored record', () => {
    const sentState = editBrew(buildState(), { notes: 'Mine' });

    const state = receive(sentState, { brews: [buildStoredBrew({ notes: 'Theirs' })] }, sentState);

    expect(getBrew(state)).toMatchObject({ notes: 'Theirs', version: 9, syncState: 'synced' });
  });

  test("keeps an edit made in flight and bases it on this device's own write", () => {
    const sentState = editBrew(buildState(), { notes: 'First' });
    const brews = [buildStoredBrew({ notes: 'First' })];

    const state = receive(editBrew(sentState, { notes: 'Second' }), { brews }, sentState);

    expect(getBrewWrite(state)).toMatchObject({ notes: 'Second', baseVersion: 9 });
  });

  test('keeps the base version of an edit made in flight when the sent write lost', () => {
    const sentState = editBrew(buildState(), { notes: 'First' });
    const brews = [buildStoredBrew({ notes: 'Theirs' })];

    const state = receive(editBrew(sentState, { notes: 'Second' }), { brews }, sentState);

    expect(getBrewWrite(state)).toMatchObject({ notes: 'Second', baseVersion: 2 });
  });

  test("with another device's write leaves a pending edit and its base version unchanged", () => {
    const initialState = editBrew(buildState(), { notes: 'Mine' });

    const state = receive(initialState, { brews: [buildStoredBrew({ notes: 'Theirs' })] });

    expect(getBrewWrite(state)).toMatchObject({ notes: 'Mine', baseVersion: 2 });
  });

  test('links a new bag to its coffee and keeps an edit made in flight', () => {
    const sentState = reduce(buildRecordsState(), bagAdded(buildBagFields()));
    const editedState = reduce(sentState, bagUpdated({ id: BAG.id, changes: { weightG: 250 } }));

    const state = receive(editedState, { bags: [buildStoredBag()] }, sentState);

    expect(getBatch(state).bags).toMatchObject([{ weightG: 250, coffeeId: 'coffee', version: 9 }]);
  });

  test('does not bring back a brew that was deleted in flight', () => {
    const sentState = editBrew(buildState(), { rating: 4 });

    const state = receive(
      reduce(sentState, brewDeleted(BREW.id)),
      { brews: [buildStoredBrew()] },
      sentState,
    );

    expect(state.brews.ids).toEqual([]);
    expect(getBatch(state).tombstones).toHaveLength(1);
  });

  test('does not reject a record that was corrected in flight', () => {
    const sentState = editBrew(buildState(), { doseG: 900 });
    const rejections = [{ id: BREW.id, code: 'validation_failed' as const, fields: [] }];

    const state = receive(editBrew(sentState, { doseG: 19 }), { rejections }, sentState);

    expect(getBrew(state)).toMatchObject({ doseG: 19, syncState: 'local', rejection: null });
  });

  test("removes an edited brew when the edit meets another device's deletion", () => {
    const sentState = editBrew(buildState(), { rating: 4 });

    const state = receive(sentState, { deletedBrewIds: [BREW.id] }, sentState);

    expect(state.brews.ids).toEqual([]);
    expect(state.tombstones.ids).toEqual([BREW.id]);
  });

  test('restores a bag whose deletion the server ignored', () => {
    const sentState = reduce(buildRecordsState({ bags: [BAG] }), bagDeleted(BAG.id));

    const state = receive(sentState, { bags: [buildStoredBag()] }, sentState);

    expect(state.bags.ids).toEqual([BAG.id]);
    expect(state.tombstones.ids).toEqual([]);
  });

  test('adds a brew that arrives a page before its bag', () => {
    const state = receive(buildRecordsState(), { brews: [buildStoredBrew()], hasMore: true });

    expect(state.brews.ids).toEqual([BREW.id]);
    expect(state.checkpoint).toEqual({ cursor: 9, isRestored: false });
  });

  test('normalizes timestamps, so that they sort as text', () => {
    const brews = [buildStoredBrew({ brewedAt: '2026-03-10T09:00:00+01:00' })];

    expect(getBrew(receive(buildState(), { brews })).brewedAt).toBe('2026-03-10T08:00:00.000Z');
  });

  test('keeps the identity of a record whose version is already known', () => {
    const initialState = buildState();

    const state = receive(initialState, { brews: [buildStoredBrew({ version: 2 })] });

    expect(getBrew(state)).toBe(getBrew(initialState));
  });

  test('from a server that was restored from a backup queues every record again', () => {
    const state = receive(buildState(), { cursor: 0, latestVersion: 0 });

    expect(getBatch(state).bags).toHaveLength(1);
    expect(getBrewWrite(state)).toMatchObject({ baseVersion: 0, visibility: 'private' });
  });
});
