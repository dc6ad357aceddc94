import { buildBag, buildBrewFields } from '../../dev/testing/builders';
import {
  BAG,
  BREW,
  buildState,
  buildStoredBrew,
  editBrew,
  getBrew,
  getBrewWrite,
  receiveResponse,
} from '../../dev/testing/recordsState';
import { isStillPublic } from '../../domain/records';
import { bagDeleted, bagUpdated, brewAdded, brewDeleted, photoUploadFinished } from './actions';
import { recordsReducer } from './reducer';
import { buildRecordsState } from './state';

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
    const state = editBrew(recordsReducer(buildState(), brewDeleted(BREW.id)), { rating: 4 });

    expect(state.brews.ids).toEqual([]);
  });

  test('a bag that has brews is not deleted', () => {
    const state = buildState();

    expect(recordsReducer(state, bagDeleted(BAG.id))).toBe(state);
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

    const state = recordsReducer(
      initialState,
      bagUpdated({ id: BAG.id, changes: { weightG: 250 } }),
    );

    expect(getBrew(state).rejection).toBeNull();
  });

  test('a brew moves in the list when its date changes', () => {
    const newerBrew = buildBrewFields({ brewedAt: '2026-04-01T08:00:00.000Z' });
    const initialState = recordsReducer(buildState(), brewAdded(newerBrew));

    const state = editBrew(initialState, { brewedAt: '2026-05-01T08:00:00.000Z' });

    expect(initialState.brews.ids).toEqual([newerBrew.id, BREW.id]);
    expect(state.brews.ids).toEqual([BREW.id, newerBrew.id]);
  });

  test('attaching an uploaded photo leaves updatedAt unchanged', () => {
    const initialState = buildState({ localPhoto: { fileName: 'cup.jpg', mediaKey: null } });

    const state = recordsReducer(
      initialState,
      photoUploadFinished({ fileName: 'cup.jpg', mediaKey: 'key' }),
    );

    expect(getBrewWrite(state)).toMatchObject({ photoKey: 'key', updatedAt: BREW.updatedAt });
  });
});

describe('visibility', () => {
  test('is sent for a new brew', () => {
    const state = recordsReducer(buildRecordsState(), brewAdded(buildBrewFields()));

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

    const state = receiveResponse(editBrew(sentState, { rating: 4 }), { brews }, sentState);

    expect(getBrewWrite(state)).toMatchObject({ rating: 4, visibility: undefined });
  });

  test("follows another device's change while an edit of other fields is pending", () => {
    const initialState = editBrew(buildState({ visibility: 'public' }), { rating: 4 });

    const state = receiveResponse(initialState, {
      brews: [buildStoredBrew({ visibility: 'private' })],
    });

    expect(getBrew(state)).toMatchObject({ rating: 4, visibility: 'private' });
  });

  test('a brew made private is still public until the server acknowledges it', () => {
    const sentState = editBrew(buildState({ visibility: 'public' }), { visibility: 'private' });

    const state = receiveResponse(sentState, { brews: [buildStoredBrew()] }, sentState);

    expect(isStillPublic(getBrew(sentState))).toBe(true);
    expect(isStillPublic(getBrew(state))).toBe(false);
  });

  test('a deleted public brew is still public until the server acknowledges it', () => {
    const sentState = recordsReducer(buildState({ visibility: 'public' }), brewDeleted(BREW.id));

    const state = receiveResponse(sentState, { deletedBrewIds: [BREW.id] }, sentState);

    expect(sentState.tombstones.entities[BREW.id]?.isStillPublic).toBe(true);
    expect(state.tombstones.entities[BREW.id]?.isStillPublic).toBe(false);
  });
});
