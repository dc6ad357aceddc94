import type { EntityState } from '@reduxjs/toolkit';
import type { LogbookRecord } from '../../domain/records';
import type { PlatformServices } from '../../platform/platformServices';
import {
  saveCheckpoint,
  saveTableChanges,
  type TableChanges,
} from '../../services/persistence/recordStorage';
import { removeDrafts } from '../../services/persistence/userCleanup';
import { openUserStorage } from '../../services/persistence/userStorage';
import { listRecords, type RecordsState } from './state';

interface TableDifference<Row> extends TableChanges<Row> {
  /** The previous state of every row that was replaced or removed. */
  outdated: Row[];
}

function compareTables<Row extends { id: string }>(
  previous: EntityState<Row, string>,
  next: EntityState<Row, string>,
): TableDifference<Row> {
  if (previous === next) {
    return { written: [], removed: [], outdated: [] };
  }
  const writtenIds = next.ids.filter(id => previous.entities[id] !== next.entities[id]);
  const written = writtenIds.flatMap(id => next.entities[id] ?? []);
  const replaced = writtenIds.flatMap(id => previous.entities[id] ?? []);
  const removed = previous.ids
    .filter(id => !(id in next.entities))
    .flatMap(id => previous.entities[id] ?? []);
  return { written, removed, outdated: [...replaced, ...removed] };
}

function listPhotoFileNames(records: LogbookRecord[]): string[] {
  return records.flatMap(record => record.localPhoto?.fileName ?? []);
}

function deleteUnusedPhotos(
  { files, crashReporter }: PlatformServices,
  candidateFileNames: string[],
  state: RecordsState,
): void {
  if (candidateFileNames.length === 0) {
    return;
  }
  const usedFileNames = new Set(listPhotoFileNames(listRecords(state)));
  for (const fileName of candidateFileNames) {
    if (!usedFileNames.has(fileName)) {
      files.deletePhoto(fileName).catch(crashReporter.reportError);
    }
  }
}

/** Brings device storage from `saved` to `next`. Throws when a write fails. */
export function saveRecordChanges(
  platform: PlatformServices,
  userId: string,
  saved: RecordsState,
  next: RecordsState,
): void {
  const storage = openUserStorage(platform, userId, 'records');
  const bags = compareTables(saved.bags, next.bags);
  const brews = compareTables(saved.brews, next.brews);
  const tombstones = compareTables(saved.tombstones, next.tombstones);

  // The stored cursor never exceeds the stored records, even if the app is killed between writes.
  const isCursorReset = next.checkpoint.cursor < saved.checkpoint.cursor;
  if (isCursorReset) {
    saveCheckpoint(storage, next.checkpoint);
  }
  saveTableChanges(storage, { bags, brews, tombstones });
  if (!isCursorReset && next.checkpoint !== saved.checkpoint) {
    saveCheckpoint(storage, next.checkpoint);
  }

  deleteUnusedPhotos(platform, listPhotoFileNames([...bags.outdated, ...brews.outdated]), next);
  if (tombstones.written.length > 0) {
    // The key of a draft that belongs to a record ends with that record's id.
    removeDrafts(platform, userId, key =>
      tombstones.written.some(({ id }) => key.endsWith(id)),
    ).catch(platform.crashReporter.reportError);
  }
}
