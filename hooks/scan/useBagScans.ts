import { useAppSelector } from '../../store/hooks';
import { scanSlice, type BagScans } from '../../store/scan/slice';

export type { BagScans, Scan } from '../../store/scan/slice';

/** Returns the scan with `scanId` and the scan of that bag's back. Both are null without an id. */
export function useBagScans(scanId: string | undefined): BagScans {
  return useAppSelector(state =>
    scanId !== undefined && state.scan.front?.id === scanId
      ? state.scan
      : scanSlice.getInitialState(),
  );
}
