import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

/** True inside a subtree that is dark regardless of the system setting. */
export const ForcedDarkContext = createContext(false);

export function useIsDark(): boolean {
  const isForcedDark = useContext(ForcedDarkContext);
  return useColorScheme() === 'dark' || isForcedDark;
}

/** Color values for props that take no class name, such as an SVG fill. */
export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
