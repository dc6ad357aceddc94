import type { BrewRecord } from '../records';
import { formatRatio } from './ratio';
import { formatBrewTime, formatGrind } from './recipeFormat';

/** Returns the highest-rated brew, the first one on a tie. Undefined when none is rated. */
export function findBestBrew(brews: readonly BrewRecord[]): BrewRecord | undefined {
  let bestBrew: BrewRecord | undefined;
  for (const brew of brews) {
    if ((brew.rating ?? 0) > (bestBrew?.rating ?? 0)) {
      bestBrew = brew;
    }
  }
  return bestBrew;
}

/** Formats `22 clicks, 3:05`, or the ratio when the brew has neither grind nor time. */
export function formatBestBrew(brew: BrewRecord): string | null {
  const details = [formatGrind(brew.grind), formatBrewTime(brew.timeSec)].filter(Boolean);
  return details.length > 0 ? details.join(', ') : formatRatio(brew);
}
