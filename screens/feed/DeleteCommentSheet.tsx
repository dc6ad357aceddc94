import type { ReactElement } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { usePostActions } from '../../hooks/feed/usePostActions';
import { useOnlineAction } from '../useOnlineAction';

interface DeleteCommentSheetProps {
  commentId: string;
  visible: boolean;
  onClose: () => void;
}

export function DeleteCommentSheet({
  commentId,
  visible,
  onClose,
}: DeleteCommentSheetProps): ReactElement {
  const { deleteComment } = usePostActions();
  const { runAction } = useOnlineAction();

  return (
    <ConfirmationSheet
      visible={visible}
      title="Delete this comment?"
      message="It will be removed for everyone. This can't be undone."
      confirmLabel="Delete"
      onConfirm={() => runAction(() => deleteComment(commentId), 'Comment deleted')}
      onClose={onClose}
    />
  );
}
