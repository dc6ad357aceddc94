import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAverageRating } from '../domain/discover/coffeeFormat';
import { STAR_POSITIONS, StarGlyph } from './StarGlyph';
import { Typography } from './Typography';

export function formatStarLabel(rating: number): string {
  return `${Number(rating.toFixed(1))} out of ${STAR_POSITIONS.length} stars`;
}

interface StarRatingProps {
  rating: number;
  size?: number;
  /** Draws one star and the number. */
  compact?: boolean;
}

export function StarRating({ rating, size = 13, compact = false }: StarRatingProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatStarLabel(rating)}
      className="flex-row items-center gap-px"
    >
      {compact ? (
        <>
          <StarGlyph position={1} rating={1} size={size} />
          <Typography variant="captionStrong" className="ml-0.5">
            {formatAverageRating(rating)}
          </Typography>
        </>
      ) : (
        STAR_POSITIONS.map(position => (
          <StarGlyph key={position} position={position} rating={rating} size={size} />
        ))
      )}
    </View>
  );
}
