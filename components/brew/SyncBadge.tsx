import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getRejection, isPending, type LogbookRecord } from '../../domain/records';
import { useIsNarrowWindow } from '../../theme/useWindowSize';
import { Badge } from '../Badge';

interface SyncBadgeProps {
  record: LogbookRecord;
}

export function SyncBadge({ record }: SyncBadgeProps): ReactElement | null {
  const isNarrow = useIsNarrowWindow();
  if (getRejection(record) !== null) {
    return <Badge variant="accent" icon={isNarrow ? undefined : CircleAlert} label="needs a fix" />;
  }
  if (isPending(record)) {
    return <Badge variant="warning" icon={isNarrow ? undefined : CloudOff} label="pending" />;
  }
  return null;
}
