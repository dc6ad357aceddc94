import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import type { BagDesign } from '../../theme/bagDesign';
import { lightColors } from '../../theme/colors';
import { fontFamilies } from '../../theme/typography';
import { motifRenderers } from './bagMotifs';

export const BAG_WIDTH = 100;
export const BAG_HEIGHT = 126;

const OUTLINE_PATH = 'M20 8h60l1 16 5 88q0 8-8 8H22q-8 0-8-8l5-88z';
const SEAL_PATH = 'M0 0h100v20H0z';
const GUSSET_PATH = 'M74 20h26v104H77z';

interface BagShapeProps {
  design: BagDesign;
  transform?: string;
}

/** One bag as an SVG group of BAG_WIDTH × BAG_HEIGHT units. */
export function BagShape({ design, transform }: BagShapeProps): ReactElement {
  const clipId = useId();
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={OUTLINE_PATH} />
        </ClipPath>
      </Defs>
      <Ellipse cx={50} cy={121} rx={38} ry={3.5} fill="black" fillOpacity={0.13} />
      <G clipPath={`url(#${clipId})`}>
        <Rect width={BAG_WIDTH} height={BAG_HEIGHT} fill={design.palette.base} />
        {motifRenderers[design.motif](design.palette)}
        <Path d={SEAL_PATH} fill="black" fillOpacity={0.2} />
        <Path d={GUSSET_PATH} fill="black" fillOpacity={0.1} />
      </G>
      <Rect x={30} y={84} width={40} height={26} rx={3} fill={lightColors.background} />
      <Text
        x={50}
        y={102}
        textAnchor="middle"
        fontFamily={fontFamilies['serif-bold']}
        fontSize={14}
        fill={lightColors.text}
      >
        {design.initials}
      </Text>
    </G>
  );
}
