import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import type { CoffeeNames } from '../../domain/bag/bag';
import { getBagDesign } from '../../theme/bagDesign';
import { BAG_HEIGHT, BAG_WIDTH, BagShape } from './BagShape';

interface BagArtworkProps {
  coffee: CoffeeNames;
  height: number;
}

/** A generated picture of a coffee's bag, shown in place of the owner's private photo. */
export function BagArtwork({ coffee, height }: BagArtworkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={(height * BAG_WIDTH) / BAG_HEIGHT}
        height={height}
        viewBox={`0 0 ${BAG_WIDTH} ${BAG_HEIGHT}`}
      >
        <BagShape design={getBagDesign(coffee)} />
      </Svg>
    </View>
  );
}
