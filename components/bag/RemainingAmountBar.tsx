import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CoffeeNames } from '../../domain/bag/bag';
import { formatRemainingWeight, type RemainingAmount } from '../../domain/bag/bagInventory';
import { formatCount } from '../../domain/values/text';
import { getBagDesign } from '../../theme/bagDesign';
import { useIsDark } from '../../theme/useColors';
import { ProgressBar } from '../ProgressBar';
import { Typography } from '../Typography';

interface RemainingAmountBarProps {
  coffee: CoffeeNames;
  remaining: RemainingAmount;
}

export function RemainingAmountBar({ coffee, remaining }: RemainingAmountBarProps): ReactElement {
  // The darker bag colors have too little contrast with the dark theme's track.
  const color = useIsDark() ? undefined : getBagDesign(coffee).palette.base;
  return (
    <View className="gap-1.5">
      <ProgressBar progress={remaining.fraction} label="Coffee left" color={color} />
      <Typography variant="caption" tone="textMuted">
        <Typography variant="captionStrong">{formatRemainingWeight(remaining)}</Typography>
        {` · ${formatCount(remaining.cupCount, 'cup')}`}
      </Typography>
    </View>
  );
}
