import type { BagRecord, BrewRecord, LocalPhoto, LogbookRecord } from '../../domain/records';
import { getBagContent, getBrewContent } from './wireFormat';

/** The three states of one record when a sync response arrives. */
export interface RecordStates<Row> {
  /** The record on this device now. */
  local: Row | undefined;
  /** The record as this request carried it. Undefined if it was not sent or was rejected. */
  sent: Row | undefined;
  /** The record on the server after the request. */
  stored: Row;
}

export function hasUnsentChange<Row extends LogbookRecord>(
  local: Row,
  sent: Row | undefined,
): boolean {
  return local.syncState === 'local' && local !== sent;
}

/** A key that the server did not echo has expired or lost a conflict: upload the file again. */
function resolveLocalPhoto(photo: LocalPhoto | null, storedKey: string | null): LocalPhoto | null {
  if (photo === null || photo.mediaKey === null) {
    return photo;
  }
  return photo.mediaKey === storedKey ? null : { fileName: photo.fileName, mediaKey: null };
}

function adoptStoredRecord<Row extends LogbookRecord>(local: Row | undefined, stored: Row): Row {
  if (local === undefined) {
    return stored;
  }
  if (local.syncState === 'synced' && local.version === stored.version) {
    return local;
  }
  return { ...stored, localPhoto: resolveLocalPhoto(local.localPhoto, stored.photoKey) };
}

/**
 * An unsent change builds on the stored version only if that version is this device's own write.
 * After another device's write it keeps its base version, and the server resolves the conflict.
 */
function isOwnWrite<Row>(
  { sent, stored }: RecordStates<Row>,
  getContent: (row: Row) => object,
): boolean {
  return (
    sent !== undefined && JSON.stringify(getContent(sent)) === JSON.stringify(getContent(stored))
  );
}

export function mergeBag(states: RecordStates<BagRecord>): BagRecord {
  const { local, sent, stored } = states;
  if (local === undefined || !hasUnsentChange(local, sent)) {
    return adoptStoredRecord(local, stored);
  }
  return isOwnWrite(states, getBagContent)
    ? { ...local, version: stored.version, coffeeId: stored.coffeeId }
    : local;
}

export function mergeBrew(states: RecordStates<BrewRecord>): BrewRecord {
  const { local, sent, stored } = states;
  if (local === undefined || !hasUnsentChange(local, sent)) {
    return adoptStoredRecord(local, stored);
  }
  const isVisibilitySent =
    sent?.isVisibilityPending === true && sent.visibility === local.visibility;
  const isVisibilityPending = local.isVisibilityPending && !isVisibilitySent;
  return {
    ...local,
    version: isOwnWrite(states, getBrewContent) ? stored.version : local.version,
    visibility: isVisibilityPending ? local.visibility : stored.visibility,
    serverVisibility: stored.visibility,
    isVisibilityPending,
  };
}
