import { useState } from 'react';
import { toCalendarDate } from '../domain/dates';
import { usePlatform } from '../platform/PlatformProvider';
import { exportApi } from '../services/api/exportApi';
import { useSyncNow } from './useSyncNow';

interface AccountExporter {
  /** Resolves when the share sheet closes. Rejects with an ApiError if a request fails. */
  exportData: () => Promise<void>;
  isExporting: boolean;
}

export function useExport(): AccountExporter {
  const { shareSheet } = usePlatform();
  const syncNow = useSyncNow();
  const [downloadExport] = exportApi.useDownloadExportMutation();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    setIsExporting(true);
    try {
      await syncNow();
      const fileName = `peaberry-${toCalendarDate(new Date())}.json`;
      const { uri } = await downloadExport({ fileName }).unwrap();
      // The file is not deleted: on Android the receiving app reads it after the sheet closes.
      await shareSheet.shareFile({ uri, fileName, mimeType: 'application/json' });
    } finally {
      setIsExporting(false);
    }
  }

  return { exportData, isExporting };
}
