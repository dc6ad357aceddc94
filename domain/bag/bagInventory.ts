import { z } from 'zod';
import { BAG_WEIGHT_RANGE_G, clampToRange } from '../limits';
import type { BagRecord, BrewRecord } from '../records';
import { buildDecimalSchema } from '../values/fieldSchemas';
import { roundDecimal } from '../values/numbers';

/** Estimates the cups in a bag that has no brew with a dose. */
const TYPICAL_DOSE_G = 15;

interface BagUsage {
  brewCount: number;
  totalDoseG: number;
  lastDoseG: number | null;
  lastBrewedAt: string | null;
}

export interface RemainingAmount {
  weightG: number;
  /** Share of the bag's weight, from 0 to 1. */
  fraction: number;
  /** Whole cups at the bag's last dose. */
  cupCount: number;
}

export interface BagSummary extends BagUsage {
  bag: BagRecord;
  /** Null when the bag has no `weightG`. */
  remaining: RemainingAmount | null;
}

const NO_USAGE: BagUsage = { brewCount: 0, totalDoseG: 0, lastDoseG: null, lastBrewedAt: null };

function sumUsageByBagId(brews: readonly BrewRecord[]): Map<string, BagUsage> {
  const usageByBagId = new Map<string, BagUsage>();
  for (const brew of brews) {
    let usage = usageByBagId.get(brew.bagId);
    if (usage === undefined) {
      usage = { ...NO_USAGE, lastBrewedAt: brew.brewedAt };
      usageByBagId.set(brew.bagId, usage);
    }
    usage.brewCount += 1;
    usage.totalDoseG += brew.doseG ?? 0;
    usage.lastDoseG ??= brew.doseG;
  }
  return usageByBagId;
}

function getRemainingAmount(bag: BagRecord, usage: BagUsage): RemainingAmount | null {
  if (bag.weightG === null) {
    return null;
  }
  const weightG = Math.max(0, roundDecimal(bag.weightG + bag.weightAdjustmentG - usage.totalDoseG));
  return {
    weightG,
    fraction: Math.min(1, weightG / bag.weightG),
    cupCount: Math.floor(roundDecimal(weightG / (usage.lastDoseG ?? TYPICAL_DOSE_G))),
  };
}

/** Returns one summary per bag, in the order of `bags`. `brews` is ordered newest first. */
export function summarizeBags(
  bags: readonly BagRecord[],
  brews: readonly BrewRecord[],
): BagSummary[] {
  const usageByBagId = sumUsageByBagId(brews);
  return bags.map(bag => {
    const usage = usageByBagId.get(bag.id) ?? NO_USAGE;
    return { ...usage, bag, remaining: getRemainingAmount(bag, usage) };
  });
}

/** Orders by the last brew, newest first. A bag without brews counts from its last edit. */
export function sortByRecentUse(summaries: readonly BagSummary[]): BagSummary[] {
  const getLastUsedAt = (summary: BagSummary): string =>
    summary.lastBrewedAt ?? summary.bag.updatedAt;
  return [...summaries].sort((left, right) =>
    getLastUsedAt(left) > getLastUsedAt(right) ? -1 : 1,
  );
}

export const weightCorrectionSchema = z.object({
  remainingG: buildDecimalSchema({ min: 0, max: BAG_WEIGHT_RANGE_G.max }, 'g').pipe(
    z.number('Enter the weight in grams.'),
  ),
});

/**
 * Returns the bag fields that make the remaining weight equal `remainingG`. A bag without a weight
 * gets the weight that its doses and `remainingG` imply.
 */
export function buildWeightCorrection(
  { bag, totalDoseG }: BagSummary,
  remainingG: number,
): Pick<BagRecord, 'weightG' | 'weightAdjustmentG'> {
  const impliedWeightG = roundDecimal(remainingG + totalDoseG);
  const weightG = bag.weightG ?? clampToRange(impliedWeightG, BAG_WEIGHT_RANGE_G);
  return { weightG, weightAdjustmentG: roundDecimal(impliedWeightG - weightG) };
}

/** Formats `142 g left`. */
export function formatRemainingWeight(remaining: RemainingAmount | null): string | null {
  return remaining === null ? null : `${Math.round(remaining.weightG)} g left`;
}
