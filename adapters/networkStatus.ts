import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../platform/networkStatus';

// The reachability probe would poll a third-party server. A failed API request says as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus: NetworkStatus = {
  // `isConnected` is null while unknown, which must not block requests.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
