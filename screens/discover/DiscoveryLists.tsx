import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { BagFan } from '../../components/coffee/BagFan';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import type { RemoteData } from '../../hooks/api/remoteData';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import type { Discovery } from '../../services/api/generated';
import { QueryErrorView } from '../QueryErrorView';
import { StaleDataNotice } from '../StaleDataNotice';
import { CollectionCard } from './CollectionCard';
import { TrendingSection } from './TrendingSection';

const skeleton = (
  <CoffeeListSkeleton
    rowCount={3}
    header={<Skeleton className="mt-2 h-6 w-44 rounded-badge" />}
    footer={
      <>
        <Skeleton className="my-3.5 h-6 w-56 rounded-badge" />
        <Skeleton className="h-36 w-5/6 rounded-hero" />
      </>
    }
  />
);

interface DiscoveryListsProps {
  lists: RemoteData<Discovery>;
}

export function DiscoveryLists({ lists }: DiscoveryListsProps): ReactElement {
  const navigation = useNavigation();
  const { data, error, retry } = lists;
  useRefocusEffect(retry);

  if (data === undefined) {
    return error ? <QueryErrorView error={error} onRetry={retry} /> : skeleton;
  }
  if (data.trending.length === 0 && data.collections.length === 0) {
    return (
      <EmptyView
        illustration={<BagFan hasBackdrop />}
        title="Nothing is trending yet"
        message="A coffee shows up here once two people have shared a brew of it."
      >
        <Button label="Scan a bag" icon={ScanLine} onPress={() => navigation.navigate('Scan')} />
      </EmptyView>
    );
  }
  return (
    <>
      <StaleDataNotice />
      <TrendingSection coffees={data.trending} />
      {data.collections.length > 0 && <SectionTitle title="Seasonal collections" variant="title" />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter grow-0"
        contentContainerClassName="gap-3 px-gutter"
      >
        {data.collections.map(collection => (
          <CollectionCard
            key={collection.id}
            collection={collection}
            onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
          />
        ))}
      </ScrollView>
    </>
  );
}
