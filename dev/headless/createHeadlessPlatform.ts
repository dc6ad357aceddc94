import type { PlatformServices } from '../../platform/platformServices';
import { createMemoryStorage, createMemoryTokenStore } from '../testing/memoryStorage';
import { createTestAppLifecycle } from '../testing/testAppLifecycle';
import { createTestNetworkStatus, type TestNetworkStatus } from '../testing/testNetworkStatus';

export interface HeadlessPlatform extends PlatformServices {
  networkStatus: TestNetworkStatus;
  reportedErrors: unknown[];
}

function throwUnavailable(): never {
  throw new Error('the headless platform does not have this capability');
}

/** A WebSocket that never connects. Node 20 has no global one, and the feed saga needs it. */
export class InertWebSocket {
  close(): void {}
}

/** Runs the real store in plain Node, without React Native or Jest. */
export function createHeadlessPlatform(apiUrl: string): HeadlessPlatform {
  const reportedErrors: unknown[] = [];
  return {
    reportedErrors,
    appLifecycle: createTestAppLifecycle(),
    camera: {
      usePermission: throwUnavailable,
      View: throwUnavailable,
      openSettings: throwUnavailable,
    },
    config: { apiUrl, appVersion: '0.0.0', locale: 'en-GB' },
    crashReporter: { reportError: error => void reportedErrors.push(error) },
    DateTimePicker: throwUnavailable,
    documentPicker: { pickDocument: throwUnavailable },
    files: {
      persistPhoto: throwUnavailable,
      getPhotoUri: throwUnavailable,
      deletePhoto: throwUnavailable,
      downloadFile: throwUnavailable,
      readBytes: throwUnavailable,
      deleteTemporaryFile: throwUnavailable,
      clearTemporaryFiles: async () => {},
    },
    haptics: { playEffect: throwUnavailable },
    imageCache: { clear: async () => {} },
    imageResizer: { resizePhoto: throwUnavailable },
    networkStatus: createTestNetworkStatus(false),
    openStorage: createMemoryStorage(),
    photoPicker: { pickPhoto: throwUnavailable },
    shareSheet: { shareFile: throwUnavailable },
    splashScreen: { hide: throwUnavailable },
    tokenStore: createMemoryTokenStore(),
    uploader: { uploadImage: throwUnavailable },
  };
}
