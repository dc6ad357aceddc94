import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { usePlatform } from '../platform/PlatformProvider';

function getTodayMs(): number {
  return startOfToday().getTime();
}

function subscribeToMidnight(listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleListener(): void {
    timeoutId = setTimeout(() => {
      listener();
      scheduleListener();
    }, startOfTomorrow().getTime() - Date.now());
  }
  scheduleListener();
  return () => clearTimeout(timeoutId);
}

/** Returns local midnight of the current day. It updates at midnight and on foregrounding. */
export function useToday(): Date {
  const { appLifecycle } = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [subscribeToMidnight(listener), appLifecycle.subscribe(listener)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [appLifecycle],
  );
  const todayMs = useSyncExternalStore(subscribe, getTodayMs);
  return useMemo(() => new Date(todayMs), [todayMs]);
}
