import { version } from '../../package.json';
import type { PlatformServices } from '../../platform/platformServices';
import { appLifecycle } from './appLifecycle';
import { camera } from './camera';
import { DateTimeDialog } from './DateTimeDialog';
import { loadFiles } from './files';
import { imageResizer } from './imageResizer';
import { networkStatus } from './networkStatus';
import { documentPicker, photoPicker } from './pickers';
import { shareSheet } from './shareSheet';
import { openStorage, tokenStore } from './storage';
import { uploader } from './uploader';

export async function loadBrowserPlatform(): Promise<PlatformServices> {
  return {
    appLifecycle,
    camera,
    config: {
      apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
      appVersion: version,
      locale: navigator.language,
    },
    crashReporter: { reportError: error => console.error(error) },
    DateTimePicker: DateTimeDialog,
    documentPicker,
    files: await loadFiles(),
    haptics: { playEffect: effect => console.debug(`haptic effect: ${effect}`) },
    imageCache: { clear: async () => {} },
    imageResizer,
    networkStatus,
    openStorage,
    photoPicker,
    shareSheet,
    splashScreen: { hide: async () => document.getElementById('splash')?.remove() },
    tokenStore,
    uploader,
  };
}
