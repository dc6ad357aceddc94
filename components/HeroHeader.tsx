import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/useColors';

interface HeroHeaderProps {
  color?: string;
  children: ReactNode;
}

/** A tinted header that extends under the status bar. Pass it as the `hero` of a Screen. */
export function HeroHeader({ color, children }: HeroHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const backgroundColor = color ?? colors.surfaceMuted;
  return (
    <View className="mb-4 rounded-b-sheet" style={{ backgroundColor, paddingTop: insets.top }}>
      {/* Continues the tint into the area that overscroll reveals on iOS. */}
      <View className="absolute inset-x-0 -top-96 h-96" style={{ backgroundColor }} />
      {children}
    </View>
  );
}
