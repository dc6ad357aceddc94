import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useColors } from '../theme/useColors';

const GRADIENT_ID = 'tab-bar-scrim';

/** Fades out the content that scrolls under the tab bar and the home bar. */
export function TabBarScrim(): ReactElement {
  const { background } = useColors();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={GRADIENT_ID} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.6} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${GRADIENT_ID})`} />
      </Svg>
    </View>
  );
}
