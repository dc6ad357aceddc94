import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useRefreshControl } from '../components/useRefreshControl';
import { useOnlineAction } from './useOnlineAction';

/** Returns a `refreshControl` that calls `refresh` and shows its failure in a toast. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { isRunning, runAction } = useOnlineAction();
  return useRefreshControl(isRunning, () => runAction(refresh));
}
