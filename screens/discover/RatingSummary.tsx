import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StarRating } from '../../components/StarRating';
import { Typography } from '../../components/Typography';
import { formatAverageRating } from '../../domain/discover/coffeeFormat';
import { RATING_RANGE, RATING_STEP } from '../../domain/limits';
import { formatCount } from '../../domain/values/text';
import type { CoffeeDetail } from '../../services/api/generated';

interface RatingSummaryProps {
  coffee: CoffeeDetail;
}

export function RatingSummary({ coffee }: RatingSummaryProps): ReactElement {
  const { averageRating, ratingHistogram, publicBrewCount } = coffee;
  const brewCountLabel = (
    <Typography variant="caption" tone="textMuted">
      {publicBrewCount > 0
        ? formatCount(publicBrewCount, 'public brew')
        : 'Yours could be the first.'}
    </Typography>
  );
  if (averageRating === null) {
    return (
      <Card>
        <Typography variant="heading">No public ratings yet</Typography>
        {brewCountLabel}
      </Card>
    );
  }
  const maxCount = Math.max(...ratingHistogram);
  const modalRating = RATING_RANGE.min + ratingHistogram.lastIndexOf(maxCount) * RATING_STEP;
  return (
    <Card className="flex-row items-end gap-5">
      <View>
        <Typography variant="display">{formatAverageRating(averageRating)}</Typography>
        <StarRating rating={Number(formatAverageRating(averageRating))} size={15} />
        {brewCountLabel}
      </View>
      <View
        accessible
        role="img"
        aria-label={`Most often rated ${modalRating} out of 5`}
        className="h-[68px] flex-1 flex-row items-end gap-1"
      >
        {ratingHistogram.map((count, index) => (
          <View
            key={index}
            className={clsx(
              'min-h-1 flex-1 rounded',
              count === maxCount ? 'bg-rating' : 'bg-border',
            )}
            style={{ height: `${(100 * count) / maxCount}%` }}
          />
        ))}
      </View>
    </Card>
  );
}
