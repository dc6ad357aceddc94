import type { AppLifecycle } from '../../platform/appLifecycle';

export interface TestAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export function createTestAppLifecycle(): TestAppLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    setForeground: isForeground => listeners.forEach(listener => listener(isForeground)),
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
