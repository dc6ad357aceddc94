import { useMemo } from 'react';
import { findPreviousBrew, listBrewChanges, type BrewChange } from '../../domain/brew/brewChanges';
import type { BagRecord, BrewRecord } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectBagById, selectBrewById, selectBrews } from '../../store/records/selectors';

interface BrewDetail {
  brew: BrewRecord;
  bag: BagRecord;
  /** Differences from the previous brew of the same bag and method. */
  changes: BrewChange[];
}

/** Returns null when the brew or its bag is not on this device. */
export function useBrewDetail(brewId: string): BrewDetail | null {
  const brews = useAppSelector(selectBrews);
  const brew = useAppSelector(state => selectBrewById(state, brewId));
  const bag = useAppSelector(state => brew && selectBagById(state, brew.bagId));
  return useMemo(() => {
    if (!brew || !bag) {
      return null;
    }
    const previousBrew = findPreviousBrew(brews, brew);
    return { brew, bag, changes: previousBrew ? listBrewChanges(brew, previousBrew) : [] };
  }, [brews, brew, bag]);
}
