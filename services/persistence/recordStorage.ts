import type { BagRecord, BrewRecord, Tombstone } from '../../domain/records';
import { isJsonObject } from '../../domain/values/json';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { readJson, writeJson } from './json';

const CHECKPOINT_KEY = 'checkpoint';

export type TableName = 'bags' | 'brews' | 'tombstones';

/** How much of the server's change log this device has pulled. */
export interface Checkpoint {
  cursor: number;
  /** True once a pull has reached the end of the change log. */
  isRestored: boolean;
}

export const INITIAL_CHECKPOINT: Checkpoint = { cursor: 0, isRestored: false };

export interface StoredRecords {
  bags: BagRecord[];
  brews: BrewRecord[];
  tombstones: Tombstone[];
  checkpoint: Checkpoint;
}

export interface TableChanges<Row> {
  written: Row[];
  removed: Row[];
}

// Only this module writes these values, so one field identifies each type. Validating every
// field of 10,000 records would dominate start-up.
function isBagRecord(value: unknown): value is BagRecord {
  return isJsonObject(value) && typeof value.beanName === 'string';
}

function isBrewRecord(value: unknown): value is BrewRecord {
  return isJsonObject(value) && typeof value.brewedAt === 'string';
}

function isTombstone(value: unknown): value is Tombstone {
  return isJsonObject(value) && typeof value.kind === 'string';
}

function isCheckpoint(value: unknown): value is Checkpoint {
  return isJsonObject(value) && typeof value.cursor === 'number';
}

/** Drops unreadable values and then resets the checkpoint, so that the next pull restores them. */
export function loadRecords(
  storage: KeyValueStorage,
  reportError: (error: Error) => void,
): StoredRecords {
  const records: StoredRecords = {
    bags: [],
    brews: [],
    tombstones: [],
    checkpoint: INITIAL_CHECKPOINT,
  };
  const unreadableKeys: string[] = [];
  for (const key of storage.listKeys()) {
    const value = readJson(storage, key);
    if (isBrewRecord(value)) {
      records.brews.push(value);
    } else if (isBagRecord(value)) {
      records.bags.push(value);
    } else if (isTombstone(value)) {
      records.tombstones.push(value);
    } else if (isCheckpoint(value)) {
      records.checkpoint = value;
    } else {
      unreadableKeys.push(key);
    }
  }
  if (unreadableKeys.length > 0) {
    reportError(new Error(`record storage holds ${unreadableKeys.length} unreadable values`));
    records.checkpoint = INITIAL_CHECKPOINT;
    saveCheckpoint(storage, INITIAL_CHECKPOINT);
    unreadableKeys.forEach(key => storage.removeKey(key));
  }
  return records;
}

/**
 * Each row has its own key, so the cost depends on the changes and not on the logbook's size.
 * Writes precede removals: a record is removed only after its tombstone is stored.
 */
export function saveTableChanges(
  storage: KeyValueStorage,
  changes: Record<TableName, TableChanges<{ id: string }>>,
): void {
  const tables = Object.entries(changes);
  for (const [tableName, { written }] of tables) {
    written.forEach(row => writeJson(storage, `${tableName}/${row.id}`, row));
  }
  for (const [tableName, { removed }] of tables) {
    removed.forEach(row => storage.removeKey(`${tableName}/${row.id}`));
  }
}

export function saveCheckpoint(storage: KeyValueStorage, checkpoint: Checkpoint): void {
  writeJson(storage, CHECKPOINT_KEY, checkpoint);
}
