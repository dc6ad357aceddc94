import { useState, type ReactElement } from 'react';
import { useToast } from '../../components/ToastContext';
import { useBagScanner } from '../../hooks/scan/useBagScanner';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/PlatformProvider';
import { CameraAccessView } from './CameraAccessView';
import { CaptureView } from './CaptureView';
import { RecognitionProgressView } from './RecognitionProgressView';

const TITLES = { front: 'Scan a bag', back: 'Scan the back' };

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>): ReactElement {
  const side = route.params?.side ?? 'front';
  const { camera, photoPicker } = usePlatform();
  const permission = camera.usePermission();
  const { pendingPhotoUri, scanPhoto, cancelScan } = useBagScanner(side);
  const { showToast } = useToast();
  const [barcode, setBarcode] = useState<string | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  async function scanPhotoFrom(
    getPhotoUri: () => Promise<string | null>,
    photoBarcode: string | null,
  ): Promise<void> {
    try {
      const photoUri = await getPhotoUri();
      const scan = photoUri === null ? null : await scanPhoto(photoUri, photoBarcode);
      if (scan !== null) {
        openCoffeeReview(side === 'front' ? { scanId: scan.id } : {});
      }
    } catch {
      showToast({ variant: 'error', message: "We couldn't get that photo. Try again." });
    }
  }

  // popTo returns to the review that opened this screen, or else replaces this screen with one.
  function openCoffeeReview(params: { scanId?: string; barcode?: string }): void {
    navigation.popTo('CoffeeReview', params, { merge: true });
  }

  const actions = {
    title: TITLES[side],
    onClose: navigation.goBack,
    // A library photo can show another bag than the one whose barcode the camera read.
    onPickPhoto: (): void => void scanPhotoFrom(photoPicker.pickPhoto, null),
    onEnterManually: (): void => openCoffeeReview(barcode === null ? {} : { barcode }),
  };

  if (pendingPhotoUri !== null) {
    return (
      <RecognitionProgressView
        title={actions.title}
        photoUri={pendingPhotoUri}
        onCancel={cancelScan}
        onClose={actions.onClose}
      />
    );
  }
  if (permission.status !== 'granted') {
    const resolve =
      permission.status === 'denied' ? camera.openSettings : permission.requestPermission;
    return (
      <CameraAccessView {...actions} status={permission.status} onResolve={() => void resolve()} />
    );
  }
  if (hasCameraFailed) {
    return (
      <CameraAccessView {...actions} status="failed" onResolve={() => setHasCameraFailed(false)} />
    );
  }
  return (
    <CaptureView
      {...actions}
      hasBarcode={barcode !== null}
      onBarcodeRead={setBarcode}
      onCapture={capturePhoto => scanPhotoFrom(capturePhoto, barcode)}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
