import { useMemo } from 'react';
import { listCoffeeBrews, type CoffeeNames } from '../../domain/bag/bag';
import type { BrewRecord } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectBags, selectBrews } from '../../store/records/selectors';

/** Lists the user's brews from every bag of `coffee`, newest first. */
export function useOwnBrewsOfCoffee(coffee: CoffeeNames): BrewRecord[] {
  const bags = useAppSelector(selectBags);
  const brews = useAppSelector(selectBrews);
  return useMemo(() => listCoffeeBrews(brews, bags, coffee), [brews, bags, coffee]);
}
