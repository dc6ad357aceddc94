import type { PlatformServices } from '../platform/platformServices';
import { readAppConfig } from './appConfig';
import { appLifecycle } from './appLifecycle';
import { camera } from './camera';
import { startCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { uploadImage } from './fileTransfer';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { imageResizer } from './imageResizer';
import { openStorage } from './keyValueStorage';
import { networkStatus } from './networkStatus';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { tokenStore } from './tokenStore';

export function createNativePlatform(): PlatformServices {
  const crashReporter = startCrashReporter();
  files.clearTemporaryFiles().catch(crashReporter.reportError);
  return {
    appLifecycle,
    camera,
    config: readAppConfig(),
    crashReporter,
    DateTimePicker,
    documentPicker,
    files,
    haptics,
    imageCache,
    imageResizer,
    networkStatus,
    openStorage,
    photoPicker,
    shareSheet,
    splashScreen,
    tokenStore,
    uploader: { uploadImage },
  };
}
