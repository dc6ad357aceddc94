import { createSelector } from '@reduxjs/toolkit';
import { isBagOpen } from '../../domain/bag/bag';
import { sortByRecentUse, summarizeBags } from '../../domain/bag/bagInventory';
import { BREW_METHODS } from '../../domain/brew/brew';
import { listQuickLogPages } from '../../domain/logbook/quickLog';
import type { Visibility } from '../../services/api/generated';
import { selectBags, selectBrews } from '../records/selectors';
import { selectUser } from '../session/selectors';
import type { RootState } from '../types';

/** Newest first, without the brews whose bag a restore has not delivered yet. */
export const selectListedBrews = createSelector([selectBrews, selectBags], (brews, bags) => {
  const bagIds = new Set(bags.map(bag => bag.id));
  return brews.filter(brew => bagIds.has(brew.bagId));
});

export const selectUsedMethods = createSelector([selectBrews], brews => {
  const usedMethods = new Set(brews.map(brew => brew.method));
  return BREW_METHODS.filter(method => usedMethods.has(method));
});

export const selectBagSummaries = createSelector([selectBags, selectBrews], (bags, brews) =>
  sortByRecentUse(summarizeBags(bags, brews)),
);

export const selectRecentBags = createSelector([selectBagSummaries], summaries =>
  summaries.map(summary => summary.bag),
);

export const selectOpenBagCount = createSelector(
  [selectBags],
  bags => bags.filter(isBagOpen).length,
);

export const selectQuickLogPages = createSelector(
  [selectListedBrews, selectBagSummaries],
  listQuickLogPages,
);

export function selectDefaultVisibility(state: RootState): Visibility {
  return selectUser(state)?.defaultVisibility ?? 'private';
}
