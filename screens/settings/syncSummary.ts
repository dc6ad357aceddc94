import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { EmptyIconVariant } from '../../components/EmptyView';
import { formatInteger } from '../../domain/values/numbers';
import type { SyncStatus } from '../../hooks/logbook/useSyncStatus';
import { getErrorText } from '../../services/api/errorText';

interface SyncSummary {
  icon: LucideIcon;
  title: string;
  message: string;
  iconVariant?: EmptyIconVariant;
}

/** Describes the most urgent fact about sync, for the Settings row and the Sync screen. */
export function summarizeSync(status: SyncStatus, isOnline: boolean): SyncSummary {
  if (status.rejections.length > 0) {
    const message = "The entries below couldn't be saved to your account. Open each one to fix it.";
    return { icon: CloudAlert, title: 'Needs a look', message, iconVariant: 'accent' };
  }
  if (!isOnline) {
    const message = "Keep logging. Everything syncs when you're back online.";
    return { icon: CloudOff, title: 'Offline', message };
  }
  if (status.error !== null) {
    const message = getErrorText(status.error);
    return { icon: CloudAlert, title: "Couldn't sync", message, iconVariant: 'accent' };
  }
  if (status.isSyncing || !status.isRestored) {
    return { icon: CloudUpload, title: 'Syncing…', message: 'You can keep using Peaberry.' };
  }
  if (status.pendingCount > 0) {
    const message = 'Your latest changes are safe on this phone and will sync in a moment.';
    return { icon: CloudUpload, title: `${formatInteger(status.pendingCount)} pending`, message };
  }
  const message = 'Every bag and brew on this phone is saved to your account.';
  return { icon: CloudCheck, title: 'Up to date', message, iconVariant: 'success' };
}
