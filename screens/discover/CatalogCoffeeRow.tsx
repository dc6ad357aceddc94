import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CoffeeRow } from '../../components/coffee/CoffeeRow';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { formatAverageRating } from '../../domain/coffeeFormat';
import { joinDetails } from '../../domain/text';
import type { Coffee } from '../../services/api/generated';

interface CatalogCoffeeRowProps {
  coffee: Coffee & { averageRating?: number | null };
  rank?: number;
  subtitle?: string;
  /** A count under the rating, such as `38 people`. */
  popularity?: string;
}

/** A row that opens the Coffee page. */
export function CatalogCoffeeRow({
  coffee,
  rank,
  subtitle = joinDetails([coffee.roasterName, coffee.originCountry]),
  popularity,
}: CatalogCoffeeRowProps): ReactElement {
  const navigation = useNavigation();
  const { averageRating = null } = coffee;
  const rankLabel = rank !== undefined && (
    <Typography variant="heading" tone="textMuted" className="-mr-2 min-w-6">
      {rank}
    </Typography>
  );
  const figures = (
    <View className="items-end">
      {averageRating !== null && (
        <View className="flex-row items-center gap-1">
          <Icon icon={Star} size={12} tone="rating" filled label="Average rating" />
          <Typography variant="captionStrong">{formatAverageRating(averageRating)}</Typography>
        </View>
      )}
      <Typography variant="caption" tone="textMuted">
        {popularity}
      </Typography>
    </View>
  );
  return (
    <Touchable onPress={() => navigation.navigate('Coffee', { coffeeId: coffee.id })}>
      <CoffeeRow
        coffee={coffee}
        subtitle={subtitle}
        tileSize={52}
        leading={rankLabel}
        trailing={figures}
        className="py-3"
      />
    </Touchable>
  );
}
