import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ReportSheet } from '../../components/post/ReportSheet';
import {
  listCommentActions,
  REPORT_SENT_MESSAGE,
  type CommentAction,
} from '../../domain/feed/post';
import { useSession } from '../../hooks/account/useSession';
import { usePostActions } from '../../hooks/feed/usePostActions';
import type { Comment } from '../../services/api/generated';
import { useOnlineAction } from '../useOnlineAction';
import { BlockUserSheet } from './BlockUserSheet';
import { DeleteCommentSheet } from './DeleteCommentSheet';

interface CommentMenuProps {
  comment: Comment;
  postAuthorId: string;
  visible: boolean;
  onClose: () => void;
}

export function CommentMenu({
  comment: { id, author },
  postAuthorId,
  visible,
  onClose,
}: CommentMenuProps): ReactElement | null {
  const { user } = useSession();
  const { reportComment } = usePostActions();
  const { runAction } = useOnlineAction();
  const [openSheet, setOpenSheet] = useState<CommentAction | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (author === null || user === null) {
    return null;
  }
  const appearances: Record<CommentAction, Omit<SheetAction, 'onPress'>> = {
    report: { label: 'Report comment', icon: Flag },
    block: { label: `Block @${author.handle}`, icon: Ban, destructive: true },
    delete: { label: 'Delete comment', icon: Trash, destructive: true },
  };

  return (
    <>
      <ActionSheet
        visible={visible}
        actions={listCommentActions(user, { commentAuthorId: author.id, postAuthorId }).map(
          action => ({
            ...appearances[action],
            onPress: () => setOpenSheet(action),
          }),
        )}
        onClose={onClose}
      />
      <ReportSheet
        subject="comment"
        visible={openSheet === 'report'}
        onSelect={reason => runAction(() => reportComment(id, reason), REPORT_SENT_MESSAGE)}
        onClose={closeSheet}
      />
      <BlockUserSheet user={author} visible={openSheet === 'block'} onClose={closeSheet} />
      <DeleteCommentSheet commentId={id} visible={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
