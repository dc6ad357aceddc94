import type { AppConfig } from './appConfig';
import type { AppLifecycle } from './appLifecycle';
import type { Camera } from './camera';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { ImageCache } from './imageCache';
import type { ImageResizer } from './imageResizer';
import type { OpenStorage } from './keyValueStorage';
import type { NetworkStatus } from './networkStatus';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { SplashScreen } from './splashScreen';
import type { TokenStore } from './tokenStore';
import type { Uploader } from './uploader';

/** Every device capability that the app uses. The entry point supplies the implementation. */
export interface PlatformServices {
  appLifecycle: AppLifecycle;
  camera: Camera;
  config: AppConfig;
  crashReporter: CrashReporter;
  DateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  imageCache: ImageCache;
  imageResizer: ImageResizer;
  networkStatus: NetworkStatus;
  openStorage: OpenStorage;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  tokenStore: TokenStore;
  uploader: Uploader;
}
