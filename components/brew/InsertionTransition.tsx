import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../../theme/motion';

const MAX_AGE_MS = 1000;
const SLIDE_DISTANCE = 16;

interface InsertionTransitionProps {
  brewedAt: string;
  children: ReactNode;
}

/** Slides in a brew that was just logged. A mount animation would miss it: rows are recycled. */
export function InsertionTransition({
  brewedAt,
  children,
}: InsertionTransitionProps): ReactElement {
  const progress = useSharedValue(1);

  useLayoutEffect(() => {
    if (Math.abs(Date.now() - Date.parse(brewedAt)) < MAX_AGE_MS) {
      progress.set(0);
      progress.set(withTiming(1, { duration: durationsMs.medium }));
    }
  }, [brewedAt, progress]);

  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
