import {
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { Camera, CameraPermission, CameraViewProps } from '../../platform/camera';
import {
  readSetting,
  subscribeToSettings,
  writeSetting,
  type DeviceSettings,
} from './deviceSettings';
import { encodeJpeg } from './imageResizer';

const DEFAULT_IMAGE_URI = '/bags/gatomboya.jpg';
const CAPTURE_JPEG_QUALITY = 0.95;

function useSetting(name: keyof DeviceSettings): string | null {
  return useSyncExternalStore(subscribeToSettings, () => readSetting(name));
}

async function grantPermission(): Promise<void> {
  writeSetting('cameraPermission', 'granted');
}

function usePermission(): CameraPermission {
  const setting = useSetting('cameraPermission');
  const status = setting === 'granted' || setting === 'denied' ? setting : 'undetermined';
  return { status, requestPermission: grantPermission };
}

function CameraView({
  ref,
  isActive,
  isTorchOn,
  onBarcodeRead,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  const imageUri = useSetting('cameraImageUri') ?? DEFAULT_IMAGE_URI;
  const barcode = useSetting('cameraBarcode');

  useImperativeHandle(ref, () => ({
    // Copies the displayed pixels, so that a capture needs no network, as on a phone.
    capturePhoto: async () => {
      const image = imageRef.current;
      if (image === null) {
        throw new Error('capturePhoto was called after the camera view unmounted');
      }
      await image.decode();
      const size = { width: image.naturalWidth, height: image.naturalHeight };
      return URL.createObjectURL(await encodeJpeg(image, size, CAPTURE_JPEG_QUALITY));
    },
  }));

  useEffect(() => {
    if (isActive && barcode) {
      onBarcodeRead(barcode);
    }
  }, [barcode, isActive, onBarcodeRead]);

  return (
    <View style={style}>
      <img
        ref={imageRef}
        src={imageUri}
        alt=""
        onError={() => onError(new Error(`cameraImageUri ${imageUri} failed to load`))}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          filter: isTorchOn ? 'brightness(1.25)' : 'none',
        }}
      />
    </View>
  );
}

/** `openSettings` stands in for a user who turns the permission on in the system settings. */
export const camera: Camera = { usePermission, View: CameraView, openSettings: grantPermission };
