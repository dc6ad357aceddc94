import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';
import type { CoffeeNames } from '../../domain/bag/bag';
import { formatBrewSummary } from '../../domain/brew/recipeFormat';
import type { BrewRecord } from '../../domain/records';
import type { PublicBrew } from '../../services/api/generated';
import { useIsNarrowWindow } from '../../theme/useWindowSize';
import { CoffeeRow } from '../coffee/CoffeeRow';
import { StarRating } from '../StarRating';
import { TextButton } from '../TextButton';
import { SyncBadge } from './SyncBadge';
import { VisibilityIcon } from './VisibilityIcon';

interface BrewRowProps {
  brew: BrewRecord | PublicBrew;
  coffee: CoffeeNames;
  /** Replaces the roaster's name. */
  subtitle?: string;
  onPress?: () => void;
  /** Adds a Rate button to an unrated brew. */
  onRate?: () => void;
  pressableProps?: PressableProps;
}

export function BrewRow({ brew, onRate, ...rowProps }: BrewRowProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <CoffeeRow
      {...rowProps}
      detail={formatBrewSummary(brew)}
      className="py-3"
      trailing={
        <View className="items-end gap-1">
          {brew.rating !== null && <StarRating rating={brew.rating} compact={isNarrow} />}
          {brew.rating === null && onRate && (
            <TextButton
              label="Rate"
              aria-label={`Rate ${rowProps.coffee.beanName}`}
              size="small"
              onPress={onRate}
              className="z-10 -my-3 -mr-1.5"
            />
          )}
          {'visibility' in brew && (
            <View className="min-h-6 flex-row items-center gap-1.5">
              <SyncBadge record={brew} />
              <VisibilityIcon visibility={brew.visibility} size={16} />
            </View>
          )}
        </View>
      }
    />
  );
}
