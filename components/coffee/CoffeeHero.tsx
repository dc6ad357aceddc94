import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CoffeeNames } from '../../domain/bag';
import { HeroHeader } from '../HeroHeader';
import { BagArtwork } from './BagArtwork';
import { useCoffeeTint } from './useCoffeeTint';

const BAG_HEIGHT_TO_WINDOW_WIDTH_RATIO = 0.38;

interface CoffeeHeroProps {
  coffee: CoffeeNames;
  navigationBar?: ReactNode;
  /** The text column beside the bag. */
  children: ReactNode;
}

export function CoffeeHero({ coffee, navigationBar, children }: CoffeeHeroProps): ReactElement {
  const tint = useCoffeeTint(coffee);
  const { width } = useWindowDimensions();
  return (
    <HeroHeader color={tint}>
      {navigationBar && <View className="pt-12">{navigationBar}</View>}
      <View className="flex-row items-center pb-5 pl-gutter pr-2.5">
        <View className="flex-1 items-start gap-1">{children}</View>
        <BagArtwork coffee={coffee} height={width * BAG_HEIGHT_TO_WINDOW_WIDTH_RATIO} />
      </View>
    </HeroHeader>
  );
}
