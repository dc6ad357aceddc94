import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { usePlatform } from '../../platform/PlatformProvider';
import { toApiError } from '../../services/api/apiError';
import { uploadApi } from '../../services/api/uploadApi';
import { useAppDispatch } from '../../store/hooks';
import { backScanned, frontScanned, type BagScans, type Scan } from '../../store/scan/slice';

interface BagScanner {
  /** The photo that is being read, or null while idle. */
  pendingPhotoUri: string | null;
  /**
   * Resizes and reads a photo, and stores the outcome for Coffee review. Resolves to null when
   * cancelled. A failed request is an outcome too; only an unreadable file rejects.
   */
  scanPhoto: (photoUri: string, barcode: string | null) => Promise<Scan | null>;
  cancelScan: () => void;
}

/** With `retriedScanId`, the outcome replaces that scan and keeps its id. */
export function useBagScanner(side: keyof BagScans, retriedScanId?: string): BagScanner {
  const { imageResizer } = usePlatform();
  const dispatch = useAppDispatch();
  const [sendPhoto] = uploadApi.endpoints.scanPhoto.useMutation();
  const [pendingPhotoUri, setPendingPhotoUri] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function scanPhoto(photoUri: string, barcode: string | null): Promise<Scan | null> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setPendingPhotoUri(photoUri);
    try {
      const photo = await imageResizer.resizePhoto(photoUri);
      if (signal.aborted) {
        return null;
      }
      const request = sendPhoto({ imageUri: photo.uri, barcode });
      signal.addEventListener('abort', () => request.abort());
      const { data, error } = await request;
      if (signal.aborted) {
        return null;
      }
      const scan: Scan = {
        id: retriedScanId ?? createUuid(),
        photoUri: photo.uri,
        barcode,
        result: data ?? null,
        error: error ? toApiError(error) : null,
      };
      dispatch(side === 'front' ? frontScanned(scan) : backScanned(scan));
      return scan;
    } finally {
      if (!signal.aborted) {
        setPendingPhotoUri(null);
      }
    }
  }

  function cancelScan(): void {
    abortControllerRef.current?.abort();
    setPendingPhotoUri(null);
  }

  return { pendingPhotoUri, scanPhoto, cancelScan };
}
