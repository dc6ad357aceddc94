import type { ReactElement } from 'react';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { ErrorView } from '../../components/ErrorView';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { useCuratedCollections } from '../../hooks/useCuratedCollections';
import type { ScreenProps } from '../../navigation/types';
import { QueryErrorView } from '../QueryErrorView';
import { CollectionForm } from './CollectionForm';

export function CollectionEditorScreen({
  navigation,
  route,
}: ScreenProps<'CollectionEditor'>): ReactElement {
  const collectionId = route.params?.collectionId;
  const { data, error, retry } = useCuratedCollections();
  const collection = data?.collections.find(({ id }) => id === collectionId);

  function renderPlaceholder(): ReactElement {
    if (data) {
      return <ErrorView kind="unavailable" message="This collection has been deleted." />;
    }
    return error ? <QueryErrorView error={error} onRetry={retry} /> : <CoffeeListSkeleton />;
  }

  if (collectionId === undefined || collection) {
    return <CollectionForm collection={collection} onClose={navigation.goBack} />;
  }
  return (
    <Screen header={<NavigationBar title="Edit collection" onClose={navigation.goBack} />}>
      {renderPlaceholder()}
    </Screen>
  );
}
