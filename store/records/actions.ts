import { createAction } from '@reduxjs/toolkit';
import type {
  BagFields,
  BagRecord,
  BrewFields,
  BrewRecord,
  LocalPhoto,
  Tombstone,
} from '../../domain/records';
import type { SyncResponse } from '../../services/api/generated';

export const UNDO_TIMEOUT_MS = 5_000;

interface RecordUpdate<Fields> {
  id: string;
  /** Omit `visibility` and the photo fields unless the user changed them: sync also writes them. */
  changes: Partial<Omit<Fields, 'id'>>;
}

export interface NewRecords {
  bags: BagFields[];
  brews: BrewFields[];
}

/** The store's own objects, so that identity shows whether a record changed after it was sent. */
export interface SyncBatch {
  bags: BagRecord[];
  brews: BrewRecord[];
  tombstones: Tombstone[];
}

export interface SyncExchange {
  batch: SyncBatch;
  response: SyncResponse;
}

function addTimestamp<Payload>(payload: Payload): { payload: Payload; meta: { timeMs: number } } {
  return { payload, meta: { timeMs: Date.now() } };
}

export const bagAdded = createAction('records/bagAdded', addTimestamp<BagFields>);
export const bagUpdated = createAction('records/bagUpdated', addTimestamp<RecordUpdate<BagFields>>);
/** Ignored while the bag has brews. */
export const bagDeleted = createAction<string>('records/bagDeleted');

export const brewAdded = createAction('records/brewAdded', addTimestamp<BrewFields>);
/** Like `brewAdded`, but the upload waits for UNDO_TIMEOUT_MS. */
export const brewQuickLogged = createAction('records/brewQuickLogged', addTimestamp<BrewFields>);
export const brewUpdated = createAction(
  'records/brewUpdated',
  addTimestamp<RecordUpdate<BrewFields>>,
);
export const brewDeleted = createAction<string>('records/brewDeleted');

export const recordsImported = createAction('records/imported', addTimestamp<NewRecords>);

export const syncResponseReceived = createAction<SyncExchange>('records/syncResponseReceived');
/** The payload holds the new media key or the rejection. */
export const photoUploadFinished = createAction<LocalPhoto>('records/photoUploadFinished');
export const rejectionsCleared = createAction('records/rejectionsCleared');

export const syncedRecordsDiscarded = createAction('records/syncedRecordsDiscarded');
export const allRecordsDiscarded = createAction('records/allRecordsDiscarded');
