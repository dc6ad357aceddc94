import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../platform/networkStatus';
import { appLifecycle } from './appLifecycle';

// The reachability probe would poll a third-party server. A failed API request says as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus: NetworkStatus = {
  subscribe: listener => {
    const subscriptions = [
      // `isConnected` is null while unknown, which must not block requests.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
      // iOS reports no change that happens while the app is in the background.
      appLifecycle.subscribe(isForeground => {
        if (isForeground) {
          void NetInfo.refresh();
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};
