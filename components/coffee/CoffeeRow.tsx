import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import type { CoffeeNames } from '../../domain/bag/bag';
import { attachUnits } from '../../domain/values/text';
import { useIsNarrowWindow } from '../../theme/useWindowSize';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { CoffeeTile } from './CoffeeTile';

const NARROW_TILE_SIZE = 44;

interface CoffeeRowProps {
  coffee: CoffeeNames;
  subtitle?: string;
  detail?: string;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it may hold its own buttons. */
  trailing?: ReactNode;
  tileSize?: number;
  onPress?: () => void;
  /** Further props of the pressable area, such as `onLongPress`. */
  pressableProps?: PressableProps;
  className?: string;
  'aria-label'?: string;
}

export function CoffeeRow({
  coffee,
  subtitle = coffee.roasterName,
  detail,
  leading,
  trailing,
  tileSize,
  onPress,
  pressableProps,
  className,
  'aria-label': ariaLabel,
}: CoffeeRowProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const summary = (
    <View className="flex-row items-center gap-3">
      {leading}
      <CoffeeTile coffee={coffee} size={isNarrow ? NARROW_TILE_SIZE : tileSize} />
      <View className="flex-1">
        <Typography variant="heading" numberOfLines={2}>
          {coffee.beanName}
        </Typography>
        <Typography variant="caption" tone="textMuted" numberOfLines={2}>
          {attachUnits(subtitle)}
        </Typography>
        {detail !== undefined && (
          <Typography variant="caption" tone="textMuted" numberOfLines={2}>
            {attachUnits(detail)}
          </Typography>
        )}
      </View>
    </View>
  );
  return (
    <View className={clsx('flex-row items-center gap-2', className)}>
      <View className="flex-1">
        {onPress ? (
          <Touchable
            {...pressableProps}
            aria-label={ariaLabel}
            onPress={() => onPress()}
            className="justify-center"
          >
            {summary}
          </Touchable>
        ) : (
          summary
        )}
      </View>
      {trailing}
    </View>
  );
}
