import type { Bag, Brew, ErrorCode, FieldError, Visibility } from '../services/api/generated';

export type RecordKind = 'bag' | 'brew';

/** `local` means that the server has not acknowledged the latest change. */
type SyncState = 'local' | 'synced';

export interface Rejection {
  code: ErrorCode;
  fields: FieldError[];
}

/** A photo in persistent device storage, kept until the server echoes its key on the record. */
export interface LocalPhoto {
  fileName: string;
  /** Null until the file is uploaded. */
  mediaKey: string | null;
  /** Set when the server refused the file. */
  rejection?: Rejection;
}

export interface PhotoFields {
  /** The photo that the server holds. `localPhoto` replaces it once uploaded. */
  photoKey: string | null;
  localPhoto: LocalPhoto | null;
}

/** The fields that bags and brews share. Timestamps use the `toISOString` format. */
export interface LogbookRecord extends PhotoFields {
  id: string;
  /** The server version that this record is based on, or 0 before the first acknowledgement. */
  version: number;
  updatedAt: string;
  syncState: SyncState;
  /** Set when the server refused the latest change. An edit or a retry clears it. */
  rejection: Rejection | null;
}

type ServerManagedField = 'version' | 'updatedAt' | 'coffeeId';

export type BagFields = Omit<Bag, ServerManagedField> & PhotoFields;

export type BrewFields = Omit<Brew, ServerManagedField> & PhotoFields;

export interface BagRecord extends BagFields, LogbookRecord {
  /** Null until the server has linked the bag to a coffee. */
  coffeeId: string | null;
}

export interface BrewRecord extends BrewFields, LogbookRecord {
  /** The last visibility that the server reported, or null before the first acknowledgement. */
  serverVisibility: Visibility | null;
  /** True when the next write must carry `visibility`: the brew is new or the user changed it. */
  isVisibilityPending: boolean;
}

/** A deleted record. Kept after sync, so that an import does not bring the record back. */
export interface Tombstone {
  id: string;
  kind: RecordKind;
  syncState: SyncState;
  /** True until the server acknowledges the deletion of a public brew. */
  isStillPublic: boolean;
}

/** Returns the record fields for a photo that is not uploaded yet, or for no photo. */
export function buildPhotoFields(fileName: string | null): PhotoFields {
  return { photoKey: null, localPhoto: fileName === null ? null : { fileName, mediaKey: null } };
}

export function hasPhoto(record: PhotoFields): boolean {
  return record.photoKey !== null || record.localPhoto !== null;
}

/** Whether the record or its photo exists only on this device. */
export function isPending(record: LogbookRecord): boolean {
  return record.syncState === 'local' || record.localPhoto !== null;
}

/** Whether the user made the brew private and the server still has it as public. */
export function isStillPublic(brew: BrewRecord): boolean {
  return brew.visibility === 'private' && brew.serverVisibility === 'public';
}

/** Returns why the server refused the record or, failing that, its photo. */
export function getRejection(record: LogbookRecord): Rejection | null {
  return record.rejection ?? record.localPhoto?.rejection ?? null;
}
