import { buildBagFields } from '../../dev/testing/builders';
import {
  BAG,
  BREW,
  buildState,
  buildStoredBag,
  buildStoredBrew,
  editBrew,
  getBatch,
  getBrew,
  getBrewWrite,
  receiveResponse,
} from '../../dev/testing/recordsState';
import { bagAdded, bagDeleted, bagUpdated, brewDeleted } from './actions';
import { recordsReducer } from './reducer';
import { buildRecordsState } from './state';

describe('a response', () => {
  test('replaces a write that lost the conflict with the stored record', () => {
    const sentState = editBrew(buildState(), { notes: 'Mine' });

    const state = receiveResponse(
      sentState,
      { brews: [buildStoredBrew({ notes: 'Theirs' })] },
      sentState,
    );

    expect(getBrew(state)).toMatchObject({ notes: 'Theirs', version: 9, syncState: 'synced' });
  });

  test("keeps an edit made in flight and bases it on this device's own write", () => {
    const sentState = editBrew(buildState(), { notes: 'First' });
    const brews = [buildStoredBrew({ notes: 'First' })];

    const state = receiveResponse(editBrew(sentState, { notes: 'Second' }), { brews }, sentState);

    expect(getBrewWrite(state)).toMatchObject({ notes: 'Second', baseVersion: 9 });
  });

  test('keeps the base version of an edit made in flight when the sent write lost', () => {
    const sentState = editBrew(buildState(), { notes: 'First' });
    const brews = [buildStoredBrew({ notes: 'Theirs' })];

    const state = receiveResponse(editBrew(sentState, { notes: 'Second' }), { brews }, sentState);

    expect(getBrewWrite(state)).toMatchObject({ notes: 'Second', baseVersion: 2 });
  });

  test("with another device's write leaves a pending edit and its base version unchanged", () => {
    const initialState = editBrew(buildState(), { notes: 'Mine' });

    const state = receiveResponse(initialState, { brews: [buildStoredBrew({ notes: 'Theirs' })] });

    expect(getBrewWrite(state)).toMatchObject({ notes: 'Mine', baseVersion: 2 });
  });

  test("with another device's write leaves the base version of an edited bag unchanged", () => {
    const initialState = recordsReducer(
      buildState(),
      bagUpdated({ id: BAG.id, changes: { weightG: 250 } }),
    );

    const state = receiveResponse(initialState, { bags: [buildStoredBag({ weightG: 500 })] });

    expect(getBatch(state).bags).toMatchObject([{ weightG: 250, version: BAG.version }]);
  });

  test('links a new bag to its coffee and keeps an edit made in flight', () => {
    const sentState = recordsReducer(buildRecordsState(), bagAdded(buildBagFields()));
    const editedState = recordsReducer(
      sentState,
      bagUpdated({ id: BAG.id, changes: { weightG: 250 } }),
    );

    const state = receiveResponse(editedState, { bags: [buildStoredBag()] }, sentState);

    expect(getBatch(state).bags).toMatchObject([{ weightG: 250, coffeeId: 'coffee', version: 9 }]);
  });

  test('does not bring back a brew that was deleted in flight', () => {
    const sentState = editBrew(buildState(), { rating: 4 });

    const state = receiveResponse(
      recordsReducer(sentState, brewDeleted(BREW.id)),
      { brews: [buildStoredBrew()] },
      sentState,
    );

    expect(state.brews.ids).toEqual([]);
    expect(getBatch(state).tombstones).toHaveLength(1);
  });

  test('does not bring back a bag that was deleted in flight', () => {
    const initialState = recordsReducer(buildRecordsState({ bags: [BAG] }), bagDeleted(BAG.id));

    const state = receiveResponse(initialState, { bags: [buildStoredBag()] });

    expect(state.bags.ids).toEqual([]);
  });

  test('does not reject a record that was corrected in flight', () => {
    const sentState = editBrew(buildState(), { doseG: 900 });
    const rejections = [{ id: BREW.id, code: 'validation_failed' as const, fields: [] }];

    const state = receiveResponse(editBrew(sentState, { doseG: 19 }), { rejections }, sentState);

    expect(getBrew(state)).toMatchObject({ doseG: 19, syncState: 'local', rejection: null });
  });

  test("removes an edited brew when the edit meets another device's deletion", () => {
    const sentState = editBrew(buildState(), { rating: 4 });

    const state = receiveResponse(sentState, { deletedBrewIds: [BREW.id] }, sentState);

    expect(state.brews.ids).toEqual([]);
    expect(state.tombstones.ids).toEqual([BREW.id]);
  });

  test('restores a bag whose deletion the server ignored', () => {
    const sentState = recordsReducer(buildRecordsState({ bags: [BAG] }), bagDeleted(BAG.id));

    const state = receiveResponse(sentState, { bags: [buildStoredBag()] }, sentState);

    expect(state.bags.ids).toEqual([BAG.id]);
    expect(state.tombstones.ids).toEqual([]);
  });

  test('adds a brew that arrives a page before its bag', () => {
    const state = receiveResponse(buildRecordsState(), {
      brews: [buildStoredBrew()],
      hasMore: true,
    });

    expect(state.brews.ids).toEqual([BREW.id]);
    expect(state.checkpoint).toEqual({ cursor: 9, isRestored: false });
  });

  test('normalizes timestamps, so that they sort as text', () => {
    const brews = [buildStoredBrew({ brewedAt: '2026-03-10T09:00:00+01:00' })];

    expect(getBrew(receiveResponse(buildState(), { brews })).brewedAt).toBe(
      '2026-03-10T08:00:00.000Z',
    );
  });

  test('keeps the identity of a record whose version is already known', () => {
    const initialState = buildState();

    const state = receiveResponse(initialState, { brews: [buildStoredBrew({ version: 2 })] });

    expect(getBrew(state)).toBe(getBrew(initialState));
  });

  test('from a server that was restored from a backup queues every record again', () => {
    const state = receiveResponse(buildState(), { cursor: 0, latestVersion: 0 });

    expect(getBatch(state).bags).toHaveLength(1);
    expect(getBrewWrite(state)).toMatchObject({ baseVersion: 0, visibility: 'private' });
  });
});
