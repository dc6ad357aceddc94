import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatSharedRecipe } from '../../domain/brew/recipeFormat';
import { joinDetails } from '../../domain/values/text';
import type { Coffee, PublicBrew } from '../../services/api/generated';
import { Card } from '../Card';
import { CoffeeTile } from '../coffee/CoffeeTile';
import { Icon } from '../Icon';
import { StarRating } from '../StarRating';
import { Typography } from '../Typography';

interface PostAttachmentProps {
  coffee: Coffee;
  brew: PublicBrew | null;
  onOpenCoffee: (coffeeId: string) => void;
}

export function PostAttachment({ coffee, brew, onOpenCoffee }: PostAttachmentProps): ReactElement {
  const rating = brew?.rating ?? null;
  const details = brew
    ? formatSharedRecipe(brew)
    : joinDetails([coffee.roasterName, coffee.originCountry]);

  return (
    <Card variant="inset" padding="small" onPress={() => onOpenCoffee(coffee.id)}>
      <View className="flex-row items-center gap-3 pr-1">
        <CoffeeTile coffee={coffee} size={48} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Typography variant="heading" numberOfLines={2} className="shrink">
              {coffee.beanName}
            </Typography>
            {rating !== null && <StarRating rating={rating} />}
          </View>
          <Typography variant="caption" tone="textMuted" numberOfLines={2}>
            {details}
          </Typography>
        </View>
        {brew === null && <Icon icon={ChevronRight} tone="textMuted" />}
      </View>
    </Card>
  );
}
