import type { BagRecord, BrewRecord } from '../../domain/records';
import type { RootState } from '../types';
import { bagAdapter, brewAdapter, tombstoneAdapter } from './state';

export const { selectAll: selectBags, selectEntities: selectBagsById } = bagAdapter.getSelectors(
  (state: RootState) => state.records.bags,
);

/** `selectBrews` is ordered by `brewedAt`, newest first. */
export const { selectAll: selectBrews, selectEntities: selectBrewsById } = brewAdapter.getSelectors(
  (state: RootState) => state.records.brews,
);

export const { selectAll: selectTombstones } = tombstoneAdapter.getSelectors(
  (state: RootState) => state.records.tombstones,
);

export function selectBagById(state: RootState, id: string): BagRecord | undefined {
  return state.records.bags.entities[id];
}

export function selectBrewById(state: RootState, id: string): BrewRecord | undefined {
  return state.records.brews.entities[id];
}
