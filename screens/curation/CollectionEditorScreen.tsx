import type { ReactElement } from 'react';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { ErrorView } from '../../components/ErrorView';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { useCuratedCollections } from '../../hooks/curation/useCuratedCollections';
import type { ScreenProps } from '../../navigation/types';
import { QueryErrorView } from '../QueryErrorView';
import { useCloseScreen } from '../useCloseScreen';
import { CollectionForm } from './CollectionForm';

export function CollectionEditorScreen({ route }: ScreenProps<'CollectionEditor'>): ReactElement {
  const collectionId = route.params?.collectionId;
  const closeScreen = useCloseScreen();
  const { data, error, retry } = useCuratedCollections();
  const collection = data?.collections.find(({ id }) => id === collectionId);

  function renderPlaceholder(): ReactElement {
    if (data) {
      return <ErrorView kind="unavailable" message="This collection has been deleted." />;
    }
    return error ? <QueryErrorView error={error} onRetry={retry} /> : <CoffeeListSkeleton />;
  }

  if (collectionId === undefined || collection) {
    return <CollectionForm collection={collection} onClose={closeScreen} />;
  }
  return (
    <Screen header={<NavigationBar title="Edit collection" onClose={closeScreen} />}>
      {renderPlaceholder()}
    </Screen>
  );
}
