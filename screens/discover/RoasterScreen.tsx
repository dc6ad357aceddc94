import { FlashList } from '@shopify/flash-list';
import Bean from 'lucide-react-native/icons/bean';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { Divider } from '../../components/Divider';
import { EmptyView } from '../../components/EmptyView';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useListContentStyle } from '../../components/useListContentStyle';
import { formatOrigin } from '../../domain/coffeeFormat';
import { formatCount } from '../../domain/text';
import { useRoasterDetail } from '../../hooks/useDiscovery';
import type { ScreenProps } from '../../navigation/types';
import { QueryFallbackScreen } from '../QueryFallbackScreen';
import { StaleDataNotice } from '../StaleDataNotice';
import { CatalogCoffeeRow } from './CatalogCoffeeRow';

export function RoasterScreen({ navigation, route }: ScreenProps<'Roaster'>): ReactElement {
  const query = useRoasterDetail(route.params.roasterId);
  const contentStyle = useListContentStyle();
  const roaster = query.data;
  if (roaster === undefined) {
    return <QueryFallbackScreen title="Roaster" query={query} skeleton={<CoffeeListSkeleton />} />;
  }

  const listHeader = (
    <View className="gap-3 pb-2">
      <View className="flex-row items-center gap-4">
        <Avatar name={roaster.name} size={76} />
        <View className="flex-1">
          <Typography role="heading" variant="title">
            {roaster.name}
          </Typography>
          <Typography tone="textMuted">
            {formatCount(roaster.coffees.length, 'coffee')} logged by others
          </Typography>
        </View>
      </View>
      <StaleDataNotice />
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
