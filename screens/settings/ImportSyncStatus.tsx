import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { countPlannedRecords, type ImportPlan } from '../../domain/import/importPlan';
import { formatCount } from '../../domain/values/text';
import { useSyncStatus } from '../../hooks/logbook/useSyncStatus';
import { ImportProgressCard } from './ImportProgressCard';

interface ImportSyncStatusProps {
  plan: ImportPlan;
}

export function ImportSyncStatus({ plan }: ImportSyncStatusProps): ReactElement {
  const { error, isSyncing, pendingCount, retry } = useSyncStatus();
  if (pendingCount === 0) {
    return <Notice variant="success" message="Synced to your account" />;
  }
  if (isSyncing) {
    return (
      <ImportProgressCard
        title="Syncing to your account"
        hint="This carries on if you leave."
        progress={1 - pendingCount / countPlannedRecords(plan)}
      />
    );
  }
  if (error?.code === 'offline') {
    return <OfflineNotice message="They'll sync when you're back online." />;
  }
  return (
    <Notice
      message={`${formatCount(pendingCount, 'entry', 'entries')} not synced yet`}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
