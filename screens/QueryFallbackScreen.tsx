import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { NavigationBar } from '../components/NavigationBar';
import { Screen } from '../components/Screen';
import type { RemoteData } from '../hooks/api/remoteData';
import { QueryErrorView } from './QueryErrorView';

interface QueryFallbackScreenProps {
  title?: string;
  query: RemoteData<unknown>;
  skeleton: ReactNode;
}

/** The whole screen while `query` has no data: its error, or else `skeleton`. */
export function QueryFallbackScreen({
  title,
  query,
  skeleton,
}: QueryFallbackScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationBar title={title} onBack={navigation.goBack} />}>
      {query.error ? <QueryErrorView error={query.error} onRetry={query.retry} /> : skeleton}
    </Screen>
  );
}
