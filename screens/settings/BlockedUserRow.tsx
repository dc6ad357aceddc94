import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useBlockActions } from '../../hooks/profile/useBlockActions';
import type { UserSummary } from '../../services/api/generated';
import { useOnlineAction } from '../useOnlineAction';

interface BlockedUserRowProps {
  user: UserSummary;
}

export function BlockedUserRow({ user }: BlockedUserRowProps): ReactElement {
  const { unblockUser } = useBlockActions();
  const { isRunning, runAction } = useOnlineAction();

  return (
    <ListRow
      leading={<Avatar name={user.displayName} avatarKey={user.avatarKey} />}
      title={user.displayName}
      subtitle={`@${user.handle}`}
      loading={isRunning}
      trailing={
        !isRunning && (
          <Chip
            label="Unblock"
            aria-label={`Unblock ${user.displayName}`}
            onPress={() => runAction(() => unblockUser(user.id), `Unblocked @${user.handle}`)}
          />
        )
      }
    />
  );
}
