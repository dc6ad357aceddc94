import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { BagDetailScreen } from '../screens/logbook/BagDetailScreen';
import { BrewDetailScreen } from '../screens/logbook/BrewDetailScreen';
import { BrewFormScreen } from '../screens/logbook/BrewFormScreen';
import { MyBagsScreen } from '../screens/logbook/MyBagsScreen';
import { Stack } from './Stack';

export const logbookRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="BrewForm"
      component={BrewFormScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="BrewDetail" component={BrewDetailScreen} />
    <Stack.Screen name="MyBags" component={MyBagsScreen} />
    <Stack.Screen name="BagDetail" component={BagDetailScreen} />
    <Stack.Screen name="Insights" component={InsightsScreen} />
  </Stack.Group>
);
