import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useDiscoverySearch } from '../../hooks/useDiscovery';
import type { SearchSegment } from '../../services/api/generated';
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
  const search = useDiscoverySearch(query, segment);

  const header = (
    <>
      <LargeTitle title="Discover" />
      <View className="gap-2 px-gutter pb-3">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Roasters, coffees or people"
          maxLength={MAX_NAME_LENGTH}
        />
        <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      {search ? <SearchResults search={search} segment={segment} /> : <DiscoveryLists />}
    </Screen>
  );
}
