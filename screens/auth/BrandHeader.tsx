import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BagFan } from '../../components/coffee/BagFan';
import { HeroHeader } from '../../components/HeroHeader';
import { Typography } from '../../components/Typography';

const FAN_TO_WINDOW_HEIGHT_RATIO = 0.2;

interface BrandHeaderProps {
  color: string;
}

export function BrandHeader({ color }: BrandHeaderProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <HeroHeader color={color}>
      <View className="items-center px-gutter pb-6 pt-7">
        <BagFan height={height * FAN_TO_WINDOW_HEIGHT_RATIO} />
        <Typography role="heading" variant="display">
          Peaberry
        </Typography>
        <Typography tone="textMuted" className="text-center">
          Remember every good cup.
        </Typography>
      </View>
    </HeroHeader>
  );
}
