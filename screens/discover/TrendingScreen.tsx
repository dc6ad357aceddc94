import type { ReactElement } from 'react';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useDiscoveryLists } from '../../hooks/discover/useDiscovery';
import type { ScreenProps } from '../../navigation/types';
import { QueryFallbackScreen } from '../QueryFallbackScreen';
import { StaleDataNotice } from '../StaleDataNotice';
import { TrendingList } from './TrendingList';

const TITLE = 'Trending beans';

export function TrendingScreen({ navigation }: ScreenProps<'Trending'>): ReactElement {
  const query = useDiscoveryLists();
  if (query.data === undefined) {
    return (
      <QueryFallbackScreen
        title={TITLE}
        query={query}
        skeleton={<CoffeeListSkeleton rowCount={8} />}
      />
    );
  }
  return (
    <Screen header={<NavigationBar title={TITLE} onBack={navigation.goBack} />}>
      <StaleDataNotice />
      <Typography variant="caption" tone="textMuted" className="-mb-2 text-center">
        Shared by the most people in the last 14 days
      </Typography>
      <TrendingList coffees={query.data.trending} />
    </Screen>
  );
}
