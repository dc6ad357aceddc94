import { ComposeScreen } from '../screens/feed/ComposeScreen';
import { PostDetailScreen } from '../screens/feed/PostDetailScreen';
import { Stack } from './Stack';

export const feedRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="Compose"
      component={ComposeScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
  </Stack.Group>
);
