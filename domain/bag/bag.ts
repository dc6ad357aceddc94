import type { Process, RoastLevel } from '../../services/api/generated';
import type { BagFields, BagRecord, BrewRecord } from '../records';
import { buildNameKey } from '../values/names';

export const PROCESSES = [
  'washed',
  'natural',
  'honey',
  'anaerobic',
  'other',
] as const satisfies Process[];

export const PROCESS_LABELS: Record<Process, string> = {
  washed: 'Washed',
  natural: 'Natural',
  honey: 'Honey',
  anaerobic: 'Anaerobic',
  other: 'Other',
};

export const ROAST_LEVELS = ['light', 'medium', 'dark'] as const satisfies RoastLevel[];

export const ROAST_LEVEL_LABELS: Record<RoastLevel, string> = {
  light: 'Light',
  medium: 'Medium',
  dark: 'Dark',
};

export type CoffeeNames = Pick<BagFields, 'roasterName' | 'beanName'>;

/** The fields that a bag shares with a catalog coffee. */
export type CoffeeFields = CoffeeNames &
  Pick<BagFields, 'originCountry' | 'originRegion' | 'process' | 'roastLevel'>;

export function isBagOpen(bag: BagFields): boolean {
  return bag.finishedAt === null;
}

/** Equal for all bags of one coffee. Unlike `coffeeId`, it is available before the first sync. */
export function buildCoffeeKey({ roasterName, beanName }: CoffeeNames): string {
  return `${buildNameKey(roasterName)}\n${buildNameKey(beanName)}`;
}

/** Returns the first open bag of `coffee` in `bags`. */
export function findOpenBag(
  bags: readonly BagRecord[],
  coffee: CoffeeNames,
): BagRecord | undefined {
  const coffeeKey = buildCoffeeKey(coffee);
  return bags.find(bag => isBagOpen(bag) && buildCoffeeKey(bag) === coffeeKey);
}

/** Returns the fields of a new open bag of `coffee`. */
export function buildNewBag(id: string, coffee: CoffeeFields): BagFields {
  return {
    id,
    roasterName: coffee.roasterName,
    beanName: coffee.beanName,
    originCountry: coffee.originCountry,
    originRegion: coffee.originRegion,
    process: coffee.process,
    roastLevel: coffee.roastLevel,
    barcode: null,
    roastDate: null,
    weightG: null,
    weightAdjustmentG: 0,
    finishedAt: null,
    photoKey: null,
    localPhoto: null,
  };
}

/** Returns the brews from every bag of `coffee`, in the order of `brews`. */
export function listCoffeeBrews(
  brews: readonly BrewRecord[],
  bags: readonly BagRecord[],
  coffee: CoffeeNames,
): BrewRecord[] {
  const coffeeKey = buildCoffeeKey(coffee);
  const bagIds = new Set(bags.filter(bag => buildCoffeeKey(bag) === coffeeKey).map(bag => bag.id));
  return brews.filter(brew => bagIds.has(brew.bagId));
}

/** Returns the id of the open bag that replaces the finished bag `bagId`, or else `bagId`. */
export function getCurrentBagId(bags: readonly BagRecord[], bagId: string): string {
  const finishedBag = bags.find(bag => bag.id === bagId && !isBagOpen(bag));
  return (finishedBag && findOpenBag(bags, finishedBag)?.id) ?? bagId;
}
