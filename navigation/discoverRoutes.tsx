import { CoffeeScreen } from '../screens/discover/CoffeeScreen';
import { CollectionScreen } from '../screens/discover/CollectionScreen';
import { RoasterScreen } from '../screens/discover/RoasterScreen';
import { TrendingScreen } from '../screens/discover/TrendingScreen';
import { UserProfileScreen } from '../screens/profile/UserProfileScreen';
import { Stack } from './Stack';

export const discoverRoutes = (
  <Stack.Group>
    <Stack.Screen name="Trending" component={TrendingScreen} />
    <Stack.Screen name="Coffee" component={CoffeeScreen} />
    <Stack.Screen name="Roaster" component={RoasterScreen} />
    <Stack.Screen name="Collection" component={CollectionScreen} />
    <Stack.Screen name="UserProfile" component={UserProfileScreen} />
  </Stack.Group>
);
