import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { OwnProfileScreen } from '../screens/profile/OwnProfileScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Logbook" component={LogbookScreen} />
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Profile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
