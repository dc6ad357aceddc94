import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../theme/motion';

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  children: ReactNode;
}

/** Positions `children` behind the selected one of `itemCount` siblings of equal width. */
export function SlidingIndicator({
  selectedIndex,
  itemCount,
  children,
}: SlidingIndicatorProps): ReactElement {
  const widthPercent = 100 / itemCount;
  const offsetStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPercent}%` as const, { duration: durationsMs.medium }),
  }));
  return (
    <View className="pointer-events-none absolute inset-0">
      <Animated.View style={[{ height: '100%', width: `${widthPercent}%` }, offsetStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}
