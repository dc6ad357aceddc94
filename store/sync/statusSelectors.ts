import { createSelector } from '@reduxjs/toolkit';
import {
  getRejection,
  isPending,
  isStillPublic,
  type LogbookRecord,
  type RecordKind,
} from '../../domain/records';
import { getRejectionText } from '../../services/api/rejectionText';
import { selectBags, selectBagsById, selectBrews, selectTombstones } from '../records/selectors';
import type { RootState } from '../types';

export interface RejectedRecord {
  id: string;
  kind: RecordKind;
  /** `title` and `reason` are text for users. */
  title: string;
  reason: string;
}

const selectPendingBags = createSelector([selectBags], bags => bags.filter(isPending));
const selectPendingBrews = createSelector([selectBrews], brews => brews.filter(isPending));
const selectPendingTombstones = createSelector([selectTombstones], tombstones =>
  tombstones.filter(tombstone => tombstone.syncState === 'local'),
);

/** Counts the bags, brews and deletions that exist only on this device, rejected ones included. */
export function selectPendingCount(state: RootState): number {
  return (
    selectPendingBags(state).length +
    selectPendingBrews(state).length +
    selectPendingTombstones(state).length
  );
}

/** Counts the brews that were made private or deleted here and are public on the server. */
export const selectStillPublicCount = createSelector(
  [selectPendingBrews, selectPendingTombstones],
  (brews, tombstones) =>
    brews.filter(isStillPublic).length +
    tombstones.filter(tombstone => tombstone.isStillPublic).length,
);

function describeRejection(
  record: LogbookRecord,
  kind: RecordKind,
  title = 'Unknown coffee',
): RejectedRecord[] {
  const rejection = getRejection(record);
  return rejection === null
    ? []
    : [{ id: record.id, kind, title, reason: getRejectionText(rejection) }];
}

export const selectRejectedRecords = createSelector(
  [selectPendingBags, selectPendingBrews, selectBagsById],
  (bags, brews, bagsById) => [
    ...bags.flatMap(bag => describeRejection(bag, 'bag', bag.beanName)),
    ...brews.flatMap(brew => describeRejection(brew, 'brew', bagsById[brew.bagId]?.beanName)),
  ],
);

export function selectCursor(state: RootState): number {
  return state.records.checkpoint.cursor;
}

export function selectIsRestored(state: RootState): boolean {
  return state.records.checkpoint.isRestored;
}

export function selectRestoreProgress(state: RootState): number {
  if (selectIsRestored(state)) {
    return 1;
  }
  const { latestVersion } = state.sync;
  return latestVersion === 0 ? 0 : selectCursor(state) / latestVersion;
}
