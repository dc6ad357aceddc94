import { createReducer, current, isAnyOf } from '@reduxjs/toolkit';
import { getRejection, isPending, type BagRecord, type LogbookRecord } from '../../domain/records';
import { generatedApi } from '../../services/api/generated';
import { sessionStarted } from '../session/slice';
import {
  allRecordsDiscarded,
  bagAdded,
  bagDeleted,
  bagUpdated,
  brewAdded,
  brewDeleted,
  brewQuickLogged,
  brewUpdated,
  photoUploadFinished,
  recordsImported,
  rejectionsCleared,
  syncedRecordsDiscarded,
  syncResponseReceived,
} from './actions';
import { applySyncResponse } from './applySyncResponse';
import {
  applyUploadResult,
  clearRejections,
  createBagRecord,
  createBrewRecord,
  editBrew,
  editRecord,
} from './localChanges';
import {
  bagAdapter,
  brewAdapter,
  buildRecordsState,
  listRecords,
  tombstoneAdapter,
  type RecordsState,
} from './state';

/** Searches the plain state, because reading a record through the draft creates a proxy for it. */
function findDrafts(
  state: RecordsState,
  predicate: (record: LogbookRecord) => boolean,
): LogbookRecord[] {
  return listRecords(current(state))
    .filter(predicate)
    .flatMap(({ id }) => state.bags.entities[id] ?? state.brews.entities[id] ?? []);
}

/** The server also rejects the brews that it receives together with a rejected new bag. */
function clearBrewRejections(state: RecordsState, bag: BagRecord): void {
  if (bag.rejection !== null) {
    findDrafts(state, record => 'bagId' in record && record.bagId === bag.id).forEach(
      clearRejections,
    );
  }
}

function keepPendingRecords(state: RecordsState): RecordsState {
  const brews = Object.values(state.brews.entities).filter(isPending);
  const usedBagIds = new Set(brews.map(brew => brew.bagId));
  return buildRecordsState({
    bags: Object.values(state.bags.entities).filter(
      bag => isPending(bag) || usedBagIds.has(bag.id),
    ),
    brews,
    tombstones: Object.values(state.tombstones.entities).filter(
      tombstone => tombstone.syncState === 'local',
    ),
  });
}

export const recordsReducer = createReducer(buildRecordsState(), builder => {
  builder
    .addCase(sessionStarted, (_state, { payload }) => buildRecordsState(payload.records))
    .addCase(syncedRecordsDiscarded, state => keepPendingRecords(current(state)))
    .addCase(allRecordsDiscarded, () => buildRecordsState())
    .addCase(bagAdded, (state, { payload, meta }) => {
      bagAdapter.addOne(state.bags, createBagRecord(payload, meta.timeMs));
    })
    .addCase(bagUpdated, (state, { payload: { id, changes }, meta }) => {
      const bag = current(state).bags.entities[id];
      if (bag !== undefined) {
        bagAdapter.setOne(state.bags, editRecord(bag, changes, meta.timeMs));
        clearBrewRejections(state, bag);
      }
    })
    .addCase(bagDeleted, (state, { payload: id }) => {
      const hasBrews = Object.values(current(state).brews.entities).some(brew => brew.bagId === id);
      if (id in state.bags.entities && !hasBrews) {
        bagAdapter.removeOne(state.bags, id);
        tombstoneAdapter.setOne(state.tombstones, {
          id,
          kind: 'bag',
          syncState: 'local',
          isStillPublic: false,
        });
      }
    })
    .addCase(brewUpdated, (state, { payload: { id, changes }, meta }) => {
      const brew = current(state).brews.entities[id];
      if (brew !== undefined) {
        brewAdapter.setOne(state.brews, editBrew(brew, changes, meta.timeMs));
      }
    })
    .addCase(brewDeleted, (state, { payload: id }) => {
      const brew = current(state).brews.entities[id];
      if (brew !== undefined) {
        brewAdapter.removeOne(state.brews, id);
        tombstoneAdapter.setOne(state.tombstones, {
          id,
          kind: 'brew',
          syncState: 'local',
          isStillPublic: brew.serverVisibility === 'public',
        });
      }
    })
    .addCase(recordsImported, (state, { payload, meta }) => {
      const bags = payload.bags.map(bag => createBagRecord(bag, meta.timeMs));
      const brews = payload.brews.map(brew => createBrewRecord(brew, meta.timeMs));
      bagAdapter.addMany(state.bags, bags);
      tombstoneAdapter.removeMany(
        state.tombstones,
        bags.map(bag => bag.id),
      );
      brewAdapter.addMany(state.brews, brews);
    })
    .addCase(syncResponseReceived, (state, { payload }) => applySyncResponse(state, payload))
    .addCase(photoUploadFinished, (state, { payload: photo }) => {
      const records = findDrafts(state, record => record.localPhoto?.fileName === photo.fileName);
      records.forEach(record => applyUploadResult(record, photo));
    })
    .addCase(rejectionsCleared, state => {
      findDrafts(state, record => getRejection(record) !== null).forEach(clearRejections);
    })
    .addMatcher(isAnyOf(brewAdded, brewQuickLogged), (state, { payload, meta }) => {
      brewAdapter.addOne(state.brews, createBrewRecord(payload, meta.timeMs));
    })
    // The server made the brew public. Shown at once, because the next pull can fail.
    .addMatcher(generatedApi.endpoints.createPost.matchFulfilled, (state, { payload: post }) => {
      const brew = post.brew === null ? undefined : state.brews.entities[post.brew.id];
      if (brew !== undefined) {
        brew.visibility = 'public';
        brew.serverVisibility = 'public';
      }
    });
});
