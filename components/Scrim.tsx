import { clsx } from 'clsx';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useColors } from '../theme/useColors';

const FADE_TO_HEIGHT_RATIO = 0.3;

interface ScrimProps {
  transparentEdge: 'top' | 'bottom';
  opacity?: number;
  /** Sets the top and bottom offsets from the parent. */
  className: string;
}

/** Fades in the background color, to keep controls legible over a list or a photo. */
export function Scrim({ transparentEdge, opacity = 1, className }: ScrimProps): ReactElement {
  const { background } = useColors();
  const gradientId = useId();
  const startY = transparentEdge === 'top' ? 0 : 1;
  return (
    <View className={clsx('pointer-events-none absolute inset-x-0', className)}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={startY} x2={0} y2={1 - startY}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={FADE_TO_HEIGHT_RATIO} stopColor={background} stopOpacity={opacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
