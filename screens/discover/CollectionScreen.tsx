import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BagFan } from '../../components/coffee/BagFan';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { DividedList } from '../../components/DividedList';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { formatCollectionDates } from '../../domain/coffeeFormat';
import { formatCount } from '../../domain/text';
import { useCollection } from '../../hooks/useDiscovery';
import type { ScreenProps } from '../../navigation/types';
import { getIdentityColor } from '../../theme/bagDesign';
import { QueryFallbackScreen } from '../QueryFallbackScreen';
import { StaleDataNotice } from '../StaleDataNotice';
import { CatalogCoffeeRow } from './CatalogCoffeeRow';

const TITLE = 'Collection';

/** There is no empty state: the server omits a collection that has no listable coffee. */
export function CollectionScreen({ navigation, route }: ScreenProps<'Collection'>): ReactElement {
  const query = useCollection(route.params.collectionId);
  const collection = query.data;
  if (collection === undefined) {
    return <QueryFallbackScreen title={TITLE} query={query} skeleton={<CoffeeListSkeleton />} />;
  }
  return (
    <Screen header={<NavigationBar title={TITLE} onBack={navigation.goBack} />}>
      <View
        className="items-center gap-1 rounded-hero p-5"
        style={{ backgroundColor: getIdentityColor(collection.title) }}
      >
        <BagFan coffees={collection.coffees} height={130} />
        <Typography role="heading" variant="display" tone="onInverse" className="mt-1 text-center">
          {collection.title}
        </Typography>
        <Typography variant="caption" tone="onInverse">
          {formatCollectionDates(collection)}
        </Typography>
      </View>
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
