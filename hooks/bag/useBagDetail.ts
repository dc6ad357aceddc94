import { useMemo } from 'react';
import { buildWeightCorrection, type BagSummary } from '../../domain/bag/bagInventory';
import { findBestBrew } from '../../domain/brew/bestBrew';
import { buildPhotoFields, type BagFields, type BrewRecord } from '../../domain/records';
import type { ResizedPhoto } from '../../platform/imageResizer';
import { usePlatform } from '../../platform/PlatformProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { bagDeleted, bagUpdated } from '../../store/records/actions';
import { selectBrews } from '../../store/records/selectors';
import { useBagSummaries } from './useBagSummaries';

export interface BagDetail {
  summary: BagSummary;
  bestBrew: BrewRecord | undefined;
  /** The bag's brews except `bestBrew`, newest first. */
  otherBrews: BrewRecord[];
  correctWeight: (remainingG: number) => void;
  /** Rejects when the file cannot be stored. */
  setPhoto: (photo: ResizedPhoto) => Promise<void>;
  removePhoto: () => void;
  finishBag: () => void;
  reopenBag: () => void;
  deleteBag: () => void;
}

/** Returns null when the bag is not on this device. */
export function useBagDetail(bagId: string): BagDetail | null {
  const { files } = usePlatform();
  const dispatch = useAppDispatch();
  const summary = useBagSummaries().find(({ bag }) => bag.id === bagId);
  const brews = useAppSelector(selectBrews);
  const { bestBrew, otherBrews } = useMemo(() => {
    const bagBrews = brews.filter(brew => brew.bagId === bagId);
    const best = findBestBrew(bagBrews);
    return { bestBrew: best, otherBrews: bagBrews.filter(brew => brew !== best) };
  }, [brews, bagId]);

  function updateBag(changes: Partial<BagFields>): void {
    dispatch(bagUpdated({ id: bagId, changes }));
  }

  if (summary === undefined) {
    return null;
  }
  return {
    summary,
    bestBrew,
    otherBrews,
    correctWeight: remainingG => updateBag(buildWeightCorrection(summary, remainingG)),
    setPhoto: async ({ uri }) => updateBag(buildPhotoFields(await files.persistPhoto(uri))),
    removePhoto: () => updateBag(buildPhotoFields(null)),
    finishBag: () => updateBag({ finishedAt: new Date().toISOString() }),
    reopenBag: () => updateBag({ finishedAt: null }),
    deleteBag: () => dispatch(bagDeleted(bagId)),
  };
}
