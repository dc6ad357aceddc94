import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CoffeeRow } from '../../components/coffee/CoffeeRow';
import { Icon } from '../../components/Icon';
import { StarRating } from '../../components/StarRating';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../domain/values/text';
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
    <View className="max-w-[22%] items-end">
      {averageRating !== null && <StarRating rating={averageRating} compact />}
      <Typography variant="caption" tone="textMuted" className="text-right">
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
        trailing={
          popularity === undefined ? (
            <Icon icon={ChevronRight} size={18} tone="textMuted" />
          ) : (
            figures
          )
        }
        className="py-3"
      />
    </Touchable>
  );
}
