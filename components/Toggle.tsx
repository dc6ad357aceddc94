import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs } from '../theme/motion';
import { Touchable } from './Touchable';

const THUMB_OFFSET = 20;

interface ToggleProps {
  /** Accessible name. It is not drawn. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: durationsMs.short }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="justify-center"
    >
      <View
        className={clsx(
          'w-[50px] items-start rounded-full p-[3px]',
          value ? 'bg-accent' : 'bg-text-muted/70',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
