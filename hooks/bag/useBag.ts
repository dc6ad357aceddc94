import type { BagRecord } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectBagById } from '../../store/records/selectors';

export function useBag(bagId: string | undefined): BagRecord | undefined {
  return useAppSelector(state => (bagId === undefined ? undefined : selectBagById(state, bagId)));
}
