import type { NetworkStatus } from '../../platform/networkStatus';
import { readSetting } from './deviceSettings';

export const networkStatus: NetworkStatus = {
  subscribe: listener => {
    const subscription = new AbortController();
    const reportStatus = (): void =>
      listener(navigator.onLine && readSetting('airplaneMode') !== 'on');
    for (const eventName of ['online', 'offline', 'storage']) {
      window.addEventListener(eventName, reportStatus, { signal: subscription.signal });
    }
    reportStatus();
    return () => subscription.abort();
  },
};
