import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { BagPalette, MotifName } from '../../theme/bagDesign';

/** Draws each motif in the bag's 100 × 126 view box. The caller clips it to the outline. */
export const motifRenderers: Record<MotifName, (palette: BagPalette) => ReactElement> = {
  sunrise: ({ primary, secondary }) => (
    <G>
      <Circle cx={50} cy={58} r={22} fill={primary} />
      <Path d="M10 69q16-8 36 4t44 2v50H10z" fill={secondary} />
    </G>
  ),
  mountains: ({ primary, secondary }) => (
    <G>
      <Circle cx={66} cy={40} r={7} fill={primary} />
      <Path d="M10 80l24-38 18 26 11-12 27 32v36H10z" fill={secondary} />
    </G>
  ),
  leaves: ({ primary, secondary }) => (
    <G>
      <Path d="M50 78C30 76 22 60 24 37c20 3 30 18 26 41z" fill={primary} />
      <Path d="M50 78c0-20 10-32 28-35 2 20-8 33-28 35z" fill={secondary} />
    </G>
  ),
  rings: ({ primary, secondary }) => (
    <G fill="none" strokeWidth={7}>
      <Circle cx={50} cy={76} r={34} stroke={primary} />
      <Circle cx={50} cy={76} r={24} stroke={secondary} />
      <Circle cx={50} cy={76} r={14} stroke={primary} />
    </G>
  ),
  dots: ({ primary, secondary }) => (
    <G fill="none" strokeWidth={8} strokeLinecap="round" strokeDasharray="0.01 14">
      <Path d="M22 32h70M22 58h70M15 71h84M15 97h84M22 110h70" stroke={primary} />
      <Path d="M15 45h84M22 84h70" stroke={secondary} />
    </G>
  ),
  waves: ({ primary, secondary }) => (
    <G fill="none" strokeWidth={6}>
      <Path
        d="M5 38q9-8 18 0t18 0 18 0 18 0 18 0M5 66q9-8 18 0t18 0 18 0 18 0 18 0"
        stroke={primary}
      />
      <Path d="M5 52q9-8 18 0t18 0 18 0 18 0 18 0" stroke={secondary} />
    </G>
  ),
  arches: ({ primary, secondary }) => (
    <G fill="none" strokeWidth={7}>
      <Path d="M26 122V59a24 24 0 0 1 48 0v63" stroke={primary} />
      <Path d="M36 122V59a14 14 0 0 1 28 0v63" stroke={secondary} />
      <Path d="M43 122V59a7 7 0 0 1 14 0v63z" fill={primary} />
    </G>
  ),
  bean: ({ base, primary, secondary }) => (
    <G>
      <Path d="M10 96h80v28H10z" fill={secondary} />
      <G transform="rotate(28 50 52)">
        <Ellipse cx={50} cy={52} rx={17} ry={22} fill={primary} />
        <Path d="M51 29c-11 16 9 28-2 46" fill="none" stroke={base} strokeWidth={3} />
      </G>
    </G>
  ),
};
