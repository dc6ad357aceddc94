import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { CoffeeRow } from '../../components/coffee/CoffeeRow';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { SectionTitle } from '../../components/SectionTitle';
import type { CollectionCoffee } from '../../domain/discover/collectionForm';
import {
  isSearchQuery,
  useDiscoveryLists,
  useDiscoverySearch,
} from '../../hooks/discover/useDiscovery';
import { QueryErrorView } from '../QueryErrorView';

const SUGGESTION_COUNT = 5;

interface CoffeeSearchResultsProps {
  query: string;
  selectedIds: string[];
  canAdd: boolean;
  onToggle: (coffee: CollectionCoffee) => void;
}

/** Suggests trending coffees until `query` is long enough to search for. */
export function CoffeeSearchResults({
  query,
  selectedIds,
  canAdd,
  onToggle,
}: CoffeeSearchResultsProps): ReactElement {
  const isSearching = isSearchQuery(query);
  const search = useDiscoverySearch(query, 'coffees');
  const lists = useDiscoveryLists();
  const { data, error, retry } = isSearching ? search : lists;

  if (data === undefined) {
    return error ? (
      <QueryErrorView compact error={error} onRetry={retry} />
    ) : (
      <CoffeeListSkeleton rowCount={3} />
    );
  }
  const coffees = isSearching ? data.coffees : data.trending.slice(0, SUGGESTION_COUNT);
  if (coffees.length === 0) {
    return (
      <EmptyView
        compact
        icon={Search}
        title={isSearching ? 'No one has logged that yet' : 'Search for a coffee'}
        message="A collection lists coffees that people have logged publicly."
      />
    );
  }
  return (
    <>
      {!isSearching && <SectionTitle title="Trending now" />}
      {coffees.map(({ id, roasterName, beanName }) => {
        const coffee = { id, roasterName, beanName };
        const isSelected = selectedIds.includes(id);
        return (
          <CoffeeRow
            key={id}
            coffee={coffee}
            tileSize={48}
            trailing={
              <IconButton
                icon={isSelected ? Check : Plus}
                label={`${isSelected ? 'Deselect' : 'Add'} ${beanName}`}
                variant={isSelected ? 'accent' : 'surface'}
                disabled={!isSelected && !canAdd}
                onPress={() => onToggle(coffee)}
              />
            }
          />
        );
      })}
    </>
  );
}
