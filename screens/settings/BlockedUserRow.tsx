import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastContext';
import { useUnblockUser } from '../../hooks/useBlockedUsers';
import type { UserSummary } from '../../services/api/generated';
import { useErrorToast } from '../useErrorToast';

interface BlockedUserRowProps {
  user: UserSummary;
}

export function BlockedUserRow({ user }: BlockedUserRowProps): ReactElement {
  const { unblockUser, isUnblocking } = useUnblockUser();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();

  function removeBlock(): void {
    unblockUser(user.id)
      .then(() => showToast({ message: `Unblocked @${user.handle}` }))
      .catch((error: unknown) => showErrorToast(error, removeBlock));
  }

  return (
    <ListRow
      leading={<Avatar name={user.displayName} avatarKey={user.avatarKey} />}
      title={user.displayName}
      subtitle={`@${user.handle}`}
      loading={isUnblocking}
      trailing={
        !isUnblocking && (
          <Chip label="Unblock" aria-label={`Unblock ${user.displayName}`} onPress={removeBlock} />
        )
      }
    />
  );
}
