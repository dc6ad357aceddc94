import type { NetworkStatus } from '../../platform/networkStatus';
import { readSetting } from './deviceSettings';

export const networkStatus: NetworkStatus = {
  subscribe: listener => {
    const subscription = new AbortController();
    // navigator.onLine is false on a computer without a network, where localhost still responds.
    let isBrowserOnline = true;
    const reportStatus = (): void =>
      listener(isBrowserOnline && readSetting('airplaneMode') !== 'on');
    const handleConnectionChange = (event: Event): void => {
      isBrowserOnline = event.type === 'online';
      reportStatus();
    };

    const options = { signal: subscription.signal };
    window.addEventListener('online', handleConnectionChange, options);
    window.addEventListener('offline', handleConnectionChange, options);
    window.addEventListener('storage', reportStatus, options);
    reportStatus();
    return () => subscription.abort();
  },
};
