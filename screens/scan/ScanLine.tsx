import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const SWEEP_DURATION_MS = 1400;

/** Moves a line up and down its parent. Renders nothing under reduced motion. */
export function ScanLine(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View
      className="absolute inset-x-2 inset-y-5"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <Animated.View style={animatedStyle}>
        <View className="-mt-3 h-6 justify-center bg-accent/20">
          <View className="h-0.5 bg-accent" />
        </View>
      </Animated.View>
    </View>
  );
}
