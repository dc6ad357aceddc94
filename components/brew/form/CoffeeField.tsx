import Bean from 'lucide-react-native/icons/bean';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CoffeeNames } from '../../../domain/bag/bag';
import { formatDayAndTime } from '../../../domain/values/dates';
import { joinDetails } from '../../../domain/values/text';
import { Card } from '../../Card';
import { CoffeeRow } from '../../coffee/CoffeeRow';
import { ListRow } from '../../ListRow';
import { Typography } from '../../Typography';

interface CoffeeFieldProps {
  coffee: CoffeeNames | null;
  brewedAt: string;
  onPress: () => void;
}

export function CoffeeField({ coffee, brewedAt, onPress }: CoffeeFieldProps): ReactElement {
  if (coffee === null) {
    return (
      <Card padding="small" aria-label="Choose a coffee" onPress={onPress}>
        <View className="px-1.5">
          <ListRow
            icon={Bean}
            iconTone="accent"
            title="Choose a coffee"
            subtitle="Pick a bag, or scan a new one"
            hasChevron
          />
        </View>
      </Card>
    );
  }
  return (
    <Card padding="small" aria-label={`Change coffee: ${coffee.beanName}`} onPress={onPress}>
      <CoffeeRow
        coffee={coffee}
        subtitle={joinDetails([coffee.roasterName, formatDayAndTime(brewedAt, new Date())])}
        tileSize={46}
        trailing={
          <Typography variant="captionStrong" tone="accent" className="pr-1.5">
            Change
          </Typography>
        }
      />
    </Card>
  );
}
