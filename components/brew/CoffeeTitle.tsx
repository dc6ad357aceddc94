import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BagRecord } from '../../domain/records';
import { joinDetails } from '../../domain/values/text';
import { HeroTitle } from '../HeroTitle';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface CoffeeTitleProps {
  bag: BagRecord;
  onOpenCoffee: (coffeeId: string) => void;
}

/** A bag's names in a hero header. They link to the coffee's page once the bag has synced. */
export function CoffeeTitle({ bag, onOpenCoffee }: CoffeeTitleProps): ReactElement {
  const { coffeeId } = bag;
  const names = (
    <View className="max-w-full gap-0.5">
      <HeroTitle title={bag.beanName} />
      <View className="flex-row items-center">
        <Typography tone="textMuted" numberOfLines={2} className="shrink">
          {joinDetails([bag.roasterName, bag.originCountry])}
        </Typography>
        {coffeeId !== null && <Icon icon={ChevronRight} size={16} tone="textMuted" />}
      </View>
    </View>
  );
  if (coffeeId === null) {
    return names;
  }
  return (
    <Touchable role="link" onPress={() => onOpenCoffee(coffeeId)} className="max-w-full">
      {names}
    </Touchable>
  );
}
