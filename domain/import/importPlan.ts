import type { BagFields, BrewFields } from '../records';
import { deduplicateBy } from '../values/deduplicateBy';
import { convertBag } from './convertBag';
import { convertBrew, type BrewContext } from './convertBrew';
import { ImportError } from './importError';
import type { Adjustment, SourceBrew, SourceLogbook } from './types';
import { readTimestamp } from './values';

/** The ids in the user's logbook after a completed pull. */
export interface KnownIds {
  existing: ReadonlySet<string>;
  deleted: ReadonlySet<string>;
}

export interface ImportWarning extends Adjustment {
  beanName: string;
  /** Null when the warning is about the bag. */
  brewedAt: string | null;
}

/** What an import would add. It never changes or removes a record. */
export interface ImportPlan {
  bags: BagFields[];
  brews: BrewFields[];
  existingBrewCount: number;
  deletedBrewCount: number;
  skippedBagCount: number;
  warnings: ImportWarning[];
  mayBeIncomplete: boolean;
}

/** An undated brew goes to the end of the logbook, where it cannot become Quick Log's default. */
function findOldestBrewedAt(brews: SourceBrew[], now: Date): string {
  return brews.reduce((oldest, brew) => {
    const brewedAt = readTimestamp(brew.brewedAt);
    return brewedAt !== null && brewedAt < oldest ? brewedAt : oldest;
  }, now.toISOString());
}

export function buildImportPlan(
  source: SourceLogbook,
  { existing, deleted }: KnownIds,
  now: Date,
): ImportPlan {
  if (source.bags.length === 0) {
    throw new ImportError('noRecords');
  }
  const sourceBrews = deduplicateBy(source.brews, brew => brew.id);
  let oldestBrewedAt: string | undefined;
  const context: BrewContext = {
    maxRating: source.maxRating,
    getFallbackBrewedAt: () => (oldestBrewedAt ??= findOldestBrewedAt(sourceBrews, now)),
  };
  const brews = sourceBrews
    .filter(({ id }) => !existing.has(id) && !deleted.has(id))
    .map(brew => convertBrew(brew, context));

  const sourceBags = deduplicateBy(source.bags, bag => bag.id).map(convertBag);
  const beanNameByBagId = new Map(sourceBags.map(({ fields }) => [fields.id, fields.beanName]));
  const usedBagIds = new Set(brews.map(({ fields }) => fields.bagId));
  // A deleted bag returns only when the file has a new brew of it.
  const bags = sourceBags.filter(
    ({ fields: { id } }) => !existing.has(id) && (!deleted.has(id) || usedBagIds.has(id)),
  );

  return {
    bags: bags.map(bag => bag.fields),
    brews: brews.map(brew => brew.fields),
    existingBrewCount: sourceBrews.filter(({ id }) => existing.has(id)).length,
    deletedBrewCount: sourceBrews.filter(({ id }) => deleted.has(id)).length,
    skippedBagCount: sourceBags.length - bags.length,
    warnings: [
      ...bags.flatMap(({ fields: { beanName }, adjustments }) =>
        adjustments.map(adjustment => ({ ...adjustment, beanName, brewedAt: null })),
      ),
      ...brews.flatMap(({ fields: { bagId, brewedAt }, adjustments }) => {
        const beanName = beanNameByBagId.get(bagId) ?? '';
        return adjustments.map(adjustment => ({ ...adjustment, beanName, brewedAt }));
      }),
    ],
    mayBeIncomplete: source.mayBeIncomplete,
  };
}

/** Counts the calendar years, in the device's time zone, that have a brew. */
export function countBrewYears(brews: readonly BrewFields[]): number {
  return new Set(brews.map(brew => new Date(brew.brewedAt).getFullYear())).size;
}

export function countPlannedRecords({ bags, brews }: ImportPlan): number {
  return bags.length + brews.length;
}
