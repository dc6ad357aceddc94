import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { buildCoffeeKey } from '../bag/bag';
import { METHOD_LABELS } from '../brew/brew';
import type { BagRecord, BrewRecord } from '../records';
import { buildNameKey, splitNames } from '../values/names';

/** A period with fewer brews shows no figures. */
export const MIN_INSIGHT_BREW_COUNT = 3;
/** One rating says more about that cup than about its origin, roaster or method. */
const MIN_RATING_COUNT = 2;
const MAX_RANKING_LENGTH = 5;
const MAX_FLAVOUR_COUNT = 8;

export type InsightScope = 'month' | 'year' | 'allTime';

/** Both ends are inclusive. */
export interface Period {
  start: Date;
  end: Date;
}

export interface RankingEntry {
  name: string;
  averageRating: number;
}

export interface FlavourCount {
  name: string;
  count: number;
}

export interface Insights {
  brewCount: number;
  coffeeCount: number;
  totalDoseG: number;
  /** Keyed by `getDayKey`. */
  brewCountsByDay: Map<number, number>;
  origins: RankingEntry[];
  roasters: RankingEntry[];
  methods: RankingEntry[];
  flavours: FlavourCount[];
}

interface Tally {
  name: string;
  sum: number;
  count: number;
}

/** Returns the calendar month or year `offset` periods from `today`, or null for all time. */
export function getPeriod(scope: InsightScope, today: Date, offset: number): Period | null {
  if (scope === 'month') {
    const start = addMonths(startOfMonth(today), offset);
    return { start, end: endOfMonth(start) };
  }
  if (scope === 'year') {
    const start = addYears(startOfYear(today), offset);
    return { start, end: endOfYear(start) };
  }
  return null;
}

/** Identifies the local day of `date`. A number, because formatting a date per brew is slow. */
export function getDayKey(date: Date): number {
  return date.getFullYear() * 10_000 + (date.getMonth() + 1) * 100 + date.getDate();
}

function addToTally(tallies: Map<string, Tally>, key: string, addition: Tally): void {
  const tally = tallies.get(key);
  if (tally) {
    tally.sum += addition.sum;
    tally.count += addition.count;
  } else {
    tallies.set(key, { ...addition });
  }
}

/** Merges tallies whose names differ only in letter case or spacing. */
function mergeSpellings(tallies: Iterable<Tally>): Tally[] {
  const talliesByKey = new Map<string, Tally>();
  for (const tally of tallies) {
    addToTally(talliesByKey, buildNameKey(tally.name), tally);
  }
  return [...talliesByKey.values()];
}

function tallyRatings(
  brews: readonly BrewRecord[],
  getName: (brew: BrewRecord) => string,
): Map<string, Tally> {
  const tallies = new Map<string, Tally>();
  for (const brew of brews) {
    if (brew.rating !== null) {
      const name = getName(brew);
      addToTally(tallies, name, { name, sum: brew.rating, count: 1 });
    }
  }
  return tallies;
}

function rankByRating(tallies: Iterable<Tally>): RankingEntry[] {
  return mergeSpellings(tallies)
    .filter(tally => tally.count >= MIN_RATING_COUNT)
    .map(({ name, sum, count }) => ({ name, averageRating: sum / count }))
    .sort((left, right) => right.averageRating - left.averageRating)
    .slice(0, MAX_RANKING_LENGTH);
}

function rankBagAttribute(
  bags: readonly BagRecord[],
  talliesByBagId: Map<string, Tally>,
  listNames: (bag: BagRecord) => string[],
): RankingEntry[] {
  return rankByRating(
    bags.flatMap(bag => {
      const tally = talliesByBagId.get(bag.id);
      return tally ? listNames(bag).map(name => ({ ...tally, name })) : [];
    }),
  );
}

/** A blend counts toward each of its countries. */
function listCountries(bag: BagRecord): string[] {
  return splitNames(bag.originCountry ?? '');
}

function countFlavours(brews: readonly BrewRecord[]): FlavourCount[] {
  const tallies = new Map<string, Tally>();
  for (const brew of brews) {
    for (const tag of brew.tags) {
      addToTally(tallies, tag, { name: tag, sum: 0, count: 1 });
    }
  }
  return mergeSpellings(tallies.values())
    .map(({ name, count }) => ({ name, count }))
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_FLAVOUR_COUNT);
}

function countBrewsByDay(brews: readonly BrewRecord[]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const brew of brews) {
    const dayKey = getDayKey(new Date(brew.brewedAt));
    counts.set(dayKey, (counts.get(dayKey) ?? 0) + 1);
  }
  return counts;
}

function filterByPeriod(brews: readonly BrewRecord[], period: Period): BrewRecord[] {
  const start = period.start.toISOString();
  const end = period.end.toISOString();
  return brews.filter(brew => brew.brewedAt >= start && brew.brewedAt <= end);
}

/** Summarizes the brews of `period`, or all brews when it is null. */
export function computeInsights(
  allBrews: readonly BrewRecord[],
  allBags: readonly BagRecord[],
  period: Period | null,
): Insights {
  const brews = period ? filterByPeriod(allBrews, period) : allBrews;
  const brewedBagIds = new Set(brews.map(brew => brew.bagId));
  const bags = allBags.filter(bag => brewedBagIds.has(bag.id));
  const talliesByBagId = tallyRatings(brews, brew => brew.bagId);
  return {
    brewCount: brews.length,
    coffeeCount: new Set(bags.map(buildCoffeeKey)).size,
    totalDoseG: brews.reduce((sum, brew) => sum + (brew.doseG ?? 0), 0),
    brewCountsByDay: countBrewsByDay(brews),
    origins: rankBagAttribute(bags, talliesByBagId, listCountries),
    roasters: rankBagAttribute(bags, talliesByBagId, bag => [bag.roasterName]),
    methods: rankByRating(tallyRatings(brews, brew => METHOD_LABELS[brew.method]).values()),
    flavours: countFlavours(brews),
  };
}
