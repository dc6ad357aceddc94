import type { ReactElement } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useBlockActions } from '../../hooks/profile/useBlockActions';
import type { UserSummary } from '../../services/api/generated';
import { useOnlineAction } from '../useOnlineAction';

interface BlockUserSheetProps {
  user: UserSummary;
  visible: boolean;
  onClose: () => void;
  onBlocked?: () => void;
}

export function BlockUserSheet({
  user,
  visible,
  onClose,
  onBlocked,
}: BlockUserSheetProps): ReactElement {
  const { blockUser } = useBlockActions();
  const { runAction } = useOnlineAction();

  async function confirmBlock(): Promise<void> {
    await blockUser(user.id);
    onBlocked?.();
  }

  return (
    <ConfirmationSheet
      visible={visible}
      title={`Block @${user.handle}?`}
      message="You won't see each other's posts, comments or profiles. We won't tell them, and you can unblock them in Settings."
      confirmLabel="Block"
      onConfirm={() => runAction(confirmBlock, `Blocked @${user.handle}`)}
      onClose={onClose}
    />
  );
}
