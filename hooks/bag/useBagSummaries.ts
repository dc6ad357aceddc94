import type { BagSummary } from '../../domain/bag/bagInventory';
import { useAppSelector } from '../../store/hooks';
import { selectBagSummaries } from '../../store/logbook/selectors';

/** Returns every bag with its usage, most recently used first. */
export function useBagSummaries(): BagSummary[] {
  return useAppSelector(selectBagSummaries);
}
