import { useState, type ReactElement } from 'react';
import { ErrorView } from '../../components/ErrorView';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useBrewFormSource } from '../../hooks/brew/useBrewFormSource';
import type { ScreenProps } from '../../navigation/types';
import { QueryErrorView } from '../QueryErrorView';
import { BrewForm } from './BrewForm';

export function BrewFormScreen({ navigation, route }: ScreenProps<'BrewForm'>): ReactElement {
  // Coffee review returns here with only a bagId, which must not turn an edit into a new brew.
  const [initialParams] = useState(route.params ?? {});
  const sourceState = useBrewFormSource(initialParams);
  const header = (
    <NavigationBar
      title={initialParams.brewId ? 'Edit brew' : 'New brew'}
      onClose={navigation.goBack}
    />
  );

  if (sourceState.status === 'ready') {
    const addedBagId = route.params === initialParams ? undefined : route.params?.bagId;
    return <BrewForm header={header} source={sourceState.source} addedBagId={addedBagId} />;
  }
  return (
    <Screen header={header}>
      {sourceState.status === 'unavailable' && <ErrorView kind="unavailable" />}
      {sourceState.status === 'failed' && (
        <QueryErrorView error={sourceState.error} onRetry={sourceState.retry} />
      )}
      {sourceState.status === 'loading' && (
        <SkeletonGroup className="gap-3">
          <Skeleton className="h-[68px] rounded-card" />
          <Skeleton className="h-9 rounded-full" />
          <Skeleton className="h-16 rounded-field" />
          <Skeleton className="h-14 rounded-field" />
          <Skeleton className="h-24 rounded-field" />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
