import type { ReactElement } from 'react';
import { DividedList } from '../../components/DividedList';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { formatCollectionDates } from '../../domain/discover/coffeeFormat';
import { formatCount } from '../../domain/values/text';
import { useCollection } from '../../hooks/discover/useDiscovery';
import type { ScreenProps } from '../../navigation/types';
import { QueryFallbackScreen } from '../QueryFallbackScreen';
import { StaleDataNotice } from '../StaleDataNotice';
import { CatalogBanner } from './CatalogBanner';
import { CatalogCoffeeRow } from './CatalogCoffeeRow';
import { CatalogSkeleton } from './CatalogSkeleton';

const TITLE = 'Collection';

/** There is no empty state: the server omits a collection that has no listable coffee. */
export function CollectionScreen({ navigation, route }: ScreenProps<'Collection'>): ReactElement {
  const query = useCollection(route.params.collectionId);
  const collection = query.data;
  if (collection === undefined) {
    return <QueryFallbackScreen title={TITLE} query={query} skeleton={<CatalogSkeleton />} />;
  }
  return (
    <Screen header={<NavigationBar title={TITLE} onBack={navigation.goBack} />}>
      <CatalogBanner
        title={collection.title}
        caption={formatCollectionDates(collection)}
        coffees={collection.coffees}
      />
      <StaleDataNotice />
      <SectionTitle
        title={formatCount(collection.coffees.length, 'coffee')}
        className="-mb-2 mt-2"
      />
      <DividedList>
        {collection.coffees.map(coffee => (
          <CatalogCoffeeRow key={coffee.id} coffee={coffee} />
        ))}
      </DividedList>
    </Screen>
  );
}
