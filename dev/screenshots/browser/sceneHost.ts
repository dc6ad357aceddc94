import type { InitialState } from '@react-navigation/native';
import type { DeviceSettings } from '../../browser/deviceSettings';

/** The app never receives a response with this status, so its request stays in flight. */
export const STALLED_STATUS = 299;

/** Lets the screenshot runner relaunch the app without loading its bundle again. */
interface SceneHost {
  stopApp: () => void;
  /** Resets the simulated phone to `settings` and starts a new store. */
  startStore: (settings: Partial<DeviceSettings>) => Promise<void>;
  isLogbookRestored: () => boolean;
  showApp: (initialState: InitialState | undefined) => void;
  /** Resolves once every image has loaded and the document has stopped changing. */
  waitUntilStable: () => Promise<void>;
  auditLayout: () => string[];
}

declare global {
  interface Window {
    sceneHost: SceneHost;
  }
}
