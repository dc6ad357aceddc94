import { useMemo } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { brewDeleted, brewUpdated } from '../../store/records/actions';

interface BrewActions {
  rateBrew: (id: string, rating: number) => void;
  makeBrewPrivate: (id: string) => void;
  deleteBrew: (id: string) => void;
}

export function useBrewActions(): BrewActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      rateBrew: (id, rating) => dispatch(brewUpdated({ id, changes: { rating } })),
      makeBrewPrivate: id => dispatch(brewUpdated({ id, changes: { visibility: 'private' } })),
      deleteBrew: id => dispatch(brewDeleted(id)),
    }),
    [dispatch],
  );
}
