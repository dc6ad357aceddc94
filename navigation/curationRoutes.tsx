import { CollectionEditorScreen } from '../screens/curation/CollectionEditorScreen';
import { CurationScreen } from '../screens/curation/CurationScreen';
import { Stack } from './Stack';

export const curationRoutes = (
  <Stack.Group>
    <Stack.Screen name="Curation" component={CurationScreen} />
    <Stack.Screen
      name="CollectionEditor"
      component={CollectionEditorScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </Stack.Group>
);
