import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RestoreProgress } from '../../components/brew/RestoreProgress';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/values/text';
import { useSyncStatus } from '../../hooks/logbook/useSyncStatus';
import { useIsOnline } from '../../hooks/useIsOnline';

interface SyncNoticeProps {
  className?: string;
}

/** Shows the most important sync condition, or nothing while sync is healthy. */
export function SyncNotice({ className }: SyncNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const status = useSyncStatus();
  const isBlocked = !isOnline || status.error !== null;
  const retryAction = isOnline ? { label: 'Retry', onPress: status.retry } : undefined;

  function renderNotice(): ReactElement | null {
    if (status.hasStorageError) {
      return (
        <Notice
          variant="error"
          title="We couldn't save to this phone"
          message="Free up some space before you close Peaberry."
        />
      );
    }
    if (isBlocked && status.stillPublicCount > 0) {
      return (
        <Notice
          icon={Globe}
          title="Still public until you're online"
          message={`${formatCount(status.stillPublicCount, 'brew')} you made private or deleted`}
          action={retryAction}
        />
      );
    }
    if (!status.isRestored) {
      return isBlocked ? (
        <Notice title="Your logbook isn't fully restored yet" action={retryAction} />
      ) : (
        <RestoreProgress progress={status.restoreProgress} />
      );
    }
    if (status.rejections.length > 0) {
      return (
        <Notice
          variant="error"
          title={`${formatCount(status.rejections.length, 'entry', 'entries')} couldn't sync`}
          action={{ label: 'Review', onPress: () => navigation.navigate('SyncStatus') }}
        />
      );
    }
    if (isOnline && status.error !== null && status.pendingCount > 0) {
      return (
        <Notice
          title="Couldn't sync"
          message="Your brews are safe on this phone."
          action={retryAction}
        />
      );
    }
    return null;
  }

  const notice = renderNotice();
  return notice && <View className={className}>{notice}</View>;
}
