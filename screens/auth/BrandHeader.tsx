import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BagFan } from '../../components/coffee/BagFan';
import { HeroHeader } from '../../components/HeroHeader';
import { Typography } from '../../components/Typography';
import { useIsShortWindow } from '../../theme/useWindowSize';

interface BrandHeaderProps {
  color: string;
}

export function BrandHeader({ color }: BrandHeaderProps): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <HeroHeader color={color}>
      <View className={clsx('items-center px-gutter', isShort ? 'pb-4 pt-2' : 'pb-6 pt-7')}>
        <BagFan height={isShort ? 88 : 168} />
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
