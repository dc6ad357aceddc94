import type { RatedCoffee, ScanResult } from '../../services/api/generated';
import { searchBags } from '../logbook/logbookSearch';
import type { BagRecord } from '../records';
import { deduplicateBy } from '../values/deduplicateBy';
import { buildNameKey } from '../values/names';
import { buildNewBag, buildCoffeeKey, findOpenBag, type CoffeeFields } from './bag';
import type { BagDetails } from './bagForm';

export const MIN_MATCH_QUERY_LENGTH = 3;
const MAX_MATCH_COUNT = 3;
const MAX_ALTERNATIVE_COUNT = 4;

export interface CoffeeMatch extends CoffeeFields {
  /** Null for a coffee from the user's own bags. */
  publicBrewCount: number | null;
}

export interface MatchQuery {
  roasterName: string;
  beanName: string;
  barcode: string | null;
}

function listMatchingBags(bags: readonly BagRecord[], query: MatchQuery): BagRecord[] {
  const names = `${query.roasterName} ${query.beanName}`.trim();
  return [
    ...bags.filter(bag => bag.barcode !== null && bag.barcode === query.barcode),
    ...(names.length >= MIN_MATCH_QUERY_LENGTH ? searchBags(bags, names) : []),
  ];
}

/** Leaves out the roast date and weight, which belong to that bag and not to its coffee. */
function toOwnMatch(bag: BagRecord): CoffeeMatch {
  return { ...buildNewBag(bag.id, bag), publicBrewCount: null };
}

/** Lists the user's own matching coffees, which are available offline, then the server's. */
export function listCoffeeMatches(
  bags: readonly BagRecord[],
  serverMatches: readonly RatedCoffee[],
  query: MatchQuery,
): CoffeeMatch[] {
  const ownMatches = listMatchingBags(bags, query).map(toOwnMatch);
  const matches = deduplicateBy<CoffeeMatch>([...ownMatches, ...serverMatches], buildCoffeeKey);
  return matches.slice(0, MAX_MATCH_COUNT);
}

/** Lists the readings of `field` in `results` that differ from `currentValue`, best first. */
export function listAlternatives(
  results: readonly ScanResult[],
  field: 'roaster' | 'beanName',
  currentValue: string,
): string[] {
  const readings = results.flatMap(result => [result[field] ?? '', ...result.alternatives[field]]);
  return deduplicateBy(readings, buildNameKey)
    .filter(reading => reading !== '' && buildNameKey(reading) !== buildNameKey(currentValue))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** Finds the open bag that `details` describes. A different roast date means a different bag. */
export function findReviewedBag(
  bags: readonly BagRecord[],
  details: BagDetails,
): BagRecord | undefined {
  const { roastDate } = details;
  const candidates = [
    ...bags.filter(bag => bag.roastDate === roastDate),
    ...bags.filter(bag => bag.roastDate === null || roastDate === null),
  ];
  return findOpenBag(candidates, details);
}

/** Applies reviewed `details` to an existing bag. An empty field never erases a stored value. */
export function mergeBagDetails(bag: BagRecord, details: BagDetails): Partial<BagDetails> {
  return {
    originCountry: details.originCountry ?? bag.originCountry,
    originRegion: details.originRegion ?? bag.originRegion,
    process: details.process ?? bag.process,
    roastLevel: details.roastLevel ?? bag.roastLevel,
    roastDate: details.roastDate ?? bag.roastDate,
    weightG: details.weightG ?? bag.weightG,
  };
}
