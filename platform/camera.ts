import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  status: CameraPermissionStatus;
  /** Shows the system prompt. `status` holds the answer on the next render. */
  requestPermission: () => Promise<void>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary full-size photo. Rejects when the capture fails. */
  capturePhoto: () => Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  /** Pass whether the screen is focused. The view also pauses while the app is in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called repeatedly while an EAN or UPC barcode is in view. */
  onBarcodeRead: (barcode: string) => void;
  /** Called when the device has no usable camera or the camera session fails. */
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  usePermission: () => CameraPermission;
  /** Render only while the permission status is `granted`. */
  View: ComponentType<CameraViewProps>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}
