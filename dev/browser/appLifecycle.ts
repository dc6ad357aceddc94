import type { AppLifecycle } from '../../platform/appLifecycle';

export const appLifecycle: AppLifecycle = {
  subscribe: listener => {
    const reportVisibility = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportVisibility);
    return () => document.removeEventListener('visibilitychange', reportVisibility);
  },
};
