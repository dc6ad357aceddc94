import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CoffeeNames } from '../../domain/bag/bag';
import { HeroHeader } from '../HeroHeader';
import { BagArtwork } from './BagArtwork';
import { useCoffeeTint } from './useCoffeeTint';

const BAG_HEIGHT_TO_WINDOW_WIDTH_RATIO = 0.38;

interface CoffeeHeroProps {
  coffee: CoffeeNames;
  /** The text column beside the bag. */
  children: ReactNode;
}

/** Pass it as the `hero` of a Screen whose `headerColor` is the coffee's tint. */
export function CoffeeHero({ coffee, children }: CoffeeHeroProps): ReactElement {
  const tint = useCoffeeTint(coffee);
  const { width, fontScale } = useWindowDimensions();
  return (
    <HeroHeader color={tint}>
      <View className="flex-row items-center pb-5 pl-gutter pr-2.5">
        <View className="flex-1 items-start gap-1">{children}</View>
        <BagArtwork
          coffee={coffee}
          height={(width * BAG_HEIGHT_TO_WINDOW_WIDTH_RATIO) / fontScale}
        />
      </View>
    </HeroHeader>
  );
}
