import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme/useColors';

/** Returns a list's themed `refreshControl`. Scroll views clone it, so it cannot be a wrapper. */
export function useRefreshControl(
  isRefreshing: boolean,
  onRefresh: () => void,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
