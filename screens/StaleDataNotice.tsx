import type { ReactElement } from 'react';
import { OfflineNotice } from '../components/OfflineNotice';
import { useIsOnline } from '../hooks/useIsOnline';

/** Goes above cached server data. Renders nothing while the device is online. */
export function StaleDataNotice(): ReactElement | null {
  return useIsOnline() ? null : <OfflineNotice message="This may be out of date" />;
}
