import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CoffeeNames } from '../../domain/bag/bag';
import { BagArtwork } from './BagArtwork';
import { useCoffeeTint } from './useCoffeeTint';

interface CoffeeTileProps {
  coffee: CoffeeNames;
  size?: number;
}

export function CoffeeTile({ coffee, size = 56 }: CoffeeTileProps): ReactElement {
  const backgroundColor = useCoffeeTint(coffee);
  return (
    <View
      className="items-center justify-center rounded-field"
      style={{ width: size, height: size, backgroundColor }}
    >
      <BagArtwork coffee={coffee} height={size * 0.82} />
    </View>
  );
}
