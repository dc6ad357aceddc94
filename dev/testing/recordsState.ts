import type { BagRecord, BrewFields, BrewRecord } from '../../domain/records';
import type { Bag, Brew, BrewWrite, SyncResponse } from '../../services/api/generated';
import { brewUpdated, syncResponseReceived, type SyncBatch } from '../../store/records/actions';
import { recordsReducer } from '../../store/records/reducer';
import { buildRecordsState, type RecordsState } from '../../store/records/state';
import { buildSyncRequest } from '../../store/records/wireFormat';
import { buildBag, buildBrew } from './builders';

export const BAG = buildBag();
export const BREW = buildBrew({ version: 2 });

/** Builds a restored logbook that holds BAG and BREW. */
export function buildState(overrides: Partial<BrewRecord> = {}): RecordsState {
  const brew = buildBrew({ id: BREW.id, version: BREW.version, ...overrides });
  return buildRecordsState({
    bags: [BAG],
    brews: [brew],
    checkpoint: { cursor: 2, isRestored: true },
  });
}

export function editBrew(state: RecordsState, changes: Partial<BrewFields>): RecordsState {
  return recordsReducer(state, brewUpdated({ id: BREW.id, changes }));
}

export function getBrew(state: RecordsState): BrewRecord {
  const brew = state.brews.entities[BREW.id];
  if (brew === undefined) {
    throw new Error(`state has no brew ${BREW.id}`);
  }
  return brew;
}

export function getBatch({ bags, brews, tombstones }: RecordsState): SyncBatch {
  const isLocal = (row: { syncState: string }): boolean => row.syncState === 'local';
  return {
    bags: Object.values(bags.entities).filter(isLocal),
    brews: Object.values(brews.entities).filter(isLocal),
    tombstones: Object.values(tombstones.entities).filter(isLocal),
  };
}

export function getBrewWrite(state: RecordsState): BrewWrite | undefined {
  return buildSyncRequest(0, getBatch(state)).brews?.[0];
}

export function buildStoredBag(overrides: Partial<BagRecord> = {}): Bag {
  return { ...BAG, version: 9, ...overrides, coffeeId: 'coffee' };
}

export function buildStoredBrew(overrides: Partial<Brew> = {}): Brew {
  return { ...BREW, coffeeId: 'coffee', version: 9, ...overrides };
}

/** `sentState` is the state when the request started. Without it the request pushed nothing. */
export function receiveResponse(
  state: RecordsState,
  changes: Partial<SyncResponse>,
  sentState = buildRecordsState(),
): RecordsState {
  const response: SyncResponse = {
    cursor: 9,
    hasMore: false,
    latestVersion: 9,
    bags: [],
    brews: [],
    deletedBagIds: [],
    deletedBrewIds: [],
    rejections: [],
    ...changes,
  };
  return recordsReducer(state, syncResponseReceived({ batch: getBatch(sentState), response }));
}
