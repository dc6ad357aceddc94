import type { BagRecord, BrewRecord, LogbookRecord, RecordKind } from '../../domain/records';
import type { Bag, BagWrite, Brew, BrewWrite, SyncRequest } from '../../services/api/generated';
import type { SyncBatch } from './actions';

type WriteEnvelope = Pick<BagWrite & BrewWrite, 'id' | 'baseVersion' | 'updatedAt' | 'photoKey'>;

const SYNCED_FIELDS = { syncState: 'synced', rejection: null, localPhoto: null } as const;

/** The server omits trailing zeros and can use an offset, so its timestamps do not sort as text. */
function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

export function parseBag(bag: Bag): BagRecord {
  return {
    ...bag,
    ...SYNCED_FIELDS,
    updatedAt: normalizeTimestamp(bag.updatedAt),
    finishedAt: bag.finishedAt === null ? null : normalizeTimestamp(bag.finishedAt),
  };
}

/** Drops `coffeeId`, which the device stores only on the bag. */
export function parseBrew({ coffeeId: _coffeeId, ...brew }: Brew): BrewRecord {
  // After a leading spread V8 gives each record its own hidden class, which slows every selector.
  return {
    serverVisibility: brew.visibility,
    isVisibilityPending: false,
    ...brew,
    ...SYNCED_FIELDS,
    updatedAt: normalizeTimestamp(brew.updatedAt),
    brewedAt: normalizeTimestamp(brew.brewedAt),
  };
}

export function getBagContent(bag: BagRecord): Omit<BagWrite, keyof WriteEnvelope> {
  return {
    roasterName: bag.roasterName,
    beanName: bag.beanName,
    originCountry: bag.originCountry,
    originRegion: bag.originRegion,
    process: bag.process,
    roastLevel: bag.roastLevel,
    barcode: bag.barcode,
    roastDate: bag.roastDate,
    weightG: bag.weightG,
    weightAdjustmentG: bag.weightAdjustmentG,
    finishedAt: bag.finishedAt,
  };
}

export function getBrewContent(brew: BrewRecord): Omit<BrewWrite, keyof WriteEnvelope> {
  return {
    bagId: brew.bagId,
    method: brew.method,
    brewedAt: brew.brewedAt,
    doseG: brew.doseG,
    waterG: brew.waterG,
    grind: brew.grind,
    tempC: brew.tempC,
    timeSec: brew.timeSec,
    rating: brew.rating,
    tags: brew.tags,
    notes: brew.notes,
    visibility: brew.visibility,
  };
}

function buildEnvelope(record: LogbookRecord): WriteEnvelope {
  return {
    id: record.id,
    baseVersion: record.version,
    updatedAt: record.updatedAt,
    photoKey: record.localPhoto?.mediaKey ?? record.photoKey,
  };
}

function listDeletedIds({ tombstones }: SyncBatch, kind: RecordKind): string[] {
  return tombstones.filter(tombstone => tombstone.kind === kind).map(tombstone => tombstone.id);
}

export function buildSyncRequest(cursor: number, batch: SyncBatch): SyncRequest {
  return {
    cursor,
    bags: batch.bags.map(bag => ({ ...buildEnvelope(bag), ...getBagContent(bag) })),
    brews: batch.brews.map(brew => ({
      ...buildEnvelope(brew),
      ...getBrewContent(brew),
      // Omitted unless the user set it, so that a stale device cannot undo another one's choice.
      visibility: brew.isVisibilityPending ? brew.visibility : undefined,
    })),
    deletedBagIds: listDeletedIds(batch, 'bag'),
    deletedBrewIds: listDeletedIds(batch, 'brew'),
  };
}
