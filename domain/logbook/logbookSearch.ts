import type { BrewMethod } from '../../services/api/generated';
import { buildCoffeeKey, type CoffeeNames } from '../bag/bag';
import type { BagRecord, BrewRecord } from '../records';
import { deduplicateBy } from '../values/deduplicateBy';
import { normalizeSearchText } from '../values/names';

export interface BrewFilter {
  query: string;
  /** Matches every bag of this coffee. */
  coffee: CoffeeNames | null;
  method: BrewMethod | null;
}

export const EMPTY_BREW_FILTER: BrewFilter = { query: '', coffee: null, method: null };

/** Records are immutable, so each is normalized once rather than on every keystroke. */
function memoizeByRecord<R extends object>(getText: (record: R) => string): (record: R) => string {
  const textsByRecord = new WeakMap<R, string>();
  return record => {
    let text = textsByRecord.get(record);
    if (text === undefined) {
      text = getText(record);
      textsByRecord.set(record, text);
    }
    return text;
  };
}

const getCoffeeKey = memoizeByRecord(buildCoffeeKey);

const getBagText = memoizeByRecord((bag: BagRecord) =>
  normalizeSearchText(
    [bag.beanName, bag.roasterName, bag.originCountry, bag.originRegion].join(' '),
  ),
);

const getBrewText = memoizeByRecord((brew: BrewRecord) =>
  normalizeSearchText(`${brew.tags.join(' ')} ${brew.notes ?? ''}`),
);

function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

function listUnmatchedTerms(bag: BagRecord, terms: readonly string[]): string[] {
  return terms.filter(term => !getBagText(bag).includes(term));
}

/** Returns the bags whose names or origin contain every word of `query`. */
export function searchBags(bags: readonly BagRecord[], query: string): BagRecord[] {
  const terms = splitSearchTerms(query);
  return bags.filter(bag => listUnmatchedTerms(bag, terms).length === 0);
}

/** Keeps the first bag of each coffee. */
export function listDistinctCoffees(bags: readonly BagRecord[]): BagRecord[] {
  return deduplicateBy(bags, getCoffeeKey);
}

function isFilterActive({ query, coffee, method }: BrewFilter): boolean {
  return query.trim() !== '' || coffee !== null || method !== null;
}

/** Each word of the query must occur in the brew's tags or notes or in its bag's names or origin. */
export function filterBrews(
  brews: readonly BrewRecord[],
  bags: readonly BagRecord[],
  filter: BrewFilter,
): readonly BrewRecord[] {
  if (!isFilterActive(filter)) {
    return brews;
  }
  const { query, coffee, method } = filter;
  const terms = splitSearchTerms(query);
  const unmatchedTermsByBagId = new Map(
    bags
      .filter(bag => coffee === null || getCoffeeKey(bag) === getCoffeeKey(coffee))
      .map(bag => [bag.id, listUnmatchedTerms(bag, terms)]),
  );
  return brews.filter(
    brew =>
      (method === null || brew.method === method) &&
      unmatchedTermsByBagId.get(brew.bagId)?.every(term => getBrewText(brew).includes(term)),
  );
}
