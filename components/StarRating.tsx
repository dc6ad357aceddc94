import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAR_POSITIONS, StarGlyph } from './StarGlyph';

export function formatStarLabel(rating: number): string {
  return `${Number(rating.toFixed(1))} out of ${STAR_POSITIONS.length} stars`;
}

interface StarRatingProps {
  rating: number;
  size?: number;
}

export function StarRating({ rating, size = 13 }: StarRatingProps): ReactElement {
  return (
    <View accessible role="img" aria-label={formatStarLabel(rating)} className="flex-row gap-px">
      {STAR_POSITIONS.map(position => (
        <StarGlyph key={position} position={position} rating={rating} size={size} />
      ))}
    </View>
  );
}
