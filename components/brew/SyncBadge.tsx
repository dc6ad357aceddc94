import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getRejection, isPending, type LogbookRecord } from '../../domain/records';
import { Badge } from '../Badge';

interface SyncBadgeProps {
  record: LogbookRecord;
}

export function SyncBadge({ record }: SyncBadgeProps): ReactElement | null {
  if (getRejection(record) !== null) {
    return <Badge variant="accent" icon={CircleAlert} label="rejected" />;
  }
  return isPending(record) ? <Badge variant="warning" icon={CloudOff} label="pending" /> : null;
}
