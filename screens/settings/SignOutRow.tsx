import Globe from 'lucide-react-native/icons/globe';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/values/text';
import { useSession } from '../../hooks/account/useSession';
import { useSyncStatus } from '../../hooks/logbook/useSyncStatus';

export function SignOutRow(): ReactElement {
  const { signOut } = useSession();
  const { pendingCount, stillPublicCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title="Sign out of Peaberry?"
        message="Your logbook comes back when you sign in again."
        confirmLabel={pendingCount > 0 ? 'Sign out anyway' : 'Sign out now'}
        onConfirm={() => void signOut()}
        onClose={() => setIsConfirming(false)}
      >
        {pendingCount > 0 && (
          <Notice
            title={`${formatCount(pendingCount, 'change')} not synced yet`}
            message="Unsynced changes wait on this phone until you next sign in on it."
          />
        )}
        {stillPublicCount > 0 && (
          <Notice
            icon={Globe}
            message={`${formatCount(stillPublicCount, 'brew')} you deleted or made private will stay public until then.`}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
