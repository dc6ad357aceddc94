import type { NetworkStatus } from '../../platform/networkStatus';

export interface TestNetworkStatus extends NetworkStatus {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createTestNetworkStatus(initialIsOnline: boolean): TestNetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = initialIsOnline;
  return {
    isOnline: () => isOnline,
    setOnline: value => {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe: listener => {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}
