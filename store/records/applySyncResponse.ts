import { current } from '@reduxjs/toolkit';
import type { LogbookRecord, RecordKind, Tombstone } from '../../domain/records';
import type { SyncRejection } from '../../services/api/generated';
import type { SyncExchange } from './actions';
import { hasUnsentChange, mergeBag, mergeBrew, type RecordStates } from './mergeRecord';
import { bagAdapter, brewAdapter, listRecords, tombstoneAdapter, type RecordsState } from './state';
import { parseBag, parseBrew } from './wireFormat';

/** The part of a sync request and its response that concerns one kind of record. */
interface TableExchange<Row> {
  localById: Record<string, Row>;
  sent: Row[];
  stored: Row[];
  deletedIds: string[];
  rejections: SyncRejection[];
  merge: (states: RecordStates<Row>) => Row;
}

interface TableUpdate<Row> {
  rows: Row[];
  deletedIds: string[];
}

function computeTableUpdate<Row extends LogbookRecord>({
  localById,
  sent,
  stored,
  deletedIds,
  rejections,
  merge,
}: TableExchange<Row>): TableUpdate<Row> {
  const rejectionById = new Map(rejections.map(({ id, ...rejection }) => [id, rejection]));
  const acceptedById = new Map(
    sent.filter(row => !rejectionById.has(row.id)).map(row => [row.id, row]),
  );
  const rowById = new Map(
    stored.map(row => [
      row.id,
      merge({ local: localById[row.id], sent: acceptedById.get(row.id), stored: row }),
    ]),
  );
  for (const row of sent) {
    const rejection = rejectionById.get(row.id);
    // A rejection does not apply to a record that was edited during the request.
    if (rejection !== undefined && localById[row.id] === row) {
      rowById.set(row.id, { ...(rowById.get(row.id) ?? row), rejection });
    }
  }
  return {
    rows: [...rowById.values()],
    // A record with an unsent change stays: the response to that change repeats the tombstone.
    deletedIds: deletedIds.filter(id => {
      const local = localById[id];
      return local === undefined || !hasUnsentChange(local, acceptedById.get(id));
    }),
  };
}

function buildSyncedTombstone(id: string, kind: RecordKind): Tombstone {
  return { id, kind, syncState: 'synced', isStillPublic: false };
}

/** Sends everything again as a new write, so that `updatedAt` decides against the server's copy. */
function requeueSyncedRecords(state: RecordsState): void {
  for (const record of listRecords(state).filter(({ syncState }) => syncState === 'synced')) {
    record.syncState = 'local';
    record.version = 0;
  }
  for (const brew of Object.values(state.brews.entities)) {
    // Without it, a brew that the server lost would take the user's default visibility.
    brew.isVisibilityPending = true;
  }
  for (const tombstone of Object.values(state.tombstones.entities)) {
    tombstone.syncState = 'local';
  }
}

/** Mutates the Immer draft `state`. */
export function applySyncResponse(state: RecordsState, { batch, response }: SyncExchange): void {
  // The cursor moves back only after the server was restored from a backup and lost writes.
  if (response.cursor < state.checkpoint.cursor) {
    requeueSyncedRecords(state);
  }
  const local = current(state);
  const sentDeletionIds = new Set(batch.tombstones.map(tombstone => tombstone.id));
  const hasUnsentDeletion = (id: string): boolean =>
    local.tombstones.entities[id]?.syncState === 'local' && !sentDeletionIds.has(id);

  const bags = computeTableUpdate({
    localById: local.bags.entities,
    sent: batch.bags,
    stored: response.bags.filter(bag => !hasUnsentDeletion(bag.id)).map(parseBag),
    deletedIds: response.deletedBagIds,
    rejections: response.rejections,
    merge: mergeBag,
  });
  const brews = computeTableUpdate({
    localById: local.brews.entities,
    sent: batch.brews,
    stored: response.brews.filter(brew => !hasUnsentDeletion(brew.id)).map(parseBrew),
    deletedIds: response.deletedBrewIds,
    rejections: response.rejections,
    merge: mergeBrew,
  });

  bagAdapter.setMany(state.bags, bags.rows);
  bagAdapter.removeMany(state.bags, bags.deletedIds);
  brewAdapter.setMany(state.brews, brews.rows);
  brewAdapter.removeMany(state.brews, brews.deletedIds);
  tombstoneAdapter.setMany(state.tombstones, [
    ...batch.tombstones.map(({ id, kind }) => buildSyncedTombstone(id, kind)),
    ...bags.deletedIds.map(id => buildSyncedTombstone(id, 'bag')),
    ...brews.deletedIds.map(id => buildSyncedTombstone(id, 'brew')),
  ]);
  // The server keeps or restores a deleted bag when another device has a brew of it.
  tombstoneAdapter.removeMany(
    state.tombstones,
    bags.rows.map(bag => bag.id),
  );
  state.checkpoint.cursor = response.cursor;
  state.checkpoint.isRestored ||= !response.hasMore;
}
