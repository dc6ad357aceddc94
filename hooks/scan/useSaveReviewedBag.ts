import { v4 as createUuid } from 'uuid';
import { buildNewBag } from '../../domain/bag/bag';
import type { BagDetails } from '../../domain/bag/bagForm';
import { findReviewedBag, mergeBagDetails } from '../../domain/bag/coffeeReview';
import { hasPhoto, type BagFields, type BagRecord } from '../../domain/records';
import { usePlatform } from '../../platform/PlatformProvider';
import { useAppStore } from '../../store/hooks';
import { bagAdded, bagUpdated } from '../../store/records/actions';
import { selectBags } from '../../store/records/selectors';
import type { Scan } from '../../store/scan/slice';

/**
 * Returns a function that saves Coffee review and resolves to the bag's id. It updates the open
 * bag that the details describe, if there is one. Buying `sourceBag` again always adds a bag.
 */
export function useSaveReviewedBag(
  scan: Scan | null,
  barcode: string | null,
  sourceBag: BagRecord | undefined,
): (details: BagDetails) => Promise<string> {
  const { files } = usePlatform();
  const store = useAppStore();

  async function persistScanPhoto(): Promise<Partial<BagFields>> {
    if (scan === null) {
      return {};
    }
    const fileName = await files.persistPhoto(scan.photoUri);
    return { localPhoto: { fileName, mediaKey: scan.result?.imageKey ?? null } };
  }

  async function updateBag(bag: BagRecord, details: BagDetails): Promise<string> {
    const changes = {
      ...mergeBagDetails(bag, details),
      ...(hasPhoto(bag) ? {} : await persistScanPhoto()),
      barcode: barcode ?? bag.barcode,
    };
    store.dispatch(bagUpdated({ id: bag.id, changes }));
    return bag.id;
  }

  async function addBag(details: BagDetails): Promise<string> {
    const bag: BagFields = {
      ...buildNewBag(createUuid(), details),
      roastDate: details.roastDate,
      weightG: details.weightG,
      barcode: barcode ?? sourceBag?.barcode ?? null,
      photoKey: sourceBag?.photoKey ?? null,
      ...(await persistScanPhoto()),
    };
    store.dispatch(bagAdded(bag));
    return bag.id;
  }

  return details => {
    const openBag = sourceBag ? undefined : findReviewedBag(selectBags(store.getState()), details);
    return openBag ? updateBag(openBag, details) : addBag(details);
  };
}
