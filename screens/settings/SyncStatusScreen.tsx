import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatDayAndTime } from '../../domain/values/dates';
import { formatCount } from '../../domain/values/text';
import { useSyncStatus } from '../../hooks/logbook/useSyncStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { summarizeSync } from './syncSummary';

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>): ReactElement {
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  const today = useToday();

  return (
    <Screen
      header={<NavigationBar title="Sync" onBack={navigation.goBack} />}
      footer={
        <Button
          label={status.error === null ? 'Sync now' : 'Retry'}
          loading={status.isSyncing}
          disabled={!isOnline}
          onPress={status.retry}
        />
      }
    >
      <EmptyView compact {...summarizeSync(status, isOnline)} />
      {status.hasStorageError && (
        <Notice
          variant="error"
          message="This phone couldn't store your latest changes. Free up some space, and keep Peaberry open until they sync."
        />
      )}
      {status.rejections.length > 0 && (
        <ListGroup divided={false}>
          {status.rejections.map(({ id, kind, title, reason }) => (
            <ListRow
              key={id}
              icon={CircleAlert}
              iconTone="accent"
              title={title}
              subtitle={reason}
              onPress={() =>
                kind === 'bag'
                  ? navigation.navigate('EditBag', { bagId: id })
                  : navigation.navigate('BrewForm', { brewId: id })
              }
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          title="Waiting to sync"
          value={status.pendingCount > 0 ? formatCount(status.pendingCount, 'change') : 'Nothing'}
        />
        <ListRow
          title="Last synced"
          value={
            status.lastSyncedAt === null ? 'Not yet' : formatDayAndTime(status.lastSyncedAt, today)
          }
        />
      </ListGroup>
    </Screen>
  );
}
