import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { syncNow } from '../../store/sync/thunks';

/** The returned function resolves once pending records are pushed, or rejects with an ApiError. */
export function useSyncNow(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(syncNow()), [dispatch]);
}
