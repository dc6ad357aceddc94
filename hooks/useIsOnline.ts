import { selectIsOnline } from '../store/device/slice';
import { useAppSelector } from '../store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
