import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface HeroHeaderProps {
  color: string;
  children: ReactNode;
}

/** A tinted block that continues the `headerColor` of a Screen into its content. */
export function HeroHeader({ color, children }: HeroHeaderProps): ReactElement {
  return (
    <View className="mb-4 rounded-b-sheet" style={{ backgroundColor: color }}>
      {/* Fills the area that overscroll reveals on iOS. */}
      <View className="absolute inset-x-0 -top-96 h-96" style={{ backgroundColor: color }} />
      {children}
    </View>
  );
}
