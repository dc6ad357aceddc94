import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '../theme/useColors';

export const STAR_POSITIONS = [1, 2, 3, 4, 5];

const FULL_STAR_PATH = 'M12 2l3.1 6.3 6.9 1-5 4.9 1.2 6.9-6.2-3.3-6.2 3.3L7 14.2 2 9.3l6.9-1z';
const HALF_STAR_PATH = 'M12 2v15.8l-6.2 3.3L7 14.2 2 9.3l6.9-1z';

interface StarGlyphProps {
  /** One-based position of this star in the row. */
  position: number;
  rating: number;
  size: number;
  /** Outlines an empty star, which gives a control enough contrast. */
  outlined?: boolean;
}

/** One star of a rating, which is rounded to the nearest half step. */
export function StarGlyph({
  position,
  rating,
  size,
  outlined = false,
}: StarGlyphProps): ReactElement {
  const colors = useColors();
  const roundedRating = Math.round(rating * 2) / 2;
  const isFull = roundedRating >= position;
  const fill = isFull ? colors.rating : colors[outlined ? 'surface' : 'border'];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" strokeWidth={1.5} strokeLinejoin="round">
      <Path d={FULL_STAR_PATH} fill={fill} stroke={outlined ? colors.rating : fill} />
      {roundedRating === position - 0.5 && (
        <Path d={HALF_STAR_PATH} fill={colors.rating} stroke={colors.rating} />
      )}
    </Svg>
  );
}
