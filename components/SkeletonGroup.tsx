import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../theme/motion';

const MIN_OPACITY = 0.5;
const REPEAT_INDEFINITELY = -1;

interface SkeletonGroupProps {
  className?: string;
  children: ReactNode;
}

/** Pulses its Skeleton blocks together and announces them as one loading indicator. */
export function SkeletonGroup({ className, children }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(MIN_OPACITY, { duration: durationsMs.pulse });
    opacity.set(withRepeat(fadeOut, REPEAT_INDEFINITELY, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" className={className}>
        {children}
      </View>
    </Animated.View>
  );
}
