import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useSyncStatus } from '../../hooks/logbook/useSyncStatus';

interface RejectionNoticeProps {
  recordId: string;
  onFix: () => void;
}

/** Gives the reason when the server has refused a bag or brew. */
export function RejectionNotice({ recordId, onFix }: RejectionNoticeProps): ReactElement | null {
  const rejection = useSyncStatus().rejections.find(({ id }) => id === recordId);
  if (rejection === undefined) {
    return null;
  }
  return (
    <Notice
      variant="error"
      title={`This ${rejection.kind} couldn't sync`}
      message={rejection.reason}
      action={{ label: 'Fix', onPress: onFix }}
    />
  );
}
