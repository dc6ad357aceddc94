import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BagFan } from '../../components/coffee/BagFan';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { formatCollectionEnd } from '../../domain/discover/coffeeFormat';
import { formatCount } from '../../domain/values/text';
import type { Collection } from '../../services/api/generated';
import { getIdentityColor } from '../../theme/bagDesign';

// Less than the window's width, so that the next card shows and invites scrolling.
const CARD_TO_WINDOW_WIDTH_RATIO = 0.77;
const FAN_HEIGHT_TO_CARD_WIDTH_RATIO = 0.32;

interface CollectionCardProps {
  collection: Collection;
  onPress: () => void;
}

export function CollectionCard({ collection, onPress }: CollectionCardProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth * CARD_TO_WINDOW_WIDTH_RATIO;
  return (
    <Touchable onPress={onPress}>
      <View
        className="min-h-36 grow flex-row items-center gap-1 rounded-hero py-4 pl-4 pr-3"
        style={{ width, backgroundColor: getIdentityColor(collection.title) }}
      >
        <View className="flex-1 gap-1.5">
          <Typography variant="title" tone="onInverse" numberOfLines={3} adjustsFontSizeToFit>
            {collection.title}
          </Typography>
          <Typography variant="caption" tone="onInverse">
            {formatCount(collection.coffees.length, 'coffee')}
            {'\n'}
            {formatCollectionEnd(collection)}
          </Typography>
        </View>
        <BagFan
          coffees={collection.coffees}
          height={(width * FAN_HEIGHT_TO_CARD_WIDTH_RATIO) / fontScale}
        />
      </View>
    </Touchable>
  );
}
