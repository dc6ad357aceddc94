import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { CoffeeNames } from '../../domain/bag';
import { findBestBrew } from '../../domain/bestBrew';
import { formatBrewSummary } from '../../domain/recipeFormat';
import { formatCount } from '../../domain/text';
import { useOwnBrewsOfCoffee } from '../../hooks/useOwnBrewsOfCoffee';

interface OwnBestBrewProps {
  coffee: CoffeeNames;
}

/** Links to the viewer's best-rated brew of `coffee`, or the latest when none is rated. */
export function OwnBestBrew({ coffee }: OwnBestBrewProps): ReactElement | null {
  const navigation = useNavigation();
  const brews = useOwnBrewsOfCoffee(coffee);
  const bestBrew = brews.length > 1 ? findBestBrew(brews) : undefined;
  const brew = bestBrew ?? brews.at(0);
  if (brew === undefined) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Award}
        iconTone="accent"
        title={bestBrew ? `Your best of ${formatCount(brews.length, 'brew')}` : 'Your latest brew'}
        subtitle={formatBrewSummary(brew)}
        onPress={() => navigation.navigate('BrewDetail', { brewId: brew.id })}
      />
    </ListGroup>
  );
}
