import { setupListeners } from '@reduxjs/toolkit/query';
import type { PlatformServices } from '../../platform/platformServices';
import type { AppStore } from '../types';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
  selectIsOnline,
} from './slice';

/**
 * Forwards connectivity and foreground changes to the device slice and to RTK Query, which then
 * refetches. Returns the function that unsubscribes.
 */
export function subscribeToDevice(
  { dispatch, getState }: AppStore,
  platform: PlatformServices,
): () => void {
  return setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
    const unsubscribeFromNetwork = platform.networkStatus.subscribe(isOnline => {
      if (isOnline !== selectIsOnline(getState())) {
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      }
    });
    const unsubscribeFromLifecycle = platform.appLifecycle.subscribe(isForeground => {
      if (isForeground !== selectIsForeground(getState())) {
        dispatch(foregroundChanged(isForeground));
        dispatch(isForeground ? onFocus() : onFocusLost());
      }
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
    };
  });
}
