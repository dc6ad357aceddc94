import type { BagDetails } from '../../domain/bag/bagForm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { bagUpdated } from '../../store/records/actions';
import { selectBrews } from '../../store/records/selectors';

interface BagEditor {
  publicBrewCount: number;
  saveDetails: (details: BagDetails) => void;
}

export function useBagEditor(bagId: string): BagEditor {
  const dispatch = useAppDispatch();
  const brews = useAppSelector(selectBrews);
  const publicBrews = brews.filter(brew => brew.bagId === bagId && brew.visibility === 'public');
  return {
    publicBrewCount: publicBrews.length,
    saveDetails: details => dispatch(bagUpdated({ id: bagId, changes: details })),
  };
}
