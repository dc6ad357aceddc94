import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BagArtwork } from '../../components/coffee/BagArtwork';
import { useCoffeeTint } from '../../components/coffee/useCoffeeTint';
import { StarRating } from '../../components/StarRating';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { METHOD_LABELS } from '../../domain/brew/brew';
import type { PublicBrew } from '../../services/api/generated';

const BAG_HEIGHT_TO_WINDOW_WIDTH_RATIO = 0.22;

interface PublicBrewTileProps {
  brew: PublicBrew;
  onPress: () => void;
}

export function PublicBrewTile({ brew, onPress }: PublicBrewTileProps): ReactElement {
  const backgroundColor = useCoffeeTint(brew.coffee);
  const { width } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} className="w-1/3 px-[5px]">
      <View
        className="mb-1.5 aspect-square items-center justify-center rounded-card"
        style={{ backgroundColor }}
      >
        <BagArtwork coffee={brew.coffee} height={width * BAG_HEIGHT_TO_WINDOW_WIDTH_RATIO} />
      </View>
      <Typography variant="captionStrong" numberOfLines={1}>
        {brew.coffee.beanName}
      </Typography>
      {brew.rating === null ? (
        <Typography variant="label" tone="textMuted">
          {METHOD_LABELS[brew.method]}
        </Typography>
      ) : (
        <StarRating rating={brew.rating} />
      )}
    </Touchable>
  );
}
