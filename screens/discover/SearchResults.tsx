import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { DividedList } from '../../components/DividedList';
import { formatCount } from '../../domain/values/text';
import { useDiscoverySearch } from '../../hooks/discover/useDiscovery';
import type { SearchSegment } from '../../services/api/generated';
import { QueryErrorView } from '../QueryErrorView';
import { CatalogCoffeeRow } from './CatalogCoffeeRow';
import { NoSearchResults } from './NoSearchResults';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  query: string;
  segment: SearchSegment;
}

export function SearchResults({ query, segment }: SearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const { data, error, retry } = useDiscoverySearch(query, segment);
  if (data === undefined) {
    return error ? <QueryErrorView error={error} onRetry={retry} /> : <CoffeeListSkeleton />;
  }
  if (data[segment].length === 0) {
    return <NoSearchResults segment={segment} />;
  }
  // The server fills only the requested segment's list.
  return (
    <DividedList>
      {data.roasters.map(roaster => (
        <SearchResultRow
          key={roaster.id}
          name={roaster.name}
          subtitle={formatCount(roaster.coffeeCount, 'coffee')}
          onPress={() => navigation.navigate('Roaster', { roasterId: roaster.id })}
        />
      ))}
      {data.coffees.map(coffee => (
        <CatalogCoffeeRow
          key={coffee.id}
          coffee={coffee}
          popularity={formatCount(coffee.publicBrewCount, 'brew')}
        />
      ))}
      {data.users.map(user => (
        <SearchResultRow
          key={user.id}
          name={user.displayName}
          subtitle={`@${user.handle}`}
          avatarKey={user.avatarKey}
          onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        />
      ))}
    </DividedList>
  );
}
