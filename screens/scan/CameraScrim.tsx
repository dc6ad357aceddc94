import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { darkColors } from '../../theme/colors';

/** Darkens the top and bottom of the preview so that the controls are legible over any scene. */
export function CameraScrim(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="cameraScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.08" stopColor={darkColors.background} stopOpacity={0.8} />
            <Stop offset="0.26" stopColor={darkColors.background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={darkColors.background} stopOpacity={0} />
            <Stop offset="0.78" stopColor={darkColors.background} stopOpacity={0.85} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#cameraScrim)" />
      </Svg>
    </View>
  );
}
