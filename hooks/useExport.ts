import { useState } from 'react';
import { shareExport } from '../store/export/thunks';
import { useAppDispatch } from '../store/hooks';

interface AccountExporter {
  /** Resolves when the share sheet closes. Rejects with an ApiError if a request fails. */
  exportData: () => Promise<void>;
  isExporting: boolean;
}

export function useExport(): AccountExporter {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  function exportData(): Promise<void> {
    setIsExporting(true);
    return dispatch(shareExport()).finally(() => setIsExporting(false));
  }

  return { exportData, isExporting };
}
