import { useNavigation } from '@react-navigation/native';
import Bean from 'lucide-react-native/icons/bean';
import type { ReactElement } from 'react';
import { EmptyView } from '../../components/EmptyView';
import { TextButton } from '../../components/TextButton';
import { useDiscoveryLists } from '../../hooks/discover/useDiscovery';
import type { SearchSegment } from '../../services/api/generated';
import { TrendingSection } from './TrendingSection';

interface NoSearchResultsProps {
  segment: SearchSegment;
}

export function NoSearchResults({ segment }: NoSearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const { data } = useDiscoveryLists();
  const isUserSearch = segment === 'users';
  return (
    <>
      <EmptyView
        compact
        icon={Bean}
        title="No one has logged that yet"
        message={
          isUserSearch ? 'Nobody has that name or handle.' : 'Got a bag? You could be the first.'
        }
      >
        {!isUserSearch && (
          <TextButton label="Scan a bag" onPress={() => navigation.navigate('Scan')} />
        )}
      </EmptyView>
      {data && <TrendingSection coffees={data.trending} />}
    </>
  );
}
