import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RestoreProgress } from '../../components/brew/RestoreProgress';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSyncStatus } from '../../hooks/logbook/useSyncStatus';
import { useIsOnline } from '../../hooks/useIsOnline';

const headerSkeleton = (
  <>
    <Skeleton className="h-44 rounded-hero" />
    <View className="mb-3 mt-6 flex-row gap-2">
      <Skeleton className="h-9 w-12 rounded-full" />
      <Skeleton className="h-9 w-24 rounded-full" />
      <Skeleton className="h-9 w-24 rounded-full" />
    </View>
  </>
);

/** The Logbook tab until the first sync shows whether the account has any brews. */
export function RestoringLogbook(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { error, isSyncing, restoreProgress, retry } = useSyncStatus();
  const header = (
    <LargeTitle
      title="Logbook"
      actions={
        <IconButton icon={Plus} label="New brew" onPress={() => navigation.navigate('BrewForm')} />
      }
    />
  );

  if (!isOnline || (error !== null && !isSyncing)) {
    return (
      <Screen header={header}>
        <ErrorView
          kind={isOnline ? 'error' : 'offline'}
          message="We couldn't bring your logbook to this phone yet. Nothing is lost, and you can still log a new brew."
          onRetry={retry}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {restoreProgress > 0 && <RestoreProgress progress={restoreProgress} />}
      <CoffeeListSkeleton rowCount={4} header={headerSkeleton} />
    </Screen>
  );
}
