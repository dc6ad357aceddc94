import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { isSearchQuery, useDiscoveryLists } from '../../hooks/discover/useDiscovery';
import type { SearchSegment } from '../../services/api/generated';
import { usePullToRefresh } from '../usePullToRefresh';
import { DiscoveryLists } from './DiscoveryLists';
import { SearchResults } from './SearchResults';

const SEGMENT_OPTIONS: { value: SearchSegment; label: string }[] = [
  { value: 'roasters', label: 'Roasters' },
  { value: 'coffees', label: 'Coffees' },
  { value: 'users', label: 'Users' },
];

export function DiscoverScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [segment, setSegment] = useState<SearchSegment>('coffees');
  const isSearching = isSearchQuery(query);
  const lists = useDiscoveryLists();
  // Kept during a search: without it Android remounts the scroll view and drops its keyboard inset.
  const refreshControl = usePullToRefresh(lists.refresh);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    if (nextQuery.trimStart().startsWith('@')) {
      setSegment('users');
    }
  }

  const header = (
    <>
      <LargeTitle title="Discover" />
      <View className="gap-2 px-gutter pb-3">
        <SearchField
          value={query}
          onChangeText={changeQuery}
          placeholder="Roasters, coffees or people"
          maxLength={MAX_NAME_LENGTH}
        />
        <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
      </View>
    </>
  );
  return (
    <Screen header={header} refreshControl={refreshControl}>
      {/* The key drops the results of the previous segment. */}
      {isSearching ? (
        <SearchResults key={segment} query={query} segment={segment} />
      ) : (
        <DiscoveryLists lists={lists} />
      )}
    </Screen>
  );
}
