import { CoffeeReviewScreen } from '../screens/scan/CoffeeReviewScreen';
import { EditBagScreen } from '../screens/scan/EditBagScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { Stack } from './Stack';

export const scanRoutes = (
  <Stack.Group>
    <Stack.Screen name="Scan" component={ScanScreen} options={{ animation: 'slide_from_bottom' }} />
    <Stack.Screen name="CoffeeReview" component={CoffeeReviewScreen} />
    <Stack.Screen name="EditBag" component={EditBagScreen} />
  </Stack.Group>
);
