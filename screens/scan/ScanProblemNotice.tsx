import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/ToastContext';
import { useBagScanner } from '../../hooks/scan/useBagScanner';
import type { BagScans, Scan } from '../../hooks/scan/useBagScans';
import { getErrorText } from '../../services/api/errorText';

const SUBJECTS = { front: 'the bag', back: 'the back' };

interface ScanProblemNoticeProps {
  side: keyof BagScans;
  scan: Scan;
}

/** Says why `scan` filled no field. Renders nothing for a scan that found text. */
export function ScanProblemNotice({ side, scan }: ScanProblemNoticeProps): ReactElement | null {
  const { pendingPhotoUri, scanPhoto } = useBagScanner(side, scan.id);
  const { showToast } = useToast();

  function retryScan(): void {
    scanPhoto(scan.photoUri, scan.barcode).catch(() =>
      showToast({ variant: 'error', message: 'That photo is gone. Take it again.' }),
    );
  }

  if (pendingPhotoUri !== null) {
    return <Notice variant="neutral" message="Reading the label…" />;
  }
  if (scan.error !== null) {
    return (
      <Notice
        title={`We couldn't read ${SUBJECTS[side]}`}
        message={getErrorText(scan.error)}
        action={{ label: 'Retry', onPress: retryScan }}
      />
    );
  }
  if (scan.result?.hasText === false) {
    return (
      <Notice
        title={`We found no text on ${SUBJECTS[side]}`}
        message="Fill the frame with the label and avoid glare."
      />
    );
  }
  return null;
}
