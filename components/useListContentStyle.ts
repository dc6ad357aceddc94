import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER } from '../theme/layout';

/** Height that the tab bar, or outside the tabs the home bar, covers at the bottom of a screen. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

/** Padding for the content container of a list that fills its screen. */
export function useListContentStyle(): { paddingHorizontal: number; paddingBottom: number } {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({ paddingHorizontal: SCREEN_GUTTER, paddingBottom: bottomInset + SCREEN_GUTTER }),
    [bottomInset],
  );
}
