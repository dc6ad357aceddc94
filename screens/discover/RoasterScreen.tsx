import { FlashList } from '@shopify/flash-list';
import Bean from 'lucide-react-native/icons/bean';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import { EmptyView } from '../../components/EmptyView';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TextButton } from '../../components/TextButton';
import { useListContentStyle } from '../../components/useListContentStyle';
import { formatOrigin } from '../../domain/discover/coffeeFormat';
import { formatCount } from '../../domain/values/text';
import { useRoasterDetail } from '../../hooks/discover/useDiscovery';
import type { ScreenProps } from '../../navigation/types';
import { QueryFallbackScreen } from '../QueryFallbackScreen';
import { StaleDataNotice } from '../StaleDataNotice';
import { CatalogBanner } from './CatalogBanner';
import { CatalogCoffeeRow } from './CatalogCoffeeRow';
import { CatalogSkeleton } from './CatalogSkeleton';

export function RoasterScreen({ navigation, route }: ScreenProps<'Roaster'>): ReactElement {
  const query = useRoasterDetail(route.params.roasterId);
  const contentStyle = useListContentStyle();
  const roaster = query.data;
  if (roaster === undefined) {
    return <QueryFallbackScreen title="Roaster" query={query} skeleton={<CatalogSkeleton />} />;
  }

  const brewCount = roaster.coffees.reduce((sum, coffee) => sum + coffee.publicBrewCount, 0);
  const listHeader = (
    <View className="gap-3">
      <CatalogBanner
        title={roaster.name}
        caption={brewCount > 0 ? formatCount(brewCount, 'public brew') : undefined}
        coffees={roaster.coffees}
      />
      <StaleDataNotice />
      {roaster.coffees.length > 0 && (
        <SectionTitle
          title={`${formatCount(roaster.coffees.length, 'coffee')} logged by others`}
          className="mb-1 mt-2"
        />
      )}
    </View>
  );
  const emptyView = (
    <EmptyView
      icon={Bean}
      title="Nothing shared yet"
      message="This roaster's coffees appear here once someone else shares a brew."
    >
      <TextButton label="Scan a bag" onPress={() => navigation.navigate('Scan')} />
    </EmptyView>
  );

  return (
    <Screen
      scrollable={false}
      header={<NavigationBar title="Roaster" onBack={navigation.goBack} />}
    >
      <FlashList
        data={roaster.coffees}
        keyExtractor={coffee => coffee.id}
        renderItem={({ item: coffee }) => (
          <CatalogCoffeeRow
            coffee={coffee}
            subtitle={formatOrigin(coffee) || coffee.roasterName}
            popularity={formatCount(coffee.publicBrewCount, 'brew')}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyView}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
