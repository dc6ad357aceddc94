import { AppState } from 'react-native';
import type { AppLifecycle } from '../platform/appLifecycle';

export const appLifecycle: AppLifecycle = {
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` while a system prompt or Control Center covers the running app.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
