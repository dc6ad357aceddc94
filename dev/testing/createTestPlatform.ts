import type { CameraPermissionStatus } from '../../platform/camera';
import type { DocumentPicker } from '../../platform/documentPicker';
import type { ImageResizer } from '../../platform/imageResizer';
import type { PhotoPicker } from '../../platform/photoPicker';
import type { PlatformServices } from '../../platform/platformServices';
import type { ShareSheet } from '../../platform/shareSheet';
import { UploadError, type Uploader } from '../../platform/uploader';
import { createMemoryStorage, createMemoryTokenStore } from './memoryStorage';
import { createTestAppLifecycle, type TestAppLifecycle } from './testAppLifecycle';
import { createTestCamera, type TestCamera } from './testCamera';
import { TestDateTimePicker } from './TestDateTimePicker';
import { createTestFiles, type TestFiles } from './testFiles';
import { createTestNetworkStatus, type TestNetworkStatus } from './testNetworkStatus';

export interface TestPlatform extends PlatformServices {
  appLifecycle: TestAppLifecycle;
  camera: TestCamera;
  documentPicker: jest.Mocked<DocumentPicker>;
  files: TestFiles;
  imageResizer: jest.Mocked<ImageResizer>;
  networkStatus: TestNetworkStatus;
  photoPicker: jest.Mocked<PhotoPicker>;
  shareSheet: jest.Mocked<ShareSheet>;
  uploader: jest.Mocked<Uploader>;
}

export interface TestPlatformOptions {
  cameraPermission?: CameraPermissionStatus;
  isOnline?: boolean;
}

/** One simulated phone. Passing the same object to a second App simulates a restart. */
export function createTestPlatform({
  cameraPermission = 'granted',
  isOnline = true,
}: TestPlatformOptions = {}): TestPlatform {
  return {
    appLifecycle: createTestAppLifecycle(),
    camera: createTestCamera(cameraPermission),
    config: { apiUrl: 'https://api.peaberry.test', appVersion: '1.0.0', locale: 'en-GB' },
    crashReporter: { reportError: jest.fn() },
    DateTimePicker: TestDateTimePicker,
    documentPicker: { pickDocument: jest.fn(async () => null) },
    files: createTestFiles(),
    haptics: { playEffect: jest.fn() },
    imageCache: { clear: jest.fn(async () => {}) },
    imageResizer: {
      resizePhoto: jest.fn(async uri => ({ uri, width: 1200, height: 1600 })),
    },
    networkStatus: createTestNetworkStatus(isOnline),
    openStorage: createMemoryStorage(),
    photoPicker: { pickPhoto: jest.fn(async () => 'file:///tmp/picked.jpg') },
    shareSheet: { shareFile: jest.fn(async _file => {}) },
    splashScreen: { hide: jest.fn(async () => {}) },
    tokenStore: createMemoryTokenStore(),
    uploader: { uploadImage: jest.fn(_request => Promise.reject(new UploadError('network'))) },
  };
}
