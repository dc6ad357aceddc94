import { createEntityAdapter, type EntityState } from '@reduxjs/toolkit';
import type { BagRecord, BrewRecord, LogbookRecord, Tombstone } from '../../domain/records';
import {
  INITIAL_CHECKPOINT,
  type Checkpoint,
  type StoredRecords,
} from '../../services/persistence/recordStorage';

export interface RecordsState {
  bags: EntityState<BagRecord, string>;
  brews: EntityState<BrewRecord, string>;
  tombstones: EntityState<Tombstone, string>;
  checkpoint: Checkpoint;
}

/** Newest first. The id breaks ties, so that every device shows the same order. */
function compareBrews(left: BrewRecord, right: BrewRecord): number {
  if (left.brewedAt === right.brewedAt) {
    return left.id < right.id ? 1 : -1;
  }
  return left.brewedAt < right.brewedAt ? 1 : -1;
}

export const bagAdapter = createEntityAdapter<BagRecord>();
export const brewAdapter = createEntityAdapter<BrewRecord>({ sortComparer: compareBrews });
export const tombstoneAdapter = createEntityAdapter<Tombstone>();

export function buildRecordsState({
  bags = [],
  brews = [],
  tombstones = [],
  checkpoint = INITIAL_CHECKPOINT,
}: Partial<StoredRecords> = {}): RecordsState {
  return {
    bags: bagAdapter.getInitialState({}, bags),
    brews: brewAdapter.getInitialState({}, brews),
    tombstones: tombstoneAdapter.getInitialState({}, tombstones),
    checkpoint,
  };
}

export function listRecords({ bags, brews }: RecordsState): LogbookRecord[] {
  return [...Object.values(bags.entities), ...Object.values(brews.entities)];
}
