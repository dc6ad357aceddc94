import { useMemo } from 'react';
import { filterBrews, type BrewFilter } from '../../domain/logbook/logbookSearch';
import type { BagRecord, BrewRecord } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectListedBrews } from '../../store/logbook/selectors';
import { selectBags, selectBagsById } from '../../store/records/selectors';

interface FilteredBrews {
  /** Newest first. Each has its bag in `bagsById`. */
  brews: readonly BrewRecord[];
  bagsById: Record<string, BagRecord | undefined>;
}

export function useFilteredBrews({ query, coffee, method }: BrewFilter): FilteredBrews {
  const listedBrews = useAppSelector(selectListedBrews);
  const bags = useAppSelector(selectBags);
  const bagsById = useAppSelector(selectBagsById);
  const brews = useMemo(
    () => filterBrews(listedBrews, bags, { query, coffee, method }),
    [listedBrews, bags, query, coffee, method],
  );
  return { brews, bagsById };
}
