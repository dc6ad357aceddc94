import type { CameraPermissionStatus } from '../../platform/camera';

/** State of the simulated phone. preview.html and the end-to-end tests write it to localStorage. */
export interface DeviceSettings {
  airplaneMode: 'on' | 'off';
  cameraBarcode: string;
  cameraImageUri: string;
  cameraPermission: CameraPermissionStatus;
  sessionToken: string;
}

export function getSettingKey(name: string): string {
  return `device.${name}`;
}

export function readSetting(name: keyof DeviceSettings): string | null {
  return localStorage.getItem(getSettingKey(name));
}

export function writeSetting<Name extends keyof DeviceSettings>(
  name: Name,
  value: DeviceSettings[Name],
): void {
  localStorage.setItem(getSettingKey(name), value);
  // Browsers send the storage event only to other documents.
  window.dispatchEvent(new Event('storage'));
}

export function subscribeToSettings(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
