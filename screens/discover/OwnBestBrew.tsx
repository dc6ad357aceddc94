import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { CoffeeNames } from '../../domain/bag/bag';
import { findBestBrew } from '../../domain/brew/bestBrew';
import { formatBrewSummary } from '../../domain/brew/recipeFormat';
import { formatCount } from '../../domain/values/text';
import { useOwnBrewsOfCoffee } from '../../hooks/brew/useOwnBrewsOfCoffee';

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
