import type { BrewRecord } from '../records';
import { formatDuration } from '../values/duration';
import { roundDecimal } from '../values/numbers';
import { getWaterLabel } from './brew';
import { splitQuantity } from './recipeFormat';

type NumericField = 'doseG' | 'waterG' | 'tempC' | 'timeSec' | 'rating';

export interface BrewChange {
  label: string;
  /** True only for a higher rating. */
  isImprovement: boolean;
}

/** Returns the preceding brew of the same bag and method. `brews` is ordered newest first. */
export function findPreviousBrew(
  brews: readonly BrewRecord[],
  brew: BrewRecord,
): BrewRecord | undefined {
  return brews.find(
    ({ bagId, method, brewedAt }) =>
      bagId === brew.bagId && method === brew.method && brewedAt < brew.brewedAt,
  );
}

/** Lists the differences from `previousBrew`, skipping any field that either brew leaves empty. */
export function listBrewChanges(brew: BrewRecord, previousBrew: BrewRecord): BrewChange[] {
  function compareNumbers(
    field: NumericField,
    formatAmount: (amount: number) => string,
  ): BrewChange | null {
    const value = brew[field];
    const previousValue = previousBrew[field];
    const delta =
      value === null || previousValue === null ? 0 : roundDecimal(value - previousValue);
    if (delta === 0) {
      return null;
    }
    return {
      label: `${delta > 0 ? '+' : '−'}${formatAmount(Math.abs(delta))}`,
      isImprovement: field === 'rating' && delta > 0,
    };
  }

  function compareGrinds(): BrewChange | null {
    if (brew.grind === null || previousBrew.grind === null || brew.grind === previousBrew.grind) {
      return null;
    }
    const { value, unit } = splitQuantity(previousBrew.grind);
    const previousGrind = unit === splitQuantity(brew.grind).unit ? value : previousBrew.grind;
    return { label: `Grind ${previousGrind} → ${brew.grind}`, isImprovement: false };
  }

  return [
    compareNumbers('doseG', amount => `${amount} g dose`),
    compareNumbers('waterG', amount => `${amount} g ${getWaterLabel(brew.method).toLowerCase()}`),
    compareGrinds(),
    compareNumbers('tempC', amount => `${amount} °C`),
    compareNumbers('timeSec', formatDuration),
    compareNumbers('rating', amount => `${amount} ${amount === 1 ? 'star' : 'stars'}`),
  ].filter(change => change !== null);
}
