import type { AppStore, RootState } from '../../store/types';

/** Resolves as soon as `predicate` holds. Uses no timers, so it also works with fake ones. */
export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const checkState = (): void => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
