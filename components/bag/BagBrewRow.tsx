import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { METHOD_LABELS } from '../../domain/brew/brew';
import { formatFullRecipe } from '../../domain/brew/recipeFormat';
import type { BrewRecord } from '../../domain/records';
import { formatDay } from '../../domain/values/dates';
import { joinDetails } from '../../domain/values/text';
import { StarRating } from '../StarRating';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface BagBrewRowProps {
  brew: BrewRecord;
  today: Date;
  onPress: () => void;
  className?: string;
}

/** A brew in its bag's list. It shows the whole recipe in place of the coffee, for comparison. */
export function BagBrewRow({ brew, today, onPress, className }: BagBrewRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} className={clsx('gap-0.5', className)}>
      <View className="flex-row items-center gap-2">
        <Typography variant="bodyStrong" className="flex-1">
          {joinDetails([METHOD_LABELS[brew.method], formatDay(brew.brewedAt, today)])}
        </Typography>
        {brew.rating !== null && <StarRating rating={brew.rating} />}
      </View>
      <Typography variant="caption" tone="textMuted">
        {formatFullRecipe(brew) || 'No recipe recorded'}
      </Typography>
    </Touchable>
  );
}
