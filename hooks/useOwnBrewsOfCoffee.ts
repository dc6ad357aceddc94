import { useMemo } from 'react';
import { buildCoffeeKey, type CoffeeNames } from '../domain/bag';
import type { BrewRecord } from '../domain/records';
import { useAppSelector } from '../store/hooks';
import { selectBags, selectBrews } from '../store/records/selectors';

/** Lists the user's brews from every bag of `coffee`, newest first. */
export function useOwnBrewsOfCoffee(coffee: CoffeeNames): BrewRecord[] {
  const bags = useAppSelector(selectBags);
  const brews = useAppSelector(selectBrews);
  const coffeeKey = buildCoffeeKey(coffee);
  return useMemo(() => {
    const coffeeBags = bags.filter(bag => buildCoffeeKey(bag) === coffeeKey);
    const bagIds = new Set(coffeeBags.map(bag => bag.id));
    return brews.filter(brew => bagIds.has(brew.bagId));
  }, [bags, brews, coffeeKey]);
}
