import type { BagRecord } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectRecentBags } from '../../store/logbook/selectors';

/** Returns every bag, most recently used first. */
export function useRecentBags(): BagRecord[] {
  return useAppSelector(selectRecentBags);
}
