import type {
  BagFields,
  BagRecord,
  BrewFields,
  BrewRecord,
  LocalPhoto,
  LogbookRecord,
} from '../../domain/records';

type SyncFields = Pick<LogbookRecord, 'version' | 'updatedAt' | 'syncState' | 'rejection'>;

function buildSyncFields(version: number, timeMs: number): SyncFields {
  return {
    version,
    updatedAt: new Date(timeMs).toISOString(),
    syncState: 'local',
    rejection: null,
  };
}

export function createBagRecord(fields: BagFields, timeMs: number): BagRecord {
  return { ...fields, ...buildSyncFields(0, timeMs), coffeeId: null };
}

export function createBrewRecord(fields: BrewFields, timeMs: number): BrewRecord {
  return {
    ...fields,
    ...buildSyncFields(0, timeMs),
    serverVisibility: null,
    isVisibilityPending: true,
  };
}

/** `updatedAt` always increases: with a slow clock, an edit would lose to the value it replaces. */
export function editRecord<Row extends LogbookRecord>(
  record: Row,
  changes: Partial<NoInfer<Row>>,
  timeMs: number,
): Row {
  const updatedAtMs = Math.max(timeMs, Date.parse(record.updatedAt) + 1);
  return { ...record, ...changes, ...buildSyncFields(record.version, updatedAtMs) };
}

export function editBrew(
  brew: BrewRecord,
  changes: Partial<BrewFields>,
  timeMs: number,
): BrewRecord {
  const edited = editRecord(brew, changes, timeMs);
  return {
    ...edited,
    isVisibilityPending: brew.isVisibilityPending || edited.visibility !== brew.visibility,
  };
}

/** Leaves `updatedAt` unchanged, so that a late upload cannot win over another device's edit. */
export function applyUploadResult(record: LogbookRecord, localPhoto: LocalPhoto): void {
  record.localPhoto = localPhoto;
  if (localPhoto.mediaKey !== null) {
    record.syncState = 'local';
  }
}

export function clearRejections(record: LogbookRecord): void {
  record.rejection = null;
  delete record.localPhoto?.rejection;
}
